import { can, formatInstant, HAZARD_KIND_LABELS } from '@toeboard/shared';
import type { ReactNode } from 'react';
import { useCache, usePortal } from '../../../shared/api';
import type { ScreenProps } from '../../../shared/feature';
import { FilePreview } from '../../../shared/files';
import { useOrganization } from '../../../shared/session';
import { SyncStatus } from '../../../shared/sync';
import { useIsWide } from '../../../shared/theme';
import {
  Badge,
  Column,
  Columns,
  FactRow,
  Notice,
  QueryScreen,
  RowGroup,
  Screen,
  ScrollBody,
  Section,
  Stack,
  Text,
} from '../../../shared/ui';
import { ActionRow } from '../../task/components/ActionRow';
import { useCorrectiveActions } from '../../task/hooks/useTasks';
import { ManagerButtons } from '../components/ManagerButtons';
import { useHazard, type LocalHazard } from '../hooks/useHazards';
import { HAZARD_ICONS, HAZARD_STATE_BADGES } from '../services/hazard-labels';

const PHOTO_HEIGHTS = { phone: 240, wide: 360 };

function HazardDetail({ hazard }: { hazard: LocalHazard }): ReactNode {
  const { id, portalId, kind } = hazard;
  const cache = useCache();
  const portal = usePortal(portalId).data;
  const { timeZone } = useOrganization();
  const photoHeight = useIsWide() ? PHOTO_HEIGHTS.wide : PHOTO_HEIGHTS.phone;
  const actions = useCorrectiveActions({ portalId, hazardId: id }).items;
  // An action that is still in the queue has not changed `hazard.state` yet.
  const state = actions.length > 0 ? 'actioned' : hazard.state;

  return (
    <Screen title="Hazard report" subtitle={portal?.name}>
      <ScrollBody onRefresh={() => cache.invalidate(['hazard', 'task'])}>
        <Columns>
          <Column>
            <Stack>
              <Stack row wrap gap="sm">
                <Badge {...HAZARD_STATE_BADGES[state]} />
                <Badge icon={HAZARD_ICONS[kind]} label={HAZARD_KIND_LABELS[kind]} />
              </Stack>
              <Text selectable variant="heading">
                {hazard.description}
              </Text>
              <SyncStatus entry={hazard.entry} />
            </Stack>
            {hazard.photo && (
              <FilePreview file={hazard.photo} height={photoHeight} imageFit="cover" />
            )}
          </Column>
          <Column>
            {hazard.closingNote && (
              <Notice tone="neutral" title="No action needed" message={hazard.closingNote} />
            )}
            <RowGroup>
              <FactRow label="Reported by" value={hazard.reporterName} />
              <FactRow mono label="When" value={formatInstant(timeZone, hazard.reportedAt)} />
            </RowGroup>
            {actions.length > 0 && (
              <Section title="Corrective actions">
                <RowGroup>
                  {actions.map((task) => (
                    <ActionRow key={task.id} task={task} />
                  ))}
                </RowGroup>
              </Section>
            )}
            {portal && can(portal, 'hazard.manage') && (
              <ManagerButtons hazard={{ ...hazard, state }} portal={portal} />
            )}
          </Column>
        </Columns>
      </ScrollBody>
    </Screen>
  );
}

export function HazardDetailScreen({ route }: ScreenProps<'HazardDetail'>): ReactNode {
  const query = useHazard(route.params.hazardId);
  return (
    <QueryScreen query={query} title="Hazard report">
      {(hazard) => <HazardDetail hazard={hazard} />}
    </QueryScreen>
  );
}
