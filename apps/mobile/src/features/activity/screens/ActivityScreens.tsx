import type { ActivityCategory, Portal } from '@toeboard/contracts';
import { can, dateIn, formatDayHeading } from '@toeboard/shared';
import { useState, type ReactNode } from 'react';
import { usePagedList, usePortal, usePortals } from '../../../shared/api';
import type { ScreenProps } from '../../../shared/feature';
import { useOrganization, useToday } from '../../../shared/session';
import {
  Chip,
  FilterBar,
  NotAllowedScreen,
  QueryList,
  QueryScreen,
  Screen,
} from '../../../shared/ui';
import { ActivityRow } from '../components/ActivityRow';
import { ACTIVITY_CATEGORIES, listCategories } from '../services/activity-categories';
import { defineActivityList } from '../services/activity-reads';

const TITLE = 'Activity log';

/** Without `portal`, the log of the whole organization. */
function ActivityLog({ portal }: { portal?: Portal }): ReactNode {
  const organization = useOrganization();
  const today = useToday();
  const portals = usePortals().data;
  const [q, setQ] = useState('');
  const [category, setCategory] = useState<ActivityCategory>();
  const entries = usePagedList(defineActivityList({ portalId: portal?.id, category, q }), {
    keepPrevious: true,
  });

  const header = (
    <FilterBar placeholder="Search by person or item" onSearch={setQ}>
      <Chip label="All" selected={!category} onPress={() => setCategory(undefined)} />
      {listCategories(portal).map((value) => (
        <Chip
          key={value}
          label={ACTIVITY_CATEGORIES[value].label}
          selected={value === category}
          onPress={() => setCategory(value)}
        />
      ))}
    </FilterBar>
  );

  return (
    <Screen title={TITLE} subtitle={portal?.name ?? organization.name}>
      <QueryList
        query={entries}
        items={entries.items}
        header={header}
        keyExtractor={({ id }) => String(id)}
        getSectionTitle={({ at }) => formatDayHeading(dateIn(organization.timeZone, at), today)}
        empty={{
          icon: 'activity',
          title: 'No changes match',
          message: 'Try another name, or choose All.',
        }}
        renderItem={(entry) => (
          <ActivityRow
            entry={entry}
            portalName={portal ? undefined : portals?.find(({ id }) => id === entry.portalId)?.name}
          />
        )}
      />
    </Screen>
  );
}

export function PortalActivityScreen({ route }: ScreenProps<'PortalActivity'>): ReactNode {
  return (
    <QueryScreen query={usePortal(route.params.portalId)} title={TITLE}>
      {(portal) =>
        can(portal, 'activity.read') ? (
          <ActivityLog portal={portal} />
        ) : (
          <NotAllowedScreen title={TITLE} />
        )
      }
    </QueryScreen>
  );
}

export function OrganizationActivityScreen(): ReactNode {
  return <ActivityLog />;
}
