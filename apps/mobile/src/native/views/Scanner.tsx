import { CameraView, useCameraPermissions } from 'expo-camera';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { View } from 'react-native';
import type { ScannerProps } from '../../shared/device';

export function Scanner({ style, onCode, onDenied }: ScannerProps): ReactNode {
  const [permission] = useCameraPermissions({ request: true });
  const reportDenied = useEffectEvent(onDenied);
  const isDenied = permission?.granted === false;

  useEffect(() => {
    if (isDenied) reportDenied();
  }, [isDenied]);

  if (!permission?.granted) return <View style={style} />;
  return (
    <CameraView
      aria-label="Camera view"
      facing="back"
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onCode(data)}
      onMountError={() => onDenied()}
      style={style}
    />
  );
}
