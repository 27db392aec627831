import type { ImageViewProps } from '@toeboard/mobile';
import { useState, type CSSProperties, type ReactElement } from 'react';
import { useZoomAnchor } from './useZoomAnchor';

const DOUBLE_CLICK_ZOOM = 2.5;
const SCROLLER_STYLE: CSSProperties = { position: 'absolute', inset: 0, overflow: 'auto' };

export function ImageView({ uri, label, zoom, onZoom, onError }: ImageViewProps): ReactElement {
  const [scroller, setScroller] = useState<HTMLElement | null>(null);
  const size = `${zoom * 100}%`;
  useZoomAnchor(scroller, zoom, 0.5);

  return (
    <div ref={setScroller} role="group" aria-label="Image" tabIndex={0} style={SCROLLER_STYLE}>
      <img
        src={uri}
        alt={label}
        draggable={false}
        style={{ display: 'block', width: size, height: size, objectFit: 'contain' }}
        onDoubleClick={() => onZoom(zoom > 1 ? 1 : DOUBLE_CLICK_ZOOM)}
        onError={onError}
      />
    </div>
  );
}
