import type { Feature } from '../../shared/feature';
import { ClockMonitor } from './components/ClockMonitor';
import { GateButton, GateMenuRows } from './components/GateLinks';
import { GateCheckScreen } from './screens/GateCheckScreen';
import { GateLogScreen } from './screens/GateLogScreen';
import { canCheckGate, defineRosterRead } from './services/gate-api';

export const gateFeature: Feature = {
  screens: {
    GateCheck: { component: GateCheckScreen },
    GateLog: { component: GateLogScreen, withTabBar: true },
  },
  slots: { background: ClockMonitor, homeActions: GateButton, portalMenu: GateMenuRows },
  async prefetch({ portals, store, prefetchRead }) {
    for (const { id } of portals.filter(canCheckGate))
      await prefetchRead(defineRosterRead(id, store));
  },
};
