import { reasonInputSchema, type Qualification, type RecordValues } from '@toeboard/contracts';
import { useWrite } from '../../../shared/api';
import { usePrompt, useToast } from '../../../shared/ui';
import { reviewQualification } from '../services/qualification-writes';

const REASON_PROMPTS = {
  rejected: {
    title: 'Reject this record?',
    message: 'The company sees your reason, so say what it should send instead.',
    confirmLabel: 'Reject record',
  },
  revoked: {
    title: 'Revoke this record?',
    message:
      'It stops counting on every portal, and this cannot be undone. The company sees your reason.',
    confirmLabel: 'Revoke record',
  },
};

interface ReviewActions {
  isSaving: boolean;
  /** Saves `corrections` with the decision. Rejects with an `ApiError`, which the caller shows. */
  approveRecord(corrections?: Partial<RecordValues>): Promise<void>;
  rejectRecord(): Promise<void>;
  revokeRecord(): Promise<void>;
}

/** A manager's decisions on one record. `onReviewed` runs once the server has saved one. */
export function useReviewActions(
  { id, typeName }: Qualification,
  onReviewed: () => void,
): ReviewActions {
  const review = useWrite(reviewQualification, ['qualification']);
  const prompt = usePrompt();
  const toast = useToast();

  function completeReview(state: Qualification['state']): void {
    onReviewed();
    toast.show(`${typeName} ${state}`);
  }

  async function approveRecord(corrections?: Partial<RecordValues>): Promise<void> {
    await review.mutateAsync({ ...corrections, id, state: 'approved' });
    completeReview('approved');
  }

  async function reviewWithReason(state: keyof typeof REASON_PROMPTS): Promise<void> {
    const savedReason = await prompt({
      ...REASON_PROMPTS[state],
      label: 'Reason',
      schema: reasonInputSchema.shape.reason,
      multiline: true,
      destructive: true,
      onSubmit: (reason) => review.mutateAsync({ id, state, reason }),
    });
    if (savedReason) completeReview(state);
  }

  return {
    isSaving: review.isPending,
    approveRecord,
    rejectRecord: () => reviewWithReason('rejected'),
    revokeRecord: () => reviewWithReason('revoked'),
  };
}
