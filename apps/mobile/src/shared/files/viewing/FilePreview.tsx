import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_ZOOM } from '../../device';
import { makeStyles } from '../../theme';
import { Icon, Tappable } from '../../ui';
import { getSourceId, type Attachment } from '../file-metadata';
import { FileLoader } from './FileLoader';
import { PdfPages } from './PdfPages';
import { useOpenFile } from './useOpenFile';

interface FilePreviewProps {
  file: Attachment;
  /** The viewer's title. Defaults to the file name. */
  title?: string;
  height?: number;
  /** `cover` crops an image to fill the frame, which suits a photo but not a scanned document. */
  imageFit?: 'contain' | 'cover';
}

/** An inline preview that opens the viewer. It does not scroll, so the screen around it can. */
export function FilePreview(props: FilePreviewProps): ReactNode {
  const { file, title = file.fileName, height = 320, imageFit = 'contain' } = props;
  const styles = useStyles();
  const openFile = useOpenFile();

  const openButton = (
    <Tappable
      aria-label="Open full screen"
      onPress={() => void openFile(file, title)}
      style={StyleSheet.absoluteFill}
    >
      <View style={styles.openIcon}>
        <Icon name="maximize-2" size={14} color="paper" />
      </View>
    </Tappable>
  );

  return (
    <View style={[styles.frame, { minHeight: height }]}>
      <FileLoader
        key={getSourceId(file)}
        file={file}
        renderPdf={(loaded) => (
          <>
            <View style={[StyleSheet.absoluteFill, styles.inert]}>
              <PdfPages {...loaded} zoom={MIN_ZOOM} />
            </View>
            {openButton}
          </>
        )}
        renderImage={({ uri, onError }) => (
          <>
            <Image
              source={{ uri }}
              accessibilityLabel={title}
              contentFit={imageFit}
              cachePolicy="memory"
              onError={onError}
              style={StyleSheet.absoluteFill}
            />
            {openButton}
          </>
        )}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  frame: {
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.md,
    backgroundColor: colors.raised,
  },
  inert: { pointerEvents: 'none' },
  openIcon: {
    alignSelf: 'flex-end',
    margin: space.md,
    padding: space.sm,
    borderRadius: radius.full,
    backgroundColor: colors.ink,
  },
}));
