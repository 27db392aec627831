import type { Notification } from '@toeboard/contracts';
import { formatInstant } from '@toeboard/shared';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useOrganization } from '../../../shared/session';
import { makeStyles } from '../../../shared/theme';
import { Avatar, Divider, Tappable, Text } from '../../../shared/ui';
import { getNotificationAppearance } from '../services/notification-kinds';

interface NotificationRowProps {
  notification: Notification;
  portalName: string | undefined;
  onOpen(notification: Notification): void;
  onMarkRead(notification: Notification): void;
}

export const NotificationRow = memo(function NotificationRow({
  notification,
  portalName,
  onOpen,
  onMarkRead,
}: NotificationRowProps): ReactNode {
  const { text, createdAt, readAt } = notification;
  const { icon, tone } = getNotificationAppearance(notification);
  const styles = useStyles();
  const time = formatInstant(useOrganization().timeZone, createdAt, 'HH:mm');

  return (
    <View>
      <Divider />
      <View>
        <Tappable style={styles.body} onPress={() => onOpen(notification)}>
          <Avatar icon={icon} tone={readAt ? 'neutral' : tone} size={36} />
          <View style={styles.content}>
            <Text variant="label" numberOfLines={4} color={readAt ? 'muted' : 'text'}>
              {text}
            </Text>
            <Text variant="caption" color="muted">
              {portalName ? `${portalName} · ${time}` : time}
            </Text>
          </View>
        </Tappable>
        {!readAt && (
          <Tappable
            aria-label="Mark as read"
            style={styles.markRead}
            onPress={() => onMarkRead(notification)}
          >
            <View style={styles.unreadDot} />
          </Tappable>
        )}
      </View>
    </View>
  );
});

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  // The right padding is constant, so that the text does not reflow when the item is read.
  body: { flexDirection: 'row', gap: space.md, padding: size.cardPadding, paddingRight: size.tap },
  content: { flex: 1, gap: 2 },
  markRead: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: size.tap,
    height: size.input,
    alignItems: 'center',
    justifyContent: 'center',
  },
  unreadDot: { width: 10, height: 10, borderRadius: radius.full, backgroundColor: colors.accent },
}));
