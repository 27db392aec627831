import type { ReactNode } from 'react';
import { makeStyles } from '../../theme';
import { Button, Stack, Text } from '../../ui';
import { formatFileSummary, type Attachment } from '../file-metadata';
import { useShareFile } from '../storage/useShareFile';
import { FileIcon } from './FileIcon';

/** Replaces the preview of a file that the app cannot render. */
export function FileDetails({ file, message }: { file: Attachment; message?: string }): ReactNode {
  const styles = useStyles();
  const { shareFile, isSharing } = useShareFile();

  return (
    <Stack align="center" style={styles.container}>
      <FileIcon mimeType={file.mimeType} size={56} />
      <Stack gap="xs" style={styles.text}>
        <Text variant="subheading" align="center" numberOfLines={3}>
          {file.fileName}
        </Text>
        <Text variant="mono" color="muted" align="center">
          {formatFileSummary(file)}
        </Text>
        {message ? (
          <Text variant="detail" color="muted" align="center">
            {message}
          </Text>
        ) : null}
      </Stack>
      <Button
        compact
        variant="secondary"
        icon="share"
        label="Open in…"
        busy={isSharing}
        onPress={() => shareFile(file)}
      />
    </Stack>
  );
}

const useStyles = makeStyles(({ space }) => ({
  container: { padding: space.xl },
  text: { alignSelf: 'stretch' },
}));
