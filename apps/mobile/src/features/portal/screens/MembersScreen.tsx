import { portalRoleSchema, type Invite, type Portal, type PortalMember } from '@toeboard/contracts';
import { can, ROLE_LABELS, searchKey } from '@toeboard/shared';
import { useState, type ReactNode } from 'react';
import { usePortal, useRead } from '../../../shared/api';
import type { ScreenProps } from '../../../shared/feature';
import {
  AddButton,
  QueryList,
  QueryScreen,
  Screen,
  SearchBox,
  useDialog,
} from '../../../shared/ui';
import { InviteRow } from '../components/InviteRow';
import { InviteSheet } from '../components/InviteSheet';
import { MemberRow } from '../components/MemberRow';
import { useMembers } from '../hooks/useMembers';
import { defineInviteList } from '../services/portal-reads';

type Entry = PortalMember | Invite;

function isMember(entry: Entry): entry is PortalMember {
  return 'userId' in entry;
}

/** Lists open invites, then members grouped by role, keeping those that match `searchText`. */
function listEntries(members: PortalMember[], invites: Invite[], searchText: string): Entry[] {
  const entries = [
    ...invites.filter(({ state }) => state !== 'accepted'),
    ...portalRoleSchema.options.flatMap((role) => members.filter((member) => member.role === role)),
  ];
  const searchTerm = searchKey(searchText);
  if (!searchTerm) return entries;
  return entries.filter((entry) => {
    const names = isMember(entry) ? [entry.displayName, entry.companyName] : [];
    return searchKey([...names, entry.email].join(' ')).includes(searchTerm);
  });
}

function Members({ portal }: { portal: Portal }): ReactNode {
  const openDialog = useDialog();
  const canManage = can(portal, 'member.manage');
  const members = useMembers(portal.id);
  const invites = useRead(canManage ? defineInviteList(portal.id) : null);
  const [searchText, setSearchText] = useState('');
  const refetch = (): Promise<unknown> =>
    Promise.all([members.refetch(), canManage && invites.refetch()]);

  return (
    <Screen title="Members" subtitle={portal.name}>
      <QueryList
        query={{ ...members, refetch }}
        items={members.data && listEntries(members.data, invites.data ?? [], searchText)}
        keyExtractor={(entry) => (isMember(entry) ? entry.userId : entry.id)}
        getSectionTitle={(entry) => (isMember(entry) ? `${ROLE_LABELS[entry.role]}s` : 'Invited')}
        header={<SearchBox placeholder="Search members" onSearch={setSearchText} />}
        empty={{ icon: 'search', title: 'No matches', message: 'Try fewer letters.' }}
        renderItem={(entry) =>
          isMember(entry) ? (
            <MemberRow portal={portal} member={entry} />
          ) : (
            <InviteRow invite={entry} />
          )
        }
      />
      {canManage && (
        <AddButton
          icon="user-plus"
          label="Invite someone"
          onPress={() => openDialog((sheet) => <InviteSheet {...sheet} portal={portal} />)}
        />
      )}
    </Screen>
  );
}

export function MembersScreen({ route }: ScreenProps<'PortalMembers'>): ReactNode {
  const query = usePortal(route.params.portalId);
  return (
    <QueryScreen query={query} title="Members">
      {(portal) => <Members portal={portal} />}
    </QueryScreen>
  );
}
