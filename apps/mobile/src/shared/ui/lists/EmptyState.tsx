import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, useIsSmallPhone, type Tone } from '../../theme';
import { Avatar } from '../basics/Avatar';
import { Button } from '../basics/Button';
import type { IconName } from '../basics/Icon';
import { Text } from '../basics/Text';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  message?: string;
  tone?: Tone;
  action?: { label: string; icon?: IconName; onPress(): void } | false;
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  tone,
  action,
  children,
}: EmptyStateProps): ReactNode {
  const styles = useStyles();
  const isSmallPhone = useIsSmallPhone();
  return (
    <View style={[styles.box, isSmallPhone && styles.compact]}>
      <Avatar icon={icon} tone={tone} size={56} />
      <View style={styles.words}>
        <Text variant="heading" align="center">
          {title}
        </Text>
        {message ? (
          <Text variant="detail" color="muted" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button compact {...action} />}
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  box: { alignItems: 'center', gap: space.lg, padding: space.lg, paddingVertical: space.xxxl },
  compact: { paddingVertical: space.xl },
  words: { width: '100%', maxWidth: 320, gap: space.sm },
}));
