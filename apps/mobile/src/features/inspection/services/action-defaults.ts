import { LIMITS, type Answer, type ChecklistItem } from '@toeboard/contracts';
import { truncateText } from '@toeboard/shared';
import type { TaskFormValues } from '../../task/services/task-form';
import type { DraftDetails } from './inspection-draft';

/** The description stands alone, because the assignee may not be able to open the inspection. */
export function getActionDefaults(
  { location, subcontractorId }: DraftDetails,
  { label }: ChecklistItem,
  { note }: Answer,
): Partial<TaskFormValues> {
  return {
    title: truncateText(`Fix: ${note.split('\n')[0] || label}`, LIMITS.titleLength),
    description: `"${label}" failed at ${location}.\n${note}`.trim(),
    subcontractorId,
  };
}
