import { usePreventRemove } from '@react-navigation/native';
import { useAppNavigation } from './useAppNavigation';

/**
 * While `isActive`, Back calls `onBack`. Other navigation, such as the sidebar's, still leaves.
 * It is a component because `usePreventRemove` renders its caller again after each change.
 */
export function BackInterceptor({ isActive, onBack }: { isActive: boolean; onBack(): void }): null {
  const navigation = useAppNavigation();
  usePreventRemove(isActive, ({ data: { action } }) => {
    if (action.type === 'GO_BACK' || action.type === 'POP') onBack();
    else navigation.dispatch(action);
  });
  return null;
}
