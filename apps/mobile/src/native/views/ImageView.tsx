import { Image } from 'expo-image';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { fitContainer, ResumableZoom, type ResumableZoomRefType } from 'react-native-zoom-toolkit';
import { MAX_ZOOM, type ImageViewProps } from '../../shared/device';

export function ImageView({ uri, label, zoom, onZoom, onError }: ImageViewProps): ReactNode {
  const zoomRef = useRef<ResumableZoomRefType>(null);
  const [containerSize, setContainerSize] = useState({ width: 1, height: 1 });
  const [aspectRatio, setAspectRatio] = useState(1);

  useEffect(() => {
    if (zoomRef.current?.getState().scale !== zoom) zoomRef.current?.zoom(zoom);
  }, [zoom]);

  return (
    // On Android a modal is a separate window, outside the app's gesture root.
    <GestureHandlerRootView
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => setContainerSize(nativeEvent.layout)}
    >
      <ResumableZoom
        ref={zoomRef}
        extendGestures
        maxScale={MAX_ZOOM}
        onGestureEnd={() => onZoom(zoomRef.current?.getState().scale ?? zoom)}
      >
        <Image
          source={{ uri }}
          accessible
          accessibilityLabel={label}
          contentFit="contain"
          cachePolicy="none"
          // Downscaling to the layout size would blur small print under zoom.
          allowDownscaling={false}
          onLoad={({ source }) => setAspectRatio(source.width / source.height)}
          onError={onError}
          style={fitContainer(aspectRatio, containerSize)}
        />
      </ResumableZoom>
    </GestureHandlerRootView>
  );
}
