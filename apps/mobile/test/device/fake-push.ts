import type { Notification } from '@toeboard/contracts';
import type { PushGateway } from '../../src/shared/device';
import { Emitter } from '../emitter';

/** A PushGateway driven by the test: `emitReceive` delivers a notification, `emitOpen` taps it. */
export function createFakePush() {
  const received = new Emitter<Notification>();
  const opened = new Emitter<Notification>();
  const registeredTokens: string[] = [];
  const gateway: PushGateway = {
    register: async (token) => void registeredTokens.push(token),
    onReceive: received.subscribe,
    onOpen: opened.subscribe,
  };
  return { ...gateway, registeredTokens, emitReceive: received.emit, emitOpen: opened.emit };
}
