import type { Qualification } from '@toeboard/contracts';
import { formatDate, formatInstant } from '@toeboard/shared';
import type { ReactNode } from 'react';
import { FilePreview } from '../../../shared/files';
import { useOrganization } from '../../../shared/session';
import { FactRow, Notice, RowGroup } from '../../../shared/ui';

const DECISION_LABELS = { approved: 'Approved', rejected: 'Rejected', revoked: 'Revoked' };

interface RecordDetailsProps {
  record: Qualification;
  /** False for clients, whose copy of a record never has evidence. */
  canSeeEvidence: boolean;
}

/** The typed dates directly above the evidence, so that a reviewer can compare them. */
export function RecordDetails({ record, canSeeEvidence }: RecordDetailsProps): ReactNode {
  const { typeName, number, issuedOn, expiresOn, evidence, state, reason } = record;
  const { timeZone } = useOrganization();
  const decisionLabel = state === 'pending' ? undefined : DECISION_LABELS[state];

  function formatEvent(instant: string, userName: string | null): string {
    const date = formatInstant(timeZone, instant, 'dd MMM yyyy');
    return userName ? `${date} by ${userName}` : date;
  }

  return (
    <>
      {reason ? <Notice tone="danger" title={decisionLabel} message={reason} /> : null}
      <RowGroup>
        {number ? <FactRow mono label="Number" value={number} /> : null}
        <FactRow mono label="Issued" value={issuedOn ? formatDate(issuedOn) : 'Unknown'} />
        <FactRow mono label="Expires" value={expiresOn ? formatDate(expiresOn) : 'Never'} />
      </RowGroup>
      {evidence && <FilePreview file={evidence} title={typeName} height={260} />}
      {!evidence && canSeeEvidence && (
        <Notice tone="neutral" icon="paperclip" message="No evidence was attached." />
      )}
      <RowGroup>
        <FactRow label="Added" value={formatEvent(record.createdAt, record.submitterName)} />
        {decisionLabel && record.reviewedAt ? (
          <FactRow
            label={decisionLabel}
            value={formatEvent(record.reviewedAt, record.reviewerName)}
          />
        ) : null}
      </RowGroup>
    </>
  );
}
