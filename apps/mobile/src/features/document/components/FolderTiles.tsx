import type { DocumentFolder } from '@toeboard/contracts';
import { counted } from '@toeboard/shared';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { makeStyles } from '../../../shared/theme';
import { Card, Icon, Section, Stack, Text } from '../../../shared/ui';

/** More tiles would push the files below the fold. */
const MAX_TILES = 4;
const MIN_TILE_WIDTH = 136;

interface FolderTilesProps {
  folders: readonly DocumentFolder[];
  onSelect(name: string): void;
  onShowAll(): void;
}

/** The largest folders of a portal. */
export function FolderTiles({ folders, onSelect, onShowAll }: FolderTilesProps): ReactNode {
  const styles = useStyles();
  const flexBasis = MIN_TILE_WIDTH * useWindowDimensions().fontScale;
  if (folders.length === 0) return null;
  const largestFolders = [...folders]
    .sort((a, b) => b.documentCount - a.documentCount)
    .slice(0, MAX_TILES);

  return (
    <Section
      title="Folders"
      action={folders.length > MAX_TILES && { label: `All ${folders.length}`, onPress: onShowAll }}
    >
      <Stack row wrap gap="sm" align="stretch">
        {largestFolders.map(({ name, documentCount }) => (
          <Card key={name} style={[styles.tile, { flexBasis }]} onPress={() => onSelect(name)}>
            <Icon name="folder" color="accent" />
            <View style={styles.text}>
              <Text variant="label" numberOfLines={2}>
                {name}
              </Text>
              <Text variant="caption" color="muted">
                {counted(documentCount, 'file')}
              </Text>
            </View>
          </Card>
        ))}
      </Stack>
    </Section>
  );
}

const useStyles = makeStyles(({ space }) => ({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.md,
  },
  text: { flex: 1 },
}));
