import type { HomeCounts, Portal } from '@toeboard/contracts';
import { can, isStaff } from '@toeboard/shared';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useCache, usePortals, useRead } from '../../../shared/api';
import { QueryFallback, Section, StatRow, type Stat } from '../../../shared/ui';
import { useTaskView } from '../../task/hooks/useTaskView';
import { followUpList, homeCountsRead } from '../services/review-reads';
import { FollowUpRows } from './FollowUpRows';

const UNKNOWN_COUNT = '–';

interface HomeStatsProps {
  portals: readonly Portal[];
  counts: HomeCounts | undefined;
}

function HomeStats({ portals, counts }: HomeStatsProps): ReactNode {
  const navigation = useAppNavigation();
  const trackedPortals = portals.filter(({ modules }) => modules.includes('subcontractors'));
  // The list itself follows unsent changes and the date offline, so it is preferred when it is complete.
  const overdue = useTaskView('overdue', {});
  const isOverdueComplete = overdue.data !== undefined && !overdue.hasNextPage;

  const stats: (Stat | false)[] = [
    trackedPortals.some((portal) => can(portal, 'qualification.review')) && {
      label: 'To review',
      tone: 'info',
      value: counts?.pendingRecords ?? UNKNOWN_COUNT,
      onPress: () => navigation.navigate('ReviewQueue'),
    },
    portals.some(({ modules }) => modules.includes('tasks')) && {
      label: 'Overdue',
      tone: 'danger',
      value: isOverdueComplete ? overdue.items.length : (counts?.overdueTasks ?? UNKNOWN_COUNT),
      onPress: () =>
        navigation.navigate(
          'Tabs',
          { screen: 'Tasks', params: { filter: 'overdue' } },
          { pop: true },
        ),
    },
    trackedPortals.length > 0 && {
      label: 'Expiring',
      tone: 'warning',
      value: counts?.expiringRequirements ?? UNKNOWN_COUNT,
      onPress: () => navigation.navigate('ExpiringList'),
    },
  ];
  return <StatRow stats={stats.filter((stat) => stat !== false)} />;
}

export function NeedsYouToday(): ReactNode {
  const cache = useCache();
  const staffPortals = (usePortals().data ?? []).filter(({ role }) => isStaff(role));
  const countedPortals = staffPortals.filter(
    ({ modules }) => modules.includes('subcontractors') || modules.includes('tasks'),
  );
  const countsQuery = useRead(countedPortals.length > 0 ? homeCountsRead : null);
  const followUpQuery = useRead(staffPortals.length > 0 ? followUpList : null);
  const followUps = followUpQuery.data ?? [];
  const failedQuery = [followUpQuery, countsQuery].find(({ data, error }) => error && !data);
  const refetchSection = (): unknown => cache.invalidate(['portal']);
  if (countedPortals.length === 0 && followUps.length === 0 && !failedQuery) return null;
  return (
    <Section title="Needs you today">
      {countedPortals.length > 0 && (
        <HomeStats portals={countedPortals} counts={countsQuery.data} />
      )}
      {failedQuery && <QueryFallback inline query={{ ...failedQuery, refetch: refetchSection }} />}
      {staffPortals.map((portal) => {
        const followUp = followUps.find(({ portalId }) => portalId === portal.id);
        return followUp && <FollowUpRows key={portal.id} portal={portal} followUp={followUp} />;
      })}
    </Section>
  );
}
