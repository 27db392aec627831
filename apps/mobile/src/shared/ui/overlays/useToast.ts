import { useMemo } from 'react';
import { getErrorMessage } from '../error-message';
import { useOverlayStore, type Toast } from './overlay-store';

interface Toaster {
  show(message: string, options?: Omit<Toast, 'message'> & { undo?(): void }): void;
  /** Says in plain words why something failed. */
  error(error: unknown): void;
}

export function useToast(): Toaster {
  const store = useOverlayStore();
  return useMemo(
    () => ({
      show: (message, { undo, ...options } = {}) =>
        store.setState({
          toast: { message, action: undo && { label: 'Undo', onPress: undo }, ...options },
        }),
      error: (error) =>
        store.setState({ toast: { message: getErrorMessage(error), tone: 'danger' } }),
    }),
    [store],
  );
}
