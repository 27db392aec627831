export { useOnAccessCheck, useOnConnect, useSocketEvent } from './use-realtime';
