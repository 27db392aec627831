import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useConfirm } from '../overlays/useConfirm';

export function useAskToDiscard(): () => Promise<boolean> {
  const confirm = useConfirm();
  return () =>
    confirm({
      title: 'Discard changes?',
      message: 'What you entered here has not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      destructive: true,
    });
}

/** Asks before leaving a screen with unsaved input, unless `canLeave` returns true. */
export function useDiscardGuard(isDirty: boolean, canLeave?: () => boolean): void {
  const navigation = useNavigation();
  const askToDiscard = useAskToDiscard();
  usePreventRemove(isDirty, async ({ data }) => {
    if (canLeave?.() || (await askToDiscard())) navigation.dispatch(data.action);
  });
}
