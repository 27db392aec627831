import type { ReactNode } from 'react';
import { useRead, useWrite } from '../../../shared/api';
import { useSession } from '../../../shared/session';
import { Notice, useToast } from '../../../shared/ui';
import { acceptInvites, waitingInviteList } from '../services/organization-api';

const POLL_INTERVAL_MS = 10_000;

/** Offers the invites that arrived after sign-in. Renders nothing when there are none. */
export function WaitingInviteNotice(): ReactNode {
  const { status, switchOrganization } = useSession();
  const toast = useToast();
  // A user with no organization has no socket and no screen to refresh, so the list is polled.
  const pollMs = status === 'needsOrganization' && POLL_INTERVAL_MS;
  const invites = useRead(waitingInviteList, { pollMs }).data ?? [];
  const acceptance = useWrite(acceptInvites, ['organization', 'invite']);
  const [firstInvite] = invites;
  if (!firstInvite) return null;

  const joinOrganizations = (): void => {
    acceptance.mutateAsync().then(() => switchOrganization(firstInvite.orgId), toast.error);
  };
  return (
    <Notice
      icon="mail"
      title="You have been invited"
      message={invites.map(({ organizationName }) => organizationName).join(', ')}
      action={{ label: 'Join', onPress: joinOrganizations }}
    />
  );
}
