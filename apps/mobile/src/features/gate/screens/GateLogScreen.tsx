import { gateOutcomeSchema, type GateOutcome } from '@toeboard/contracts';
import { dateIn, formatDayHeading, GATE_OUTCOME_LABELS } from '@toeboard/shared';
import { useState, type ReactNode } from 'react';
import { usePortal } from '../../../shared/api';
import type { ScreenProps } from '../../../shared/feature';
import { useOrganization, useToday } from '../../../shared/session';
import { Chip, FilterBar, QueryList, Screen } from '../../../shared/ui';
import { GateLogRow } from '../components/GateLogRow';
import { useGateLog } from '../hooks/useGateLog';

const NO_MATCHES = { title: 'No checks match', message: 'Try another name or result.' };
const NO_CHECKS = {
  title: 'No checks yet',
  message: 'Each card scan and name search at the gate is listed here.',
};

export function GateLogScreen({ route }: ScreenProps<'GateLog'>): ReactNode {
  const { portalId } = route.params;
  const { timeZone } = useOrganization();
  const today = useToday();
  const portal = usePortal(portalId).data;
  const [q, setQ] = useState('');
  const [outcome, setOutcome] = useState<GateOutcome>();
  const { log, rows } = useGateLog(portalId, { q, outcome });

  return (
    <Screen title="Gate log" subtitle={portal?.name}>
      <QueryList
        query={log}
        items={rows}
        keyExtractor={({ check }) => check.id}
        getSectionTitle={({ check }) => formatDayHeading(dateIn(timeZone, check.checkedAt), today)}
        renderItem={(row) => <GateLogRow {...row} />}
        empty={{ icon: 'list', ...(q || outcome ? NO_MATCHES : NO_CHECKS) }}
        header={
          <FilterBar placeholder="Search by worker or company" onSearch={setQ}>
            <Chip label="All" selected={!outcome} onPress={() => setOutcome(undefined)} />
            {gateOutcomeSchema.options.map((option) => (
              <Chip
                key={option}
                label={GATE_OUTCOME_LABELS[option]}
                selected={option === outcome}
                onPress={() => setOutcome(option)}
              />
            ))}
          </FilterBar>
        }
      />
    </Screen>
  );
}
