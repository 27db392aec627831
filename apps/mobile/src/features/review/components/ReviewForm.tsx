import {
  calendarDateSchema,
  recordValuesSchema,
  validateExpiry,
  type ReviewItem,
} from '@toeboard/contracts';
import { formatInstant, joinDetails } from '@toeboard/shared';
import { useEffect, useState, type ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useWindowDimensions } from 'react-native';
import { usePortal, useRead } from '../../../shared/api';
import { FilePreview } from '../../../shared/files';
import { useOrganization, useToday } from '../../../shared/session';
import { makeStyles, useIsWide } from '../../../shared/theme';
import {
  Button,
  ErrorNotice,
  IconButton,
  Notice,
  Screen,
  Stack,
  Text,
  useAskToDiscard,
  useDiscardGuard,
  useSubmit,
  useZodForm,
} from '../../../shared/ui';
import { CoverGapNotice } from '../../qualification/components/CoverGapNotice';
import { RecordValueFields } from '../../qualification/components/RecordValueFields';
import { useReviewActions } from '../../qualification/hooks/useReviewActions';
import { defineQualificationList } from '../../qualification/services/qualification-reads';

/** Shares of the window's height. On a phone the two dates must still fit below the evidence. */
const PREVIEW_HEIGHT_RATIOS = { narrow: 0.42, wide: 0.74 };

/** The next record opens under the same buttons, so a double tap must not approve it unseen. */
const APPROVAL_DELAY_MS = 500;

function useHasElapsed(delayMs: number): boolean {
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasElapsed(true), delayMs);
    return () => clearTimeout(timer);
  }, [delayMs]);
  return hasElapsed;
}

function Evidence({ record }: { record: ReviewItem }): ReactNode {
  const { height } = useWindowDimensions();
  const ratio = PREVIEW_HEIGHT_RATIOS[useIsWide() ? 'wide' : 'narrow'];
  return record.evidence ? (
    <FilePreview file={record.evidence} title={record.typeName} height={height * ratio} />
  ) : (
    <Notice tone="warning" icon="paperclip" message="No evidence was attached." />
  );
}

interface ReviewFormProps {
  record: ReviewItem;
  onSkip?(): void;
  onReviewed(): void;
}

/** The evidence beside the typed values, which the reviewer can correct before approving. */
export function ReviewForm({ record, onSkip, onReviewed }: ReviewFormProps): ReactNode {
  const { portalId, subcontractorId, workerId, typeId, expires } = record;
  const styles = useStyles();
  const isWide = useIsWide();
  const today = useToday();
  const { timeZone } = useOrganization();
  const canApprove = useHasElapsed(APPROVAL_DELAY_MS);
  const askToDiscard = useAskToDiscard();
  const portal = usePortal(portalId).data;
  const holder = { subcontractorId, workerId: workerId ?? undefined };
  const holderName = record.workerName
    ? `${record.workerName} (${record.companyName})`
    : record.companyName;
  const holderRecords = useRead(defineQualificationList(portalId, holder)).data ?? [];
  const { approveRecord, rejectRecord } = useReviewActions(record, onReviewed);

  // An imported record can lack an issue date, and may be approved without one.
  const schema = recordValuesSchema
    .extend({
      issuedOn: calendarDateSchema
        .nullable()
        .refine((value) => value !== null || record.issuedOn === null, 'Enter the issue date'),
    })
    .superRefine((values, context) => validateExpiry({ ...values, expires }, context));
  const form = useZodForm(schema, {
    issuedOn: record.issuedOn,
    expiresOn: record.expiresOn,
    number: record.number ?? '',
  });
  const { control } = form;
  const [issuedOn, expiresOn] = useWatch({ control, name: ['issuedOn', 'expiresOn'] });
  const { isDirty } = useFormState({ control });
  const approval = useSubmit(form, (values) =>
    approveRecord({ ...values, issuedOn: values.issuedOn ?? undefined }),
  );
  useDiscardGuard(isDirty);

  async function skipRecord(): Promise<void> {
    if (!isDirty || (await askToDiscard())) onSkip?.();
  }

  return (
    <Screen
      needsConnection
      scroll
      narrow={!isWide}
      title={record.typeName}
      subtitle={joinDetails([record.workerName, record.companyName, portal?.name])}
      actions={onSkip && <IconButton icon="skip-forward" label="Skip" onPress={skipRecord} />}
      footer={
        <>
          {approval.error ? (
            <ErrorNotice message={approval.error} onRetry={approval.submit} />
          ) : null}
          <Stack row wrap style={isWide && styles.wideActions}>
            <Button grow variant="secondary" icon="x" label="Reject" onPress={rejectRecord} />
            <Button
              grow
              haptic
              icon="check"
              label="Approve"
              disabled={!canApprove}
              busy={approval.isBusy}
              onPress={approval.submit}
            />
          </Stack>
        </>
      }
    >
      <Stack row={isWide} gap={isWide ? 'xl' : 'lg'} align={isWide ? 'flex-start' : undefined}>
        <Stack fill={isWide}>
          <Evidence record={record} />
        </Stack>
        <Stack style={isWide && styles.wideFields}>
          {expiresOn && expiresOn < today ? (
            <Notice tone="warning" message="This record has already expired." />
          ) : null}
          <RecordValueFields
            control={control}
            expires={expires}
            getFieldName={(key) => key}
            issueNotice={
              issuedOn ? (
                <CoverGapNotice
                  issuedOn={issuedOn}
                  records={holderRecords.filter((other) => other.typeId === typeId)}
                />
              ) : null
            }
          />
          <Text variant="caption" color="muted">
            {`Sent ${formatInstant(timeZone, record.createdAt)} for ${holderName} `}
            {record.submitterName ? `by ${record.submitterName}.` : 'through a renewal link.'}
            {' Any correction is saved when you approve.'}
          </Text>
        </Stack>
      </Stack>
    </Screen>
  );
}

const WIDE_COLUMN_WIDTH = 320;

const useStyles = makeStyles(() => ({
  wideFields: { width: WIDE_COLUMN_WIDTH },
  wideActions: { width: WIDE_COLUMN_WIDTH, alignSelf: 'flex-end' },
}));
