import { createContext } from 'react';
import type { PushGateway } from '../device';

/** The PushGateway that the entry point handed in, or null when the app is to use its own. */
export const PushGatewayContext = createContext<PushGateway | null>(null);
