import type { Feature } from '../../shared/feature';
import { ArchivedPortalsRow } from './components/ArchivedPortalsRow';
import { ArchivedPortalsScreen } from './screens/ArchivedPortalsScreen';
import { MembersScreen } from './screens/MembersScreen';
import { PortalBuilderScreen } from './screens/PortalBuilderScreen';
import { PortalHomeScreen } from './screens/PortalHomeScreen';
import { PortalListScreen } from './screens/PortalListScreen';
import { defineMemberList } from './services/portal-reads';

export const portalFeature: Feature = {
  screens: {
    PortalHome: { component: PortalHomeScreen, withTabBar: true },
    PortalBuilder: { component: PortalBuilderScreen, isAdminOnly: true },
    PortalMembers: { component: MembersScreen, withTabBar: true },
    ArchivedPortals: { component: ArchivedPortalsScreen, withTabBar: true, isAdminOnly: true },
  },
  tabs: { Portals: { component: PortalListScreen } },
  slots: { adminRows: ArchivedPortalsRow },
  async prefetch({ portals, prefetchRead }) {
    // Sequential, so that the open screen's requests do not queue behind one request per portal.
    for (const { id } of portals) await prefetchRead(defineMemberList(id));
  },
};
