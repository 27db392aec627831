export { useOnAccessCheck, useOnConnect, useSocket, useSocketEvent } from './useRealtime';
