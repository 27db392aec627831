import type { Answer, Task } from '@toeboard/contracts';
import { useDraftRecordStore } from '../../../shared/offline';
import { EMPTY_ANSWER, type InspectionDraft } from '../services/inspection-draft';

/** Each method reads the stored draft and saves it at once. It throws if storage is full. */
interface DraftEditor {
  getDraft(): InspectionDraft;
  updateDraft(patch: Partial<InspectionDraft>): void;
  updateAnswer(itemKey: string, patch: Partial<Answer>): void;
  setAction(itemKey: string, action: Task | undefined): void;
}

/** It does not subscribe to the draft, so an answer re-renders only its own item. */
export function useDraftEditor(draftId: string): DraftEditor {
  const store = useDraftRecordStore<InspectionDraft>();

  function getDraft(): InspectionDraft {
    const draft = store.getRecord(draftId);
    if (!draft) throw new Error(`No inspection draft has id ${draftId}`);
    return draft;
  }

  function updateDraft(patch: Partial<InspectionDraft>): void {
    store.saveRecord(draftId, { ...getDraft(), ...patch });
  }

  function updateAnswer(itemKey: string, patch: Partial<Answer>): void {
    const { answers } = getDraft();
    const answer = { ...EMPTY_ANSWER, ...answers[itemKey], ...patch };
    updateDraft({ answers: { ...answers, [itemKey]: answer } });
  }

  function setAction(itemKey: string, action: Task | undefined): void {
    updateDraft({ actions: { ...getDraft().actions, [itemKey]: action } });
  }

  return { getDraft, updateDraft, updateAnswer, setAction };
}
