import { useState, type ReactNode } from 'react';
import { usePagedList } from '../../../shared/api';
import { useMe, useOrganization } from '../../../shared/session';
import { Avatar, Badge, QueryList, Row, Screen, SearchBox, Text } from '../../../shared/ui';
import { useUserMenu } from '../hooks/useUserMenu';
import { defineUserList } from '../services/organization-api';

export function PeopleScreen(): ReactNode {
  const me = useMe();
  const organization = useOrganization();
  const openMenu = useUserMenu();
  const [searchText, setSearchText] = useState('');
  const users = usePagedList(defineUserList(searchText), { keepPrevious: true });

  return (
    <Screen title="People" subtitle={organization.name}>
      <QueryList
        query={users}
        items={users.items}
        keyExtractor={(user) => user.id}
        header={<SearchBox placeholder="Search people" onSearch={setSearchText} />}
        empty={{ icon: 'search', title: 'No matches', message: 'Try fewer letters.' }}
        renderItem={(user) => (
          <Row
            singleLine
            chevron
            title={user.id === me.id ? `${user.displayName} (you)` : user.displayName}
            subtitle={user.email}
            leading={<Avatar round name={user.displayName} />}
            trailing={user.orgRole === 'admin' && <Badge tone="accent" label="Admin" />}
            onPress={() => openMenu(user)}
          />
        )}
        footer={
          users.data && (
            <Text variant="caption" color="muted" align="center">
              To add someone, open a portal and invite them from its members.
            </Text>
          )
        }
      />
    </Screen>
  );
}
