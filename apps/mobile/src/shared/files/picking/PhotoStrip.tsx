import { counted } from '@toeboard/shared';
import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import type { PickedFile } from '../../device';
import { makeStyles } from '../../theme';
import { Icon, Stack, Tappable, Text, useToast } from '../../ui';
import { getSourceId, type Attachment } from '../file-metadata';
import { FileImage } from '../viewing/FileImage';
import { useOpenFile } from '../viewing/useOpenFile';
import { usePickFiles } from './usePickFiles';

const TILE_SIZE = 88;

interface PhotoStripProps<Photo extends Attachment> {
  photos: readonly Photo[];
  maxCount?: number;
  /** Enables the "Add photo" tile. A rejection is shown as a toast. */
  onAdd?(photos: PickedFile[]): unknown;
  /** Enables the remove button on each photo. */
  onRemove?(photo: Photo): void;
  /** Restricts the remove button to some photos. */
  canRemove?(photo: Photo): boolean;
}

/** Thumbnails that open in the viewer. Read-only without `onAdd` and `onRemove`. */
export function PhotoStrip<Photo extends Attachment>({
  photos,
  maxCount = Infinity,
  onAdd,
  onRemove,
  canRemove = () => true,
}: PhotoStripProps<Photo>): ReactNode {
  const styles = useStyles();
  const pickFiles = usePickFiles();
  const openFile = useOpenFile();
  const toast = useToast();
  const remainingCount = maxCount - photos.length;

  // The parent can re-render while the picker is open, and a stale `onAdd` would revert its state.
  const latestOnAdd = useRef(onAdd);
  useLayoutEffect(() => {
    latestOnAdd.current = onAdd;
  });

  async function addPhotos(): Promise<void> {
    const picked = await pickFiles({ photosOnly: true, multiple: remainingCount > 1 });
    if (picked.length > remainingCount) {
      toast.show(`The limit is ${counted(maxCount, 'photo')}, so some were left out.`);
    }
    if (picked.length > 0) await latestOnAdd.current?.(picked.slice(0, remainingCount));
  }

  if (photos.length === 0 && !onAdd) return null;
  return (
    <Stack row wrap gap="sm">
      {photos.map((photo, index) => (
        <View key={getSourceId(photo)}>
          <Tappable aria-label={`Open photo ${index + 1}`} onPress={() => void openFile(photo)}>
            <FileImage source={photo} style={styles.thumbnail} />
          </Tappable>
          {onRemove && canRemove(photo) && (
            <Tappable
              aria-label={`Remove photo ${index + 1}`}
              onPress={() => onRemove(photo)}
              style={styles.removeButton}
            >
              <View style={styles.removeIcon}>
                <Icon name="x" size={14} color="paper" />
              </View>
            </Tappable>
          )}
        </View>
      ))}
      {onAdd && remainingCount > 0 && (
        <Tappable
          aria-label="Add photo"
          onPress={() => void addPhotos().catch(toast.error)}
          style={styles.addButton}
        >
          <Icon name="camera" />
          <Text variant="small">Add photo</Text>
        </Tappable>
      )}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  thumbnail: { width: TILE_SIZE, height: TILE_SIZE, borderRadius: radius.md },
  addButton: {
    minWidth: TILE_SIZE,
    minHeight: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.sm,
    borderRadius: radius.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: size.tap,
    height: size.tap,
    alignItems: 'flex-end',
    padding: space.xs,
  },
  removeIcon: { padding: space.xs, borderRadius: radius.full, backgroundColor: colors.ink },
}));
