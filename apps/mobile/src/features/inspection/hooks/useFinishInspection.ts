import { counted, describeScore, scoreChecklist } from '@toeboard/shared';
import { useDraftRecordStore, useQueue } from '../../../shared/offline';
import { useMe } from '../../../shared/session';
import { useConfirm } from '../../../shared/ui';
import { createTaskWrite } from '../../task/services/task-writes';
import { listActionsToRaise, type InspectionDraft } from '../services/inspection-draft';
import { finishInspectionWrite } from '../services/inspection-writes';

function describeOutcome(draft: InspectionDraft): string {
  const score = scoreChecklist(draft);
  const actionCount = listActionsToRaise(draft).length;
  const unassignedCount = score.failedCount - actionCount;
  return [
    `${describeScore(score)}.`,
    actionCount > 0 && `${counted(actionCount, 'corrective action')} will be sent.`,
    unassignedCount > 0 && `There is no action for ${counted(unassignedCount, 'failed item')}.`,
    'Once it is finished, its answers cannot be changed.',
  ]
    .filter(Boolean)
    .join(' ');
}

/** Returns a function that, after a confirmation, moves a complete draft to the queue. */
export function useFinishInspection(): (draft: InspectionDraft) => Promise<void> {
  const me = useMe();
  const queue = useQueue();
  const store = useDraftRecordStore<InspectionDraft>();
  const confirm = useConfirm();

  return async (draft) => {
    const isConfirmed = await confirm({
      title: 'Finish this inspection?',
      message: describeOutcome(draft),
      confirmLabel: 'Finish and lock',
      cancelLabel: 'Keep going',
    });
    if (!isConfirmed) return;
    queue.enqueue(finishInspectionWrite, {
      ...draft,
      finishedAt: new Date().toISOString(),
      finishedBy: me.id,
      inspectorName: me.displayName,
    });
    store.removeRecord(draft.id);
    // Separate writes, so that an action with a removed assignee cannot get the inspection rejected.
    for (const action of listActionsToRaise(draft)) queue.enqueue(createTaskWrite, action);
  };
}
