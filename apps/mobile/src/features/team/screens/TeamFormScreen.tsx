import type { ReactNode } from 'react';
import { useRead } from '../../../shared/api';
import type { ScreenProps } from '../../../shared/feature';
import { QueryScreen } from '../../../shared/ui';
import { TeamForm } from '../components/TeamForm';
import { defineTeamRead } from '../services/team-api';

export function TeamFormScreen({ route }: ScreenProps<'TeamForm'>): ReactNode {
  const teamId = route.params?.teamId;
  const query = useRead(teamId ? defineTeamRead(teamId) : null);
  if (!teamId) return <TeamForm />;
  return (
    <QueryScreen query={query} title="Edit team">
      {(team) => <TeamForm team={team} />}
    </QueryScreen>
  );
}
