import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { MIN_ZOOM, useDevice } from '../../device';
import { makeStyles } from '../../theme';
import { IconButton, Sheet, type SheetControl } from '../../ui';
import { formatFileSummary, getFileKind, type Attachment } from '../file-metadata';
import { useShareFile } from '../storage/useShareFile';
import { FileLoader } from './FileLoader';
import { PdfPages } from './PdfPages';
import { ZoomControls } from './ZoomControls';

interface FileViewerProps {
  sheet: SheetControl;
  file: Attachment;
  title: string;
}

export function FileViewer({ sheet, file, title }: FileViewerProps): ReactNode {
  const styles = useStyles();
  const { ImageView } = useDevice().views;
  const { shareFile, isSharing } = useShareFile();
  const [zoom, setZoom] = useState(MIN_ZOOM);
  const zoomProps = { zoom, onZoom: setZoom };

  return (
    <Sheet
      {...sheet}
      fullScreen
      title={title}
      subtitle={formatFileSummary(file)}
      actions={
        getFileKind(file.mimeType) !== 'other' && (
          <IconButton
            icon="share"
            label="Open in…"
            disabled={isSharing}
            onPress={() => shareFile(file)}
          />
        )
      }
    >
      <View style={styles.content}>
        <FileLoader
          file={file}
          renderPdf={(loaded) => (
            <>
              <PdfPages {...loaded} zoom={zoom} />
              <ZoomControls {...zoomProps} />
            </>
          )}
          renderImage={(loaded) => (
            <>
              <ImageView {...loaded} {...zoomProps} label={title} />
              <ZoomControls {...zoomProps} />
            </>
          )}
        />
      </View>
    </Sheet>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  content: {
    flex: 1,
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.raised,
  },
}));
