import { useCallback } from 'react';
import { Button } from '../basics/Button';
import { Text } from '../basics/Text';
import { Sheet } from './Sheet';
import { useDialog } from './useDialog';

interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  /** The confirmed action cannot be queued, so the sheet warns while offline. */
  needsConnection?: boolean;
}

export function useConfirm(): (question: Question) => Promise<boolean> {
  const open = useDialog();
  return useCallback(
    async ({
      title,
      message,
      confirmLabel,
      cancelLabel = 'Cancel',
      destructive,
      needsConnection,
    }) => {
      const isConfirmed = await open<true>((sheet, answer) => (
        <Sheet
          {...sheet}
          title={title}
          needsConnection={needsConnection}
          footer={
            <>
              <Button
                haptic
                variant={destructive ? 'danger' : 'primary'}
                label={confirmLabel}
                onPress={() => answer(true)}
              />
              <Button variant="secondary" label={cancelLabel} onPress={sheet.onClose} />
            </>
          }
        >
          {message ? <Text color="muted">{message}</Text> : null}
        </Sheet>
      ));
      return isConfirmed ?? false;
    },
    [open],
  );
}
