import { useAppNavigation } from './useAppNavigation';

/** Clears the stack, whose routes hold ids that belong to the previous user or organization. */
export function useResetToHome(): () => void {
  const navigation = useAppNavigation();
  return () => navigation.reset({ index: 0, routes: [{ name: 'Tabs' }] });
}
