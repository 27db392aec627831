import type { ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { makeStyles, useIsWide } from '../../theme';
import { Button } from '../basics/Button';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import { useOverlayStore, type Toast } from './overlay-store';

export function ToastView({
  toast,
  isOverSheet,
}: {
  toast: Toast;
  isOverSheet: boolean;
}): ReactNode {
  const styles = useStyles();
  const store = useOverlayStore();
  const { top, bottom } = useSafeAreaInsets();
  const marginTop = top + useStore(store, (state) => state.topOverlayHeight);
  const { message, tone = 'success', action } = toast;
  const isWide = useIsWide();
  // At the bottom it would cover a sheet or a wide list's rows, or be covered by the keyboard.
  const position = isOverSheet || isWide || Keyboard.isVisible() ? styles.top : styles.bottom;

  return (
    <View style={[styles.container, position, { marginTop, marginBottom: bottom }]}>
      <View style={styles.toast}>
        <View role={tone === 'danger' ? 'alert' : 'status'} style={styles.content}>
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
  top: { top: space.sm },
  // Above the tab bar and the add button.
  bottom: { bottom: 140 },
  container: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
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
    borderColor: colors.outline,
    backgroundColor: colors.raised,
    boxShadow: shadow.floating,
    pointerEvents: 'box-none',
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    pointerEvents: 'none',
  },
  message: { flex: 1, paddingVertical: size.cardPadding },
}));
