// The adapters that the phone and the browser both hand in.
export { fetchTransport } from './fetch-transport';
export { createLocalLocks } from './local-locks';
export { openMmkvStore } from './mmkv-store';
export { recheckNetwork, serverReachability } from './network';
export { getDownscaledSize, JPEG_QUALITY, toJpegFileName } from './photo';
export { socketTransport } from './socket-transport';
export { DateText } from './DateText';
