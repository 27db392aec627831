import type { Qualification } from '@toeboard/contracts';
import { formatDate, RECORD_STATUS_LABELS, type RecordStatus } from '@toeboard/shared';
import type { ComponentProps, ReactNode } from 'react';
import { Badge, Row, Text, type BadgeProps } from '../../../shared/ui';
import { STATUS_BADGES } from '../../compliance/components/ComplianceBadge';

const BADGE_STYLES: Record<RecordStatus, Omit<BadgeProps, 'label'>> = {
  valid: STATUS_BADGES.compliant,
  expiring: STATUS_BADGES.expiring,
  expired: STATUS_BADGES.expired,
  pending: { tone: 'info', icon: 'eye' },
  rejected: { tone: 'danger', icon: 'x' },
  revoked: { tone: 'danger', icon: 'rotate-ccw' },
  upcoming: { tone: 'neutral', icon: 'calendar' },
  replaced: { tone: 'neutral', icon: 'refresh-cw' },
};

export function RecordBadge({ status }: { status: RecordStatus }): ReactNode {
  return <Badge {...BADGE_STYLES[status]} label={RECORD_STATUS_LABELS[status]} />;
}

interface RecordRowProps extends Pick<
  ComponentProps<typeof Row>,
  'trailing' | 'onPress' | 'children'
> {
  record: Pick<Qualification, 'typeName'> &
    Partial<Pick<Qualification, 'number' | 'expiresOn' | 'reason'>>;
}

export function RecordRow({ record, children, ...row }: RecordRowProps): ReactNode {
  const { typeName, number, expiresOn, reason } = record;
  const expiry = expiresOn ? formatDate(expiresOn) : 'No expiry';
  return (
    <Row
      {...row}
      title={typeName}
      subtitle={
        <Text variant="mono" color="muted">
          {number ? `${number} · ${expiry}` : expiry}
        </Text>
      }
    >
      {reason ? (
        <Text variant="caption" color="danger" numberOfLines={2}>
          {reason}
        </Text>
      ) : null}
      {children}
    </Row>
  );
}
