import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { SheetControl } from '../overlays/Sheet';
import { useConfirm } from '../overlays/useConfirm';
import { useUnloadGuard } from './useUnloadGuard';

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
  useUnloadGuard(isDirty);
  usePreventRemove(isDirty, async ({ data }) => {
    if (canLeave?.() || (await askToDiscard())) navigation.dispatch(data.action);
  });
}

/** Returns a sheet's `onClose`, wrapped so that it asks first while `isDirty`. */
export function useGuardedClose(
  { visible, onClose }: SheetControl,
  isDirty: boolean,
): () => Promise<void> {
  const askToDiscard = useAskToDiscard();
  useUnloadGuard(visible && isDirty);
  return async () => {
    if (!isDirty || (await askToDiscard())) onClose();
  };
}
