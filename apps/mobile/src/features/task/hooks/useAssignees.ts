import { useRead } from '../../../shared/api';
import type { QueryLike } from '../../../shared/ui';
import { useMembers } from '../../portal/hooks/useMembers';
import { teamList } from '../../team/services/team-api';
import type { Assignees } from '../services/task-audience';

export function useAssignees(portalId: string): Assignees & { query: QueryLike } {
  const members = useMembers(portalId);
  const teams = useRead(teamList);
  return { members: members.data ?? [], teams: teams.data ?? [], query: members };
}
