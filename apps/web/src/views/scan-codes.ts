import jsQR from 'jsqr';

const LOOK_EVERY_MS = 150;
/** Enough for a card at arm's length, and quick to search on an old phone. */
const FRAME_WIDTH = 640;

/** Shows the back camera in `video` and reports each QR code in view, until `stopped`. */
export async function scanCodes(
  video: HTMLVideoElement,
  onCode: (code: string) => void,
  stopped: AbortSignal,
): Promise<void> {
  const camera = await navigator.mediaDevices.getUserMedia({
    video: { facingMode: 'environment' },
  });
  const release = (): void => camera.getTracks().forEach((track) => track.stop());
  if (stopped.aborted) return release();
  video.srcObject = camera;

  const frame = new OffscreenCanvas(FRAME_WIDTH, FRAME_WIDTH);
  const context = frame.getContext('2d', { willReadFrequently: true });
  const timer = setInterval(() => {
    if (!context || video.videoWidth === 0) return;
    frame.height = Math.round((FRAME_WIDTH * video.videoHeight) / video.videoWidth);
    context.drawImage(video, 0, 0, frame.width, frame.height);
    const { data, width, height } = context.getImageData(0, 0, frame.width, frame.height);
    const code = jsQR(data, width, height, { inversionAttempts: 'dontInvert' });
    if (code?.data) onCode(code.data);
  }, LOOK_EVERY_MS);

  stopped.addEventListener('abort', () => {
    clearInterval(timer);
    release();
  });
}
