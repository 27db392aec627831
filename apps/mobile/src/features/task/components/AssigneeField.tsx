import type { Portal, PortalMember } from '@toeboard/contracts';
import { counted, ROLE_LABELS } from '@toeboard/shared';
import { useEffect, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useMe } from '../../../shared/session';
import { PickerField, type Form, type Option } from '../../../shared/ui';
import { useAssignees } from '../hooks/useAssignees';
import { describeAudience, findTaskAudience, type Assignees } from '../services/task-audience';
import type { TaskFormValues } from '../services/task-form';
import { TeamAccessNotice } from './TeamAccessNotice';

/** The current user comes first, then teams, then the other members. */
function buildOptions(
  { members, teams }: Assignees,
  portal: Portal,
  currentUserId: string,
): Option[] {
  const toOption = ({ userId, displayName, role, companyName }: PortalMember): Option => ({
    value: userId,
    label: displayName,
    detail: companyName ?? ROLE_LABELS[role],
    section: userId === currentUserId ? 'You' : 'People',
  });
  // A contact sees only tasks linked to their company, and linking needs the Subcontractors module.
  const assignable = members.filter(
    ({ role }) => role !== 'subcontractor' || portal.modules.includes('subcontractors'),
  );
  return [
    ...assignable.filter(({ userId }) => userId === currentUserId).map(toOption),
    ...teams.map(({ id, name, memberIds }): Option => ({
      value: id,
      label: name,
      detail: counted(memberIds.length, 'member'),
      icon: 'users',
      section: 'Teams',
    })),
    ...assignable.filter(({ userId }) => userId !== currentUserId).map(toOption),
  ];
}

interface AssigneeFieldProps {
  form: Form<TaskFormValues>;
  portal: Portal;
  initialOptions: readonly Option[];
}

export function AssigneeField({ form, portal, initialOptions }: AssigneeFieldProps): ReactNode {
  const { control } = form;
  const me = useMe();
  const assignees = useAssignees(portal.id);
  const [assigneeId, subcontractorId] = useWatch({
    control,
    name: ['assigneeId', 'subcontractorId'],
  });
  const fields = { assigneeId, subcontractorId };

  // Choosing a contact links their company, without which they could not see the task.
  const contactSubcontractorId = assignees.members.find(
    ({ userId }) => userId === assigneeId,
  )?.subcontractorId;
  useEffect(() => {
    if (contactSubcontractorId && form.getFieldState('assigneeId').isDirty) {
      form.setValue('subcontractorId', contactSubcontractorId, { shouldDirty: true });
    }
  }, [form, contactSubcontractorId]);

  return (
    <>
      <PickerField
        control={control}
        name="assigneeId"
        label="Assign to"
        placeholder="Choose a person or a team"
        hint={`Visible to ${describeAudience(findTaskAudience(fields, assignees))}`}
        avatars="people"
        options={buildOptions(assignees, portal, me.id)}
        initialOptions={initialOptions}
        query={assignees.query}
      />
      <TeamAccessNotice fields={fields} assignees={assignees} />
    </>
  );
}
