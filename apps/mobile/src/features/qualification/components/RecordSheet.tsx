import type { Portal } from '@toeboard/contracts';
import { can, RECORD_STATUS_LABELS } from '@toeboard/shared';
import { useState, type ReactNode } from 'react';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { Button, Sheet, Stack, useSheetsHidden, useToast } from '../../../shared/ui';
import { useReviewActions } from '../hooks/useReviewActions';
import type { RecordWithStatus } from '../services/record-groups';
import { RecordDetails } from './RecordDetails';

interface RecordSheetProps {
  portal: Portal;
  record: RecordWithStatus;
  onRenew(): void;
  onHidden(): void;
}

/** Opens when it is mounted. */
export function RecordSheet({ portal, record, onRenew, onHidden }: RecordSheetProps): ReactNode {
  const [isVisible, setIsVisible] = useState(true);
  const closeSheet = (): void => setIsVisible(false);
  const navigation = useAppNavigation();
  const toast = useToast();
  const waitUntilHidden = useSheetsHidden();
  const { isSaving, approveRecord, rejectRecord, revokeRecord } = useReviewActions(
    record,
    closeSheet,
  );
  const canReview = can(portal, 'qualification.review');
  const isApproved = record.state === 'approved';

  async function closeSheetAndOpen(openScreen: () => void): Promise<void> {
    closeSheet();
    await waitUntilHidden();
    openScreen();
  }

  const openReview = (): void =>
    navigation.navigate('ReviewRecord', { qualificationId: record.id });

  const reviewButtons = canReview && (
    <Stack row wrap>
      <Button grow variant="secondary" icon="x" label="Reject" onPress={rejectRecord} />
      <Button
        grow
        haptic
        icon="check"
        label="Approve"
        busy={isSaving}
        onPress={() => approveRecord().catch(toast.error)}
      />
    </Stack>
  );
  const renewalButtons = can(portal, 'qualification.add') && (
    <Stack row wrap>
      {canReview && isApproved && (
        <Button grow variant="secondary" label="Revoke" onPress={revokeRecord} />
      )}
      <Button
        grow
        icon="refresh-cw"
        label={isApproved ? 'Renew' : 'Add a new record'}
        onPress={() => closeSheetAndOpen(onRenew)}
      />
    </Stack>
  );

  return (
    <Sheet
      visible={isVisible}
      onClose={closeSheet}
      onHidden={onHidden}
      title={record.typeName}
      subtitle={RECORD_STATUS_LABELS[record.status]}
      needsConnection={record.state === 'pending'}
      footer={record.state === 'pending' ? reviewButtons : renewalButtons}
    >
      <RecordDetails record={record} canSeeEvidence={portal.role !== 'client'} />
      {canReview && record.state === 'pending' && (
        <Button
          variant="link"
          icon="edit-2"
          label="Correct the dates or number"
          onPress={() => closeSheetAndOpen(openReview)}
        />
      )}
    </Sheet>
  );
}
