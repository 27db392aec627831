import type { RenewalRequest } from '@toeboard/contracts';
import { formatInstant } from '@toeboard/shared';
import type { ReactNode } from 'react';
import { useOrganization } from '../../../shared/session';
import {
  Badge,
  FactRow,
  Notice,
  Row,
  RowGroup,
  Section,
  Sheet,
  Text,
  useDialog,
  type BadgeProps,
  type SheetControl,
} from '../../../shared/ui';

const KIND_LABELS: Record<RenewalRequest['kind'], string> = {
  manual: 'Request',
  automatic: 'Automatic reminder',
  rejection: 'Rejection',
};

function getBadge({ submittedAt, isSent, linkState }: RenewalRequest): BadgeProps {
  if (submittedAt) return { label: 'Answered', tone: 'success', icon: 'check' };
  if (!isSent) {
    const isQueued = linkState === 'active';
    return { label: isQueued ? 'Sending' : 'Not sent', tone: 'warning', icon: 'clock' };
  }
  if (linkState === 'revoked') return { label: 'Revoked', tone: 'neutral', icon: 'slash' };
  return { label: 'Sent', tone: 'neutral', icon: 'send' };
}

function formatItemSummary({ itemLabels }: RenewalRequest): string {
  const [firstLabel = '', ...otherLabels] = itemLabels;
  return otherLabels.length > 0 ? `${firstLabel}, and ${otherLabels.length} more` : firstLabel;
}

function RequestSheet({
  request,
  ...sheet
}: SheetControl & { request: RenewalRequest }): ReactNode {
  const { kind, email, senderName, itemLabels, rejectionText, linkState, submittedAt } = request;
  const { timeZone } = useOrganization();
  const linkLabels = {
    active: `Works until ${formatInstant(timeZone, request.expiresAt)}`,
    expired: 'Expired',
    revoked: 'Revoked',
    none: 'None',
  };
  return (
    <Sheet
      {...sheet}
      title={KIND_LABELS[kind]}
      subtitle={formatInstant(timeZone, request.createdAt)}
    >
      {rejectionText ? <Notice tone="neutral" icon="x" message={rejectionText} /> : null}
      <RowGroup>
        <FactRow label="To" value={email} />
        {senderName ? <FactRow label="From" value={senderName} /> : null}
        <FactRow label="Link" value={linkLabels[linkState]} />
        {submittedAt ? (
          <FactRow label="Last upload" value={formatInstant(timeZone, submittedAt)} />
        ) : null}
      </RowGroup>
      {itemLabels.length > 0 && (
        <Section title="Asked for">
          <Text variant="detail">{itemLabels.join('\n')}</Text>
        </Section>
      )}
    </Sheet>
  );
}

export function RequestRow({ request }: { request: RenewalRequest }): ReactNode {
  const openDialog = useDialog();
  const { timeZone } = useOrganization();
  return (
    <Row
      title={KIND_LABELS[request.kind]}
      subtitle={formatItemSummary(request)}
      trailing={<Badge {...getBadge(request)} />}
      onPress={() => openDialog((sheet) => <RequestSheet {...sheet} request={request} />)}
    >
      <Text variant="mono" color="muted">
        {formatInstant(timeZone, request.createdAt)}
      </Text>
    </Row>
  );
}
