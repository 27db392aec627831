import type { ReactNode } from 'react';
import { Notice } from '../../../shared/ui';
import { findTaskAudience, type Assignees, type AudienceFields } from '../services/task-audience';

interface TeamAccessNoticeProps {
  fields: AudienceFields;
  assignees: Assignees;
}

/** Names the members of the assigned team who cannot see the task. */
export function TeamAccessNotice({ fields, assignees }: TeamAccessNoticeProps): ReactNode {
  const team = assignees.teams.find(({ id }) => id === fields.assigneeId);
  if (!team || assignees.members.length === 0) return null;
  if (team.members.length === 0) {
    return (
      <Notice tone="warning" message={`${team.name} has no members, so nobody is notified.`} />
    );
  }
  const viewerIds = new Set(findTaskAudience(fields, assignees).map(({ userId }) => userId));
  const names = team.members
    .filter(({ id }) => !viewerIds.has(id))
    .map(({ displayName }) => displayName);
  if (names.length === 0) return null;
  return (
    <Notice
      tone="warning"
      icon="eye-off"
      message={`${names.join(', ')} cannot see this task, and will not be notified.`}
    />
  );
}
