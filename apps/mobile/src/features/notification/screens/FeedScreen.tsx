import { dateIn, formatDayHeading } from '@toeboard/shared';
import { useState, type ReactNode } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { usePortals } from '../../../shared/api';
import { useOrganization, useToday } from '../../../shared/session';
import {
  Button,
  Chip,
  IconButton,
  QueryList,
  Screen,
  Stack,
  type EmptyStateProps,
} from '../../../shared/ui';
import { NotificationRow } from '../components/NotificationRow';
import { PermissionNotice } from '../components/PermissionNotice';
import { useFeed, useUnreadCount } from '../hooks/useFeed';
import { useMarkRead } from '../hooks/useMarkRead';
import { useOpenNotification } from '../hooks/useOpenNotification';
import type { FeedFilter } from '../services/notification-api';

const EMPTY_STATES: Record<FeedFilter, EmptyStateProps> = {
  all: {
    icon: 'bell',
    title: 'No notifications yet',
    message: 'Mentions, assignments, status changes and expiry warnings will show here.',
  },
  unread: {
    icon: 'check-circle',
    title: 'You are all caught up',
    message: 'Choose All to see earlier notifications.',
  },
};

export function FeedScreen(): ReactNode {
  const navigation = useAppNavigation();
  const { timeZone } = useOrganization();
  const today = useToday();
  const { data: portals } = usePortals();
  const [filter, setFilter] = useState<FeedFilter>('all');
  const feed = useFeed(filter);
  const unreadCount = useUnreadCount();
  const openNotification = useLatestCallback(useOpenNotification());
  const { markRead, markAllRead } = useMarkRead();
  const handleMarkRead = useLatestCallback(markRead);
  const [newest] = feed.items;

  return (
    <Screen
      title="Notifications"
      actions={
        <IconButton
          icon="sliders"
          label="Push and e-mail settings"
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      }
    >
      <QueryList
        query={feed}
        items={feed.items}
        keyExtractor={({ id }) => id}
        getSectionTitle={({ createdAt }) => formatDayHeading(dateIn(timeZone, createdAt), today)}
        empty={EMPTY_STATES[filter]}
        header={
          <>
            <Stack row wrap justify="space-between" gap="sm">
              <Stack row gap="sm">
                <Chip label="All" selected={filter === 'all'} onPress={() => setFilter('all')} />
                <Chip
                  label="Unread"
                  selected={filter === 'unread'}
                  onPress={() => setFilter('unread')}
                />
              </Stack>
              {newest && unreadCount > 0 && (
                <Button variant="link" label="Mark all read" onPress={() => markAllRead(newest)} />
              )}
            </Stack>
            <PermissionNotice />
          </>
        }
        renderItem={(notification) => (
          <NotificationRow
            notification={notification}
            portalName={portals?.find(({ id }) => id === notification.portalId)?.name}
            onOpen={openNotification}
            onMarkRead={handleMarkRead}
          />
        )}
      />
    </Screen>
  );
}
