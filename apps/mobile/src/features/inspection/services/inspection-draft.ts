import type { Answer, Answers, InspectionDetail, Task, Template } from '@toeboard/contracts';
import { findItemsWithResult, joinDetails, listItems, scoreChecklist } from '@toeboard/shared';
import { addFindingPhotos } from '../../task/services/task-writes';

export const EMPTY_ANSWER: Answer = { value: null, note: '', photos: [] };

/**
 * An inspection in progress. It holds its own copy of the template's `sections`, so an edit of the
 * template cannot affect it.
 */
export interface InspectionDraft extends Pick<
  InspectionDetail,
  | 'id'
  | 'portalId'
  | 'templateId'
  | 'templateVersion'
  | 'templateName'
  | 'sections'
  | 'answers'
  | 'location'
  | 'subcontractorId'
  | 'companyName'
> {
  /** By item key. They are enqueued when the inspection is finished, if their items still fail. */
  actions: Record<string, Task | undefined>;
}

export type DraftDetails = Pick<InspectionDraft, 'location' | 'subcontractorId' | 'companyName'>;

export type FinishedDraft = InspectionDraft &
  Pick<InspectionDetail, 'finishedAt' | 'finishedBy' | 'inspectorName'>;

export function createDraft(
  template: Template,
  fields: DraftDetails & Pick<InspectionDraft, 'id' | 'portalId'>,
): InspectionDraft {
  return {
    ...fields,
    templateId: template.id,
    templateVersion: template.version,
    templateName: template.name,
    sections: template.sections,
    answers: {},
    actions: {},
  };
}

export function getProgress({ sections, answers }: InspectionDraft): {
  answeredCount: number;
  itemCount: number;
} {
  const answeredCount = Object.values(answers).filter(({ value }) => value !== null).length;
  return { answeredCount, itemCount: listItems(sections).length };
}

export function listPhotoKeys(answers: Answers): string[] {
  return Object.values(answers).flatMap(({ photos }) => photos.map(({ fileKey }) => fileKey));
}

export function omitPhotos(answers: Answers, fileKeys: readonly string[]): Answers {
  return Object.fromEntries(
    Object.entries(answers).map(([key, answer]) => {
      const photos = answer.photos.filter(({ fileKey }) => !fileKeys.includes(fileKey));
      return [key, { ...answer, photos }];
    }),
  );
}

/** Returns the actions of the items that fail, each with its item's current photos. */
export function listActionsToRaise(draft: InspectionDraft): Task[] {
  return findItemsWithResult(draft, 'fail').flatMap(({ key }) => {
    const action = draft.actions[key];
    return action ? addFindingPhotos(action, draft.answers[key]?.photos ?? []) : [];
  });
}

/** Returns the inspection as the server will. */
export function toInspection({ actions: _, ...finished }: FinishedDraft): InspectionDetail {
  return {
    ...finished,
    ...scoreChecklist(finished),
    receivedAt: finished.finishedAt,
    documentId: null,
  };
}

export function describeSubject({ location, companyName }: DraftDetails): string {
  return joinDetails([location, companyName]);
}
