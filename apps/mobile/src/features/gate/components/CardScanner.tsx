import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDevice, type ScannerProps } from '../../../shared/device';
import { makeStyles } from '../../../shared/theme';
import { Text } from '../../../shared/ui';

export function CardScanner(props: Omit<ScannerProps, 'style'>): ReactNode {
  const { Scanner } = useDevice().views;
  const styles = useStyles();
  // A screen stays mounted under the next one, where it must not keep scanning.
  const isFocused = useIsFocused();
  return (
    <View style={styles.viewport}>
      {isFocused && <Scanner {...props} style={StyleSheet.absoluteFill} />}
      <View style={styles.target} />
      <View style={styles.hint}>
        <Text variant="label" align="center">
          {"Point the camera at the worker's card"}
        </Text>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  viewport: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xl,
    padding: space.lg,
    marginHorizontal: space.lg,
    marginBottom: space.md,
    overflow: 'hidden',
    borderRadius: radius.xl,
    backgroundColor: colors.raised,
  },
  target: {
    width: 220,
    height: 220,
    flexShrink: 1,
    borderWidth: 4,
    borderRadius: radius.xl,
    borderColor: colors.accentFill,
  },
  hint: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.xl,
    backgroundColor: colors.card,
  },
}));
