export { useOnAccessCheck, useOnConnect, useSocketEvent } from './use-live';
