import type { Team } from '@toeboard/contracts';
import { counted } from '@toeboard/shared';
import type { ReactNode } from 'react';
import { useRead } from '../../../shared/api';
import type { ScreenProps } from '../../../shared/feature';
import { AddButton, Avatar, QueryList, Row, Screen } from '../../../shared/ui';
import { teamList } from '../services/team-api';

function describeMembers({ members }: Team): string {
  if (members.length === 0) return 'No members yet';
  const names = members.map(({ displayName }) => displayName);
  return `${counted(names.length, 'member')} · ${names.join(', ')}`;
}

export function TeamsScreen({ navigation }: ScreenProps<'Teams'>): ReactNode {
  const teams = useRead(teamList);
  return (
    <Screen title="Teams">
      <QueryList
        query={teams}
        items={teams.data}
        keyExtractor={(team) => team.id}
        empty={{
          icon: 'users',
          title: 'No teams yet',
          message: 'Create a team to assign a task to a whole crew at once.',
        }}
        renderItem={(team) => (
          <Row
            chevron
            singleLine
            title={team.name}
            subtitle={describeMembers(team)}
            leading={<Avatar icon="users" />}
            onPress={() => navigation.navigate('TeamForm', { teamId: team.id })}
          />
        )}
      />
      <AddButton label="New team" onPress={() => navigation.navigate('TeamForm')} />
    </Screen>
  );
}
