import { closeHazardSchema, LIMITS, type Hazard, type Portal } from '@toeboard/contracts';
import { truncateText } from '@toeboard/shared';
import type { ReactNode } from 'react';
import { useWrite } from '../../../shared/api';
import { useQueue } from '../../../shared/offline';
import { Button, Stack, useDialog, usePrompt } from '../../../shared/ui';
import { CorrectiveActionSheet } from '../../task/components/CorrectiveActionSheet';
import { canCreateTasks } from '../../task/services/task-form';
import { addFindingPhotos, createTaskWrite } from '../../task/services/task-writes';
import { closeHazard } from '../services/hazard-api';

export function ManagerButtons({ hazard, portal }: { hazard: Hazard; portal: Portal }): ReactNode {
  const { id, description, photo } = hazard;
  const queue = useQueue();
  const openDialog = useDialog();
  const prompt = usePrompt();
  const closing = useWrite(closeHazard, ['hazard']);

  function raiseAction(): void {
    const title = truncateText(description, LIMITS.titleLength);
    void openDialog((sheet) => (
      <CorrectiveActionSheet
        {...sheet}
        portal={portal}
        source={{ hazardId: id }}
        initialValues={{ title, description: title === description ? '' : description }}
        onSave={(task) =>
          queue.enqueue(createTaskWrite, addFindingPhotos(task, photo ? [photo] : []))
        }
      />
    ));
  }

  function closeReport(): void {
    void prompt({
      title: 'Close with no action?',
      message: 'The reporter sees your reason.',
      label: 'Reason',
      confirmLabel: 'Close report',
      schema: closeHazardSchema.shape.closingNote,
      onSubmit: (closingNote) => closing.mutateAsync({ hazardId: id, closingNote }),
    });
  }

  return (
    <Stack row wrap gap="sm">
      {canCreateTasks(portal) && (
        <Button
          grow
          variant={hazard.state === 'new' ? 'primary' : 'secondary'}
          icon="tool"
          label={hazard.state === 'actioned' ? 'Raise another action' : 'Raise action'}
          onPress={raiseAction}
        />
      )}
      {hazard.state === 'new' && (
        <Button grow variant="secondary" label="No action needed" onPress={closeReport} />
      )}
    </Stack>
  );
}
