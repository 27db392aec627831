import type { ReactNode } from 'react';
import { IconButton } from '../basics/IconButton';
import { useConfirm } from '../overlays/useConfirm';
import { useToast } from '../overlays/useToast';

export interface Deletion {
  /** The button's accessible name. */
  label: string;
  /** The confirmation's title. */
  title: string;
  message: string;
  /** A rejection is shown as a toast. */
  onDelete(): Promise<unknown>;
}

export function DeleteButton({
  label,
  onDelete,
  onDeleted,
  ...question
}: Deletion & { onDeleted(): void }): ReactNode {
  const confirm = useConfirm();
  const toast = useToast();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      ...question,
      confirmLabel: 'Delete',
      destructive: true,
      needsConnection: true,
    });
    if (isConfirmed) await onDelete().then(onDeleted, toast.error);
  }

  return <IconButton icon="trash-2" label={label} onPress={() => void confirmDeletion()} />;
}
