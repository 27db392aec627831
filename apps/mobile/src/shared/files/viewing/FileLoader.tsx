import { useState, type ReactNode } from 'react';
import { makeStyles } from '../../theme';
import { ProgressBar, QueryFallback, Spinner, Stack, Text } from '../../ui';
import { formatFileSize, getFileKind, type Attachment } from '../file-metadata';
import { useFileUri } from '../storage/useFileUri';
import { FileDetails } from './FileDetails';

interface LoadedFile {
  uri: string;
  /** Call when the content cannot be decoded. */
  onError(): void;
}

interface FileLoaderProps {
  file: Attachment;
  renderPdf(loaded: LoadedFile): ReactNode;
  renderImage(loaded: LoadedFile): ReactNode;
}

/** Renders a PDF or image once it is on the device, and the metadata of any other file. */
export function FileLoader(props: FileLoaderProps): ReactNode {
  const { file } = props;
  if (getFileKind(file.mimeType) === 'other') return <FileDetails file={file} />;
  return <RenderableFileLoader {...props} />;
}

function RenderableFileLoader({ file, renderPdf, renderImage }: FileLoaderProps): ReactNode {
  const styles = useStyles();
  const [progress, setProgress] = useState<number>();
  const [undecodableUri, setUndecodableUri] = useState<string>();
  const { uri, error, retry } = useFileUri(file, setProgress);

  if (error) {
    return <QueryFallback query={{ data: undefined, error, isFetching: false, refetch: retry }} />;
  }
  if (uri && uri === undecodableUri) {
    return <FileDetails file={file} message="This can't be shown here. Another app may open it." />;
  }
  if (uri) {
    const render = getFileKind(file.mimeType) === 'pdf' ? renderPdf : renderImage;
    return render({ uri, onError: () => setUndecodableUri(uri) });
  }
  if (progress === undefined) return <Spinner />;
  return (
    <Stack style={styles.progress}>
      <ProgressBar label="Downloading" value={progress} />
      <Text variant="mono" color="muted" align="center">
        {formatFileSize(progress * file.sizeBytes)} of {formatFileSize(file.sizeBytes)}
      </Text>
    </Stack>
  );
}

const useStyles = makeStyles(() => ({ progress: { width: 200, alignSelf: 'center' } }));
