import type { DocumentVersion } from '@toeboard/contracts';
import type { ReactNode } from 'react';
import { FileIcon, FileImage } from '../../../shared/files';
import { makeStyles } from '../../../shared/theme';

export const THUMBNAIL_SIZE = 48;

export function DocumentThumbnail({ version }: { version: DocumentVersion }): ReactNode {
  const styles = useStyles();
  const icon = <FileIcon mimeType={version.mimeType} size={THUMBNAIL_SIZE} />;
  if (!version.thumbnailKey) return icon;
  return (
    <FileImage source={{ fileKey: version.thumbnailKey }} placeholder={icon} style={styles.image} />
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  image: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
}));
