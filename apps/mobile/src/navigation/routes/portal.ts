import type { PortalModule } from '@toeboard/contracts';

export type PortalRoutes = {
  PortalHome: { portalId: string; tab?: PortalModule };
  PortalBuilder: { portalId?: string } | undefined;
  PortalMembers: { portalId: string };
  ArchivedPortals: undefined;
};

export const portalPaths: Record<keyof PortalRoutes, string> = {
  PortalHome: 'portals/:portalId',
  PortalBuilder: 'portal-builder',
  PortalMembers: 'portals/:portalId/members',
  ArchivedPortals: 'archived-portals',
};
