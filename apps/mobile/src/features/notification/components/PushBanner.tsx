import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { makeStyles } from '../../../shared/theme';
import { Avatar, IconButton, Tappable, Text, TopOverlay } from '../../../shared/ui';
import { useOpenNotification } from '../hooks/useOpenNotification';
import { getNotificationAppearance } from '../services/notification-kinds';
import type { Push } from '../services/push-presenter';

const DISPLAY_DURATION_MS = 6000;

interface PushBannerProps {
  push: Push;
  onDismiss(): void;
}

/** Shows a push over the app when the system tray is not permitted. */
export function PushBanner({ push, onDismiss }: PushBannerProps): ReactNode {
  const { title, notification } = push;
  const { icon, tone } = getNotificationAppearance(notification);
  const styles = useStyles();
  const openNotification = useOpenNotification();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${push.title}. ${push.notification.text}`);
    const timer = setTimeout(onDismiss, DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [push, onDismiss]);

  function handlePress(): void {
    onDismiss();
    openNotification(notification);
  }

  return (
    <TopOverlay>
      <View role="alert" style={styles.banner}>
        <Tappable style={styles.body} onPress={handlePress}>
          <Avatar icon={icon} tone={tone} />
          <View style={styles.content}>
            <Text variant="strong">{title}</Text>
            <Text variant="detail" numberOfLines={3}>
              {notification.text}
            </Text>
          </View>
        </Tappable>
        <IconButton variant="plain" color="muted" icon="x" label="Dismiss" onPress={onDismiss} />
      </View>
    </TopOverlay>
  );
}

const useStyles = makeStyles(({ colors, radius, shadow, size, space }) => ({
  banner: {
    width: '100%',
    maxWidth: size.dialog,
    flexDirection: 'row',
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.raised,
    boxShadow: shadow.floating,
  },
  body: { flex: 1, flexDirection: 'row', gap: space.md, padding: space.md, paddingRight: 0 },
  content: { flex: 1, gap: 2 },
}));
