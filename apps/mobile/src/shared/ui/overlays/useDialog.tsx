import { useCallback, useMemo, useRef, useState, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { sheetsHidden, topLayer, useOverlayStore } from './overlay-store';
import type { SheetControl } from './Sheet';
import { useToast } from './useToast';

type RenderDialog<Answer> = (sheet: SheetControl, answer: (value: Answer) => void) => ReactNode;

interface DialogProps<Answer> {
  render: RenderDialog<Answer>;
  onDone(answer: Answer | undefined): void;
}

function Dialog<Answer>({ render, onDone }: DialogProps<Answer>): ReactNode {
  const [visible, setVisible] = useState(true);
  const answer = useRef<Answer>(undefined);
  const onClose = (): void => setVisible(false);
  return render({ visible, onClose, onHidden: () => onDone(answer.current) }, (value) => {
    answer.current = value;
    onClose();
  });
}

let dialogCount = 0;

/** Opens a sheet by a call. Resolves once it has hidden: with its answer, or with nothing. */
export function useDialog(): <Answer = void>(
  render: RenderDialog<Answer>,
) => Promise<Answer | undefined> {
  const store = useOverlayStore();
  const toast = useToast();
  return useCallback(
    async <Answer,>(render: RenderDialog<Answer>) => {
      await sheetsHidden(store);
      const layer = topLayer(store.getState());
      // A double tap asks twice.
      if (store.getState().dialogs.some((dialog) => dialog.layer === layer)) return undefined;

      const answer = await new Promise<Answer | undefined>((resolve) => {
        const handleCrash = (error: unknown): void => {
          toast.error(error);
          resolve(undefined);
        };
        const node = (
          <ErrorBoundary key={dialogCount++} fallback={null} onError={handleCrash}>
            <Dialog render={render} onDone={resolve} />
          </ErrorBoundary>
        );
        store.setState(({ dialogs }) => ({ dialogs: [...dialogs, { layer, node }] }));
      });
      store.setState(({ dialogs }) => ({
        dialogs: dialogs.filter((dialog) => dialog.layer !== layer),
      }));
      await sheetsHidden(store);
      return answer;
    },
    [store, toast],
  );
}

/** State for a sheet that is part of a screen: `<Sheet {...sheet.control}>`. */
export function useSheet(): { open(): void; close(): void; control: SheetControl } {
  const [visible, setVisible] = useState(false);
  return useMemo(() => {
    const close = (): void => setVisible(false);
    return { open: () => setVisible(true), close, control: { visible, onClose: close } };
  }, [visible]);
}

/** Await this between closing a sheet and opening a system picker or share sheet. */
export function useSheetsHidden(): () => Promise<void> {
  const store = useOverlayStore();
  return useCallback(() => sheetsHidden(store), [store]);
}
