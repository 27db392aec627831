import type { ScannerProps } from '@toeboard/mobile';
import { useEffect, useEffectEvent, useState, type CSSProperties, type ReactElement } from 'react';
import { View } from 'react-native';

const FILL: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};

export function Scanner({ style, onCode, onDenied }: ScannerProps): ReactElement {
  const [video, setVideo] = useState<HTMLVideoElement | null>(null);
  const reportCode = useEffectEvent(onCode);
  const reportDenied = useEffectEvent(onDenied);

  useEffect(() => {
    if (!video) return;
    const stopped = new AbortController();
    import('./scan-codes')
      .then(({ scanCodes }) => scanCodes(video, (code) => reportCode(code), stopped.signal))
      .catch(() => stopped.signal.aborted || reportDenied());
    return () => stopped.abort();
  }, [video]);

  return (
    <View style={style}>
      <video ref={setVideo} aria-label="Camera view" autoPlay muted playsInline style={FILL} />
    </View>
  );
}
