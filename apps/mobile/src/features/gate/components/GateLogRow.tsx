import type { GateCheck } from '@toeboard/contracts';
import { formatInstant, GATE_OUTCOME_LABELS } from '@toeboard/shared';
import type { ReactNode } from 'react';
import type { QueueEntry } from '../../../shared/offline';
import { useOrganization } from '../../../shared/session';
import { SyncBadge } from '../../../shared/sync';
import { Badge, FactRow, Notice, Row, RowGroup, Sheet, Text, useDialog } from '../../../shared/ui';
import { UNKNOWN_CARD } from '../services/gate-api';
import { OUTCOME_STYLES } from '../services/outcome-styles';

export function GateLogRow({ check, entry }: { check: GateCheck; entry?: QueueEntry }): ReactNode {
  const { timeZone } = useOrganization();
  const openDialog = useDialog();
  const names = {
    title: check.workerName ?? UNKNOWN_CARD,
    subtitle: check.companyName ?? undefined,
  };
  const outcomeStyle = OUTCOME_STYLES[check.outcome];
  const outcomeLabel = GATE_OUTCOME_LABELS[check.outcome];
  const method = check.method === 'card' ? 'Card scan' : 'Name search';

  function openDetails(): void {
    void openDialog((sheet) => (
      <Sheet {...sheet} {...names}>
        <Notice {...outcomeStyle} title={outcomeLabel} message={check.reasons.join('\n')} />
        <RowGroup>
          <FactRow mono label="Checked" value={formatInstant(timeZone, check.checkedAt)} />
          <FactRow label="By" value={check.checkerName} />
          <FactRow label="How" value={check.wasOffline ? `${method}, offline` : method} />
          <FactRow
            mono
            label="Data from"
            value={formatInstant(timeZone, check.rosterGeneratedAt)}
          />
        </RowGroup>
      </Sheet>
    ));
  }

  return (
    <Row
      {...names}
      leading={
        <Text variant="mono" color="muted">
          {formatInstant(timeZone, check.checkedAt, 'HH:mm')}
        </Text>
      }
      trailing={<Badge {...outcomeStyle} label={outcomeLabel} />}
      onPress={openDetails}
    >
      <SyncBadge entry={entry} />
    </Row>
  );
}
