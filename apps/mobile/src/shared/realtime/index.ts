export { useOnAccessCheck, useOnConnect, useSocket, useSocketEvent } from './use-realtime';
