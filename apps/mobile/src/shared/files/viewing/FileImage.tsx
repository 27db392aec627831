import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles } from '../../theme';
import { Icon } from '../../ui';
import { getSourceId, type FileSource } from '../file-metadata';
import { useFileUri } from '../storage/useFileUri';

interface FileImageProps {
  source: FileSource;
  /** The accessible name. Without it the image is decorative. */
  label?: string;
  /** Replaces the default icon. */
  placeholder?: ReactNode;
  /** Must set the size. The image is cropped to fill it. */
  style: StyleProp<ViewStyle>;
}

/** A picked, queued or stored image. Shows a placeholder while it loads or if it is unavailable. */
export function FileImage({ source, label, placeholder, style }: FileImageProps): ReactNode {
  const styles = useStyles();
  const { uri, error } = useFileUri(source);
  const [undecodableUri, setUndecodableUri] = useState<string>();

  return (
    <View style={[styles.frame, style]}>
      {uri && uri !== undecodableUri ? (
        <Image
          source={{ uri }}
          recyclingKey={getSourceId(source)}
          accessible={Boolean(label)}
          accessibilityLabel={label ?? ''}
          // The disk cache of expo-image would keep a copy after sign-out.
          cachePolicy="memory"
          onError={() => setUndecodableUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        (placeholder ?? <Icon name={error ? 'cloud-off' : 'image'} color="muted" />)
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.raised,
  },
}));
