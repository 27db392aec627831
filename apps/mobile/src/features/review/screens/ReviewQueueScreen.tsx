import { dateIn, formatDayHeading, formatItemLabel, joinDetails } from '@toeboard/shared';
import type { ReactNode } from 'react';
import { usePagedList, usePortals } from '../../../shared/api';
import type { ScreenProps } from '../../../shared/feature';
import { useOrganization, useToday } from '../../../shared/session';
import { Avatar, QueryList, Row, Screen } from '../../../shared/ui';
import { reviewQueueList } from '../services/review-reads';

export function ReviewQueueScreen({ navigation }: ScreenProps<'ReviewQueue'>): ReactNode {
  const queue = usePagedList(reviewQueueList);
  const portals = usePortals().data ?? [];
  const { timeZone } = useOrganization();
  const today = useToday();

  return (
    <Screen title="To review" subtitle="Oldest first, from all your portals">
      <QueryList
        query={queue}
        items={queue.items}
        keyExtractor={(record) => record.id}
        getSectionTitle={(record) => formatDayHeading(dateIn(timeZone, record.createdAt), today)}
        empty={{
          icon: 'check-circle',
          tone: 'success',
          title: 'Nothing to review',
          message: 'You are notified when a company or a colleague submits a record.',
        }}
        renderItem={(record) => {
          const portal = portals.find(({ id }) => id === record.portalId);
          return (
            <Row
              chevron
              leading={<Avatar name={record.companyName} />}
              title={formatItemLabel(record)}
              subtitle={joinDetails([record.companyName, portal?.name])}
              onPress={() => navigation.navigate('ReviewRecord', { qualificationId: record.id })}
            />
          );
        }}
      />
    </Screen>
  );
}
