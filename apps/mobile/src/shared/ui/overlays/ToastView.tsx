import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '../../theme';
import { Button } from '../basics/Button';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import { useOverlayStore, type Toast } from './overlay-store';

const READING_MS = 3500;
const DECIDING_MS = 8000;

export function ToastView({ toast }: { toast: Toast }): ReactNode {
  const styles = useStyles();
  const store = useOverlayStore();
  const { bottom } = useSafeAreaInsets();
  const { message, tone = 'success', action } = toast;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const lasts = toast.action || toast.tone === 'danger' ? DECIDING_MS : READING_MS;
    const timer = setTimeout(() => store.setState({ toast: null }), lasts);
    return () => clearTimeout(timer);
  }, [store, toast]);

  return (
    <View style={[styles.place, { marginBottom: bottom }]}>
      <View style={styles.toast}>
        <View role={tone === 'danger' ? 'alert' : 'status'} style={styles.words}>
          <Icon
            name={tone === 'success' ? 'check-circle' : 'alert-circle'}
            size={18}
            color={tone}
          />
          <Text variant="label" style={styles.message}>
            {message}
          </Text>
        </View>
        {action && (
          <Button
            variant="link"
            label={action.label}
            onPress={() => {
              store.setState({ toast: null });
              action.onPress();
            }}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, shadow, size, space }) => ({
  place: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    // Above the tab bar and the add button.
    bottom: 140,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: size.dialog,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.raised,
    boxShadow: shadow.floating,
    pointerEvents: 'box-none',
  },
  words: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    pointerEvents: 'none',
  },
  message: { flex: 1, paddingVertical: size.cardPadding },
}));
