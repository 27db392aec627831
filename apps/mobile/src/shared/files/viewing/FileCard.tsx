import type { ReactNode } from 'react';
import { makeStyles } from '../../theme';
import { IconButton, Row, RowGroup } from '../../ui';
import { formatFileSummary, getFileKind, type Attachment } from '../file-metadata';
import { FileIcon } from './FileIcon';
import { FileImage } from './FileImage';
import { useOpenFile } from './useOpenFile';

interface FileCardProps {
  file: Attachment;
  /** Enables the remove button. */
  onRemove?(): void;
}

/** A file's name and size. Pressing it opens the viewer. */
export function FileCard({ file, onRemove }: FileCardProps): ReactNode {
  const styles = useStyles();
  const openFile = useOpenFile();
  const { fileName, mimeType } = file;

  return (
    <RowGroup>
      <Row
        title={fileName}
        subtitle={formatFileSummary(file)}
        leading={
          getFileKind(mimeType) === 'image' ? (
            <FileImage source={file} style={styles.thumbnail} />
          ) : (
            <FileIcon mimeType={mimeType} />
          )
        }
        chevron={!onRemove}
        endControl={
          onRemove && (
            <IconButton variant="plain" icon="x" label={`Remove ${fileName}`} onPress={onRemove} />
          )
        }
        onPress={() => void openFile(file)}
      />
    </RowGroup>
  );
}

const useStyles = makeStyles(({ radius }) => ({
  thumbnail: { width: 40, height: 40, borderRadius: radius.md },
}));
