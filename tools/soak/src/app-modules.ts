// The parts of the app that run in plain Node. Its public entry would load React Native.
export { defineMessageLog } from '../../../apps/mobile/src/features/chat/services/chat-reads';
export {
  deleteMessageWrite,
  sendMessageWrite,
} from '../../../apps/mobile/src/features/chat/services/chat-writes';
export {
  mergeEvent,
  truncateLog,
} from '../../../apps/mobile/src/features/chat/services/message-log';
export { addCommentWrite } from '../../../apps/mobile/src/features/comment/services/comment-api';
export { uploadVersionWrite } from '../../../apps/mobile/src/features/document/services/document-writes';
export {
  createTaskWrite,
  updateTaskWrite,
} from '../../../apps/mobile/src/features/task/services/task-writes';
export { createQueryClient } from '../../../apps/mobile/src/shared/api/read-cache';
export { defineRead, type Read } from '../../../apps/mobile/src/shared/api/reads';
export type { Device, DeviceFiles, PickedFile } from '../../../apps/mobile/src/shared/device';
export { fetchTransport } from '../../../apps/mobile/src/shared/device/common/fetch-transport';
export { createLocalLocks } from '../../../apps/mobile/src/shared/device/common/local-locks';
export { socketTransport } from '../../../apps/mobile/src/shared/device/common/socket-transport';
export { isUnsent, type QueueEntry } from '../../../apps/mobile/src/shared/offline/queue/entry';
export { startRuntime, type Scope } from '../../../apps/mobile/src/shared/providers/runtime';
