import { NavigationRouteContext } from '@react-navigation/native';
import { counted } from '@toeboard/shared';
import { use, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useIsRetrying } from '../../../shared/offline';
import { useSession } from '../../../shared/session';
import { useUnsentChanges } from '../../../shared/sync';
import { makeStyles, useIsWide, useTheme, type Tone } from '../../../shared/theme';
import {
  Icon,
  NEEDS_CONNECTION_MESSAGE,
  Sheet,
  Tappable,
  Text,
  useDialog,
  type IconName,
} from '../../../shared/ui';
import { UnsentList } from './UnsentList';

interface BannerRowProps {
  tone: Tone;
  icon: IconName;
  message: string;
  pendingCount?: number;
  onPress?(): void;
}

function useOpenUnsentWork(): () => void {
  const { status } = useSession();
  const navigation = useAppNavigation();
  const openDialog = useDialog();
  if (status === 'ready') return () => navigation.navigate('UnsentWork');
  // A user removed from their only organization has no navigation stack.
  return () =>
    void openDialog((sheet) => (
      <Sheet {...sheet} tall title="Unsent work">
        <UnsentList />
      </Sheet>
    ));
}

function BannerRow({ tone, icon, message, pendingCount = 0, onPress }: BannerRowProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const style = [styles.row, { backgroundColor: colors[`${tone}Tint`] }];
  const content = (
    <>
      <Icon name={icon} size={16} color={tone} />
      <Text variant="label" color={tone} style={styles.message}>
        {message}
      </Text>
      {pendingCount > 0 && (
        <Text variant="mono" color={tone}>
          {pendingCount}
        </Text>
      )}
    </>
  );
  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Tappable
      aria-label={pendingCount > 0 ? `${message}, ${pendingCount} waiting` : message}
      accessibilityHint="Opens your unsent work"
      onPress={onPress}
      style={style}
    >
      {content}
      <Icon name="chevron-right" size={16} color={tone} />
    </Tappable>
  );
}

export function SyncBanner({ needsConnection }: { needsConnection?: boolean }): ReactNode {
  const styles = useStyles();
  const isWide = useIsWide();
  const { me, isOnline } = useSession();
  const { failed, pending } = useUnsentChanges();
  const isRetrying = useIsRetrying();
  const openUnsentWork = useOpenUnsentWork();
  const isListOpen = use(NavigationRouteContext)?.name === 'UnsentWork';
  const hasDelayRow = !isOnline || isRetrying;
  const hasFailureRow = failed.length > 0 && !isListOpen;
  if (!me || (!hasDelayRow && !hasFailureRow)) return null;
  const offlineMessage = needsConnection ? NEEDS_CONNECTION_MESSAGE : 'Offline – changes will sync';

  return (
    <View aria-live="polite" style={[styles.banner, isWide && styles.wideBanner]}>
      {hasDelayRow && (
        <BannerRow
          tone="warning"
          icon={isOnline ? 'refresh-cw' : 'wifi-off'}
          message={isOnline ? 'Still trying to send your changes' : offlineMessage}
          pendingCount={pending.length}
          onPress={isListOpen ? undefined : openUnsentWork}
        />
      )}
      {hasFailureRow && (
        <BannerRow
          tone="danger"
          icon="alert-circle"
          message={`${counted(failed.length, 'change')} couldn't be sent`}
          onPress={openUnsentWork}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ radius, size, space }) => ({
  banner: { marginBottom: space.md },
  wideBanner: { marginHorizontal: space.lg, borderRadius: radius.md, overflow: 'hidden' },
  row: {
    minHeight: size.tap,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
  message: { flex: 1 },
}));
