import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, useHasLargeText, useTheme, type Tone } from '../../theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const ICONS: Partial<Record<Tone, IconName>> = {
  success: 'check-circle',
  warning: 'alert-triangle',
  danger: 'alert-circle',
};

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress(): void };
}

export function Notice({ message, title, tone = 'info', icon, action }: NoticeProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  return (
    <View style={[styles.box, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon name={icon ?? ICONS[tone] ?? 'info'} size={18} color={tone} />
      <View
        accessible
        role={tone === 'danger' ? 'alert' : undefined}
        aria-live="polite"
        style={styles.text}
      >
        {title ? (
          <Text variant="action" color={tone}>
            {title}
          </Text>
        ) : null}
        <Text variant="detail" color={title ? 'text' : tone}>
          {message}
        </Text>
      </View>
      {action && (
        <Button variant="plain" {...action} style={hasLargeText && styles.stackedAction} />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ radius, size, space }) => ({
  box: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
    paddingHorizontal: size.cardPadding,
    borderRadius: radius.md,
  },
  text: { flex: 1, gap: 2, paddingVertical: space.md },
  stackedAction: { width: '100%' },
}));
