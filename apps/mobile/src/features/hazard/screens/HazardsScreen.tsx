import { can, dateIn, formatDayHeading, HAZARD_KIND_LABELS } from '@toeboard/shared';
import { useState, type ReactNode } from 'react';
import { usePortal } from '../../../shared/api';
import type { ScreenProps } from '../../../shared/feature';
import { useOrganization, useToday } from '../../../shared/session';
import { SyncBadge } from '../../../shared/sync';
import { AddButton, Badge, Chip, ChipRow, QueryList, Row, Screen } from '../../../shared/ui';
import { useHazardList } from '../hooks/useHazards';
import { HAZARD_STATE_BADGES } from '../services/hazard-labels';

export function HazardsScreen({ route, navigation }: ScreenProps<'Hazards'>): ReactNode {
  const { portalId } = route.params;
  const portal = usePortal(portalId).data;
  const today = useToday();
  const { timeZone } = useOrganization();
  const [state, setState] = useState(
    route.params.filter === 'new' ? route.params.filter : undefined,
  );
  const hazards = useHazardList(portalId, state);

  return (
    <Screen title="Hazard reports" subtitle={portal?.name}>
      <QueryList
        query={hazards}
        items={hazards.items}
        keyExtractor={({ id }) => id}
        getSectionTitle={({ reportedAt }) => formatDayHeading(dateIn(timeZone, reportedAt), today)}
        header={
          <ChipRow>
            <Chip label="All" selected={!state} onPress={() => setState(undefined)} />
            <Chip label="New" selected={state === 'new'} onPress={() => setState('new')} />
          </ChipRow>
        }
        empty={{
          icon: 'alert-triangle',
          title: state ? 'No new reports' : 'No reports yet',
          message: 'Seen a hazard, a near miss or a spill? Report it, and the managers are told.',
        }}
        renderItem={({ entry, ...hazard }) => (
          <Row
            title={hazard.description}
            subtitle={`${HAZARD_KIND_LABELS[hazard.kind]} · ${hazard.reporterName}`}
            trailing={
              entry ? <SyncBadge entry={entry} /> : <Badge {...HAZARD_STATE_BADGES[hazard.state]} />
            }
            onPress={() => navigation.navigate('HazardDetail', { hazardId: hazard.id })}
          />
        )}
      />
      {portal && can(portal, 'hazard.report') && (
        <AddButton
          label="Report a hazard"
          onPress={() => navigation.navigate('HazardForm', { portalId })}
        />
      )}
    </Screen>
  );
}
