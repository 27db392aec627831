import type { Portal } from '@toeboard/contracts';
import { counted, joinDetails, MODULE_LABELS, PORTAL_TYPE_LABELS } from '@toeboard/shared';
import { use, type ReactNode } from 'react';
import { usePortal, useRead } from '../../../shared/api';
import { FeaturesContext, type ScreenProps } from '../../../shared/feature';
import { useIsSmallPhone } from '../../../shared/theme';
import {
  CrashBoundary,
  Deferred,
  IconButton,
  Notice,
  QueryScreen,
  Screen,
  Stack,
  UnderlineTabs,
} from '../../../shared/ui';
import { PortalMenu } from '../components/PortalMenu';
import { useArchiveActions } from '../hooks/useArchiveActions';
import { defineMemberCount } from '../services/portal-reads';

function PortalHome({
  portal,
  route,
  navigation,
}: ScreenProps<'PortalHome'> & { portal: Portal }): ReactNode {
  const features = use(FeaturesContext);
  const memberCount = useRead(defineMemberCount(portal.id)).data?.memberCount;
  const isSmallPhone = useIsSmallPhone();
  const { restorePortal } = useArchiveActions(portal);
  const typeLabel = PORTAL_TYPE_LABELS[portal.typeLabel];
  // The `tab` parameter can name a module that has since been disabled.
  const tab = portal.modules.find((module) => module === route.params.tab) ?? portal.modules[0];
  const TabContent = tab && features.map(({ portalTabs }) => portalTabs?.[tab]).find(Boolean);

  return (
    <Screen
      title={portal.name}
      subtitle={joinDetails([
        typeLabel,
        !isSmallPhone && memberCount && counted(memberCount, 'member'),
      ])}
      actions={
        <>
          <IconButton
            icon="users"
            label="Members"
            onPress={() => navigation.navigate('PortalMembers', { portalId: portal.id })}
          />
          <PortalMenu portal={portal} />
        </>
      }
    >
      <Stack fill>
        <Stack gutter gap="xs">
          {portal.archived && (
            <Notice
              tone="warning"
              icon="archive"
              message="Archived and read-only"
              action={{ label: 'Restore', onPress: restorePortal }}
            />
          )}
          <UnderlineTabs
            label="Portal modules"
            options={portal.modules.map((value) => ({ value, label: MODULE_LABELS[value] }))}
            value={tab}
            onChange={(module) => navigation.setParams({ tab: module })}
          />
        </Stack>
        <Stack key={`${portal.id}/${tab}`} fill gap="none">
          <CrashBoundary>
            <Deferred>{TabContent && <TabContent portal={portal} />}</Deferred>
          </CrashBoundary>
        </Stack>
      </Stack>
    </Screen>
  );
}

export function PortalHomeScreen(props: ScreenProps<'PortalHome'>): ReactNode {
  const query = usePortal(props.route.params.portalId);
  return (
    <QueryScreen query={query} title="Portal">
      {(portal) => <PortalHome {...props} portal={portal} />}
    </QueryScreen>
  );
}
