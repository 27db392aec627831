import { reopenReasonSchema, type CorrectiveAction } from '@toeboard/contracts';
import { formatInstant } from '@toeboard/shared';
import type { ReactNode } from 'react';
import { useMe, useOrganization } from '../../../shared/session';
import { Button, Notice, Stack, usePrompt, useToast } from '../../../shared/ui';
import { useTaskUpdates } from '../hooks/useTaskUpdates';
import { HIDDEN_NAME } from '../services/task-labels';
import type { LocalTask } from '../services/task-overlay';

interface VerificationProps {
  task: LocalTask;
  action: CorrectiveAction;
  canVerify: boolean;
}

/** The state and the controls of a corrective action that is done. */
export function Verification({ task, action, canVerify }: VerificationProps): ReactNode {
  const me = useMe();
  const { timeZone } = useOrganization();
  const prompt = usePrompt();
  const toast = useToast();
  const { enqueueUpdate } = useTaskUpdates(task);

  function verifyAction(): void {
    const verification = { verifiedAt: new Date().toISOString(), verifierName: me.displayName };
    const derived = { correctiveAction: { ...action, ...verification } };
    try {
      enqueueUpdate({ isVerification: true, patch: {}, derived });
    } catch (error) {
      toast.error(error);
    }
  }

  function reopenAction(reopenReason: string): void {
    const correctiveAction = {
      ...action,
      reopenReason,
      priorPhotoKeys: task.photos.map(({ fileKey }) => fileKey),
      completedBy: null,
      verifiedAt: null,
    };
    enqueueUpdate({
      patch: { status: 'open', reopenReason },
      derived: { closedAt: null, completedAt: null, correctiveAction },
    });
  }

  const promptForReason = (): Promise<unknown> =>
    prompt({
      title: 'Reopen this action?',
      message: 'The assignee sees your reason, and must add new proof.',
      label: 'What is still wrong?',
      confirmLabel: 'Reopen action',
      multiline: true,
      schema: reopenReasonSchema,
      worksOffline: true,
      onSubmit: reopenAction,
    });

  return (
    <Stack gap="sm">
      {action.verifiedAt && (
        <Notice
          tone="success"
          icon="shield"
          title={`Verified by ${action.verifierName ?? HIDDEN_NAME}`}
          message={formatInstant(timeZone, action.verifiedAt)}
        />
      )}
      {!action.verifiedAt && !canVerify && (
        <Notice
          icon="eye"
          title="Waiting to be verified"
          message="A manager or whoever raised it checks the proof. Nobody verifies their own work."
        />
      )}
      {canVerify && (
        <Stack row wrap gap="sm">
          {!action.verifiedAt && <Button grow icon="check" label="Verify" onPress={verifyAction} />}
          <Button
            grow
            variant="secondary"
            icon="rotate-ccw"
            label="Reopen"
            onPress={() => void promptForReason()}
          />
        </Stack>
      )}
    </Stack>
  );
}
