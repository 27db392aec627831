import type { ReactNode } from 'react';
import { MAX_ZOOM, MIN_ZOOM } from '../../device';
import { makeStyles } from '../../theme';
import { IconButton, Stack } from '../../ui';

const ZOOM_FACTOR = 1.5;

interface ZoomControlsProps {
  zoom: number;
  onZoom(zoom: number): void;
}

/** The alternative to pinching, for a mouse, a screen reader or gloves. */
export function ZoomControls({ zoom, onZoom }: ZoomControlsProps): ReactNode {
  const styles = useStyles();
  return (
    <Stack row gap="xs" style={styles.container}>
      <IconButton
        icon="zoom-out"
        label="Zoom out"
        disabled={zoom <= MIN_ZOOM}
        onPress={() => onZoom(Math.max(MIN_ZOOM, zoom / ZOOM_FACTOR))}
      />
      <IconButton
        icon="zoom-in"
        label="Zoom in"
        disabled={zoom >= MAX_ZOOM}
        onPress={() => onZoom(Math.min(MAX_ZOOM, zoom * ZOOM_FACTOR))}
      />
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  container: {
    position: 'absolute',
    left: space.md,
    bottom: space.md,
    padding: space.xs,
    borderRadius: radius.full,
    backgroundColor: colors.page,
  },
}));
