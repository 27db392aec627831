import { updateMemberSchema, type Portal, type PortalMember } from '@toeboard/contracts';
import { isStaff } from '@toeboard/shared';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useWrite } from '../../../shared/api';
import { FormSheet, useToast, useZodForm, type SheetControl } from '../../../shared/ui';
import { RemoveUserSheet } from '../../organization/components/RemoveUserSheet';
import { useMembers } from '../hooks/useMembers';
import { removeMember, updateMember } from '../services/portal-writes';
import { normalizeRole, RoleFields } from './RoleFields';

interface MemberSheetProps extends SheetControl {
  portal: Portal;
  member: PortalMember;
}

export function ChangeRoleSheet({ portal, member, ...sheet }: MemberSheetProps): ReactNode {
  const { userId, role, subcontractorId, companyName } = member;
  const toast = useToast();
  const update = useWrite(updateMember, ['member', 'portal']);
  const form = useZodForm(updateMemberSchema, { role, subcontractorId });
  const initialCompanies =
    subcontractorId && companyName ? [{ value: subcontractorId, label: companyName }] : [];

  return (
    <FormSheet
      {...sheet}
      title="Change role"
      subtitle={member.displayName}
      form={form}
      submitLabel="Save role"
      onSubmit={async (values) => {
        await update.mutateAsync({ portalId: portal.id, userId, ...normalizeRole(values) });
        toast.show('Role changed');
      }}
    >
      <FormProvider {...form}>
        <RoleFields portal={portal} initialCompanies={initialCompanies} />
      </FormProvider>
    </FormSheet>
  );
}

export function RemoveMemberSheet({ portal, member, ...sheet }: MemberSheetProps): ReactNode {
  const toast = useToast();
  const members = useMembers(portal.id);
  const removal = useWrite(removeMember, ['member', 'portal', 'task']);
  // Only staff can read every task of a portal, so only they are valid assignees for all of them.
  const options = (members.data ?? [])
    .filter(({ role }) => isStaff(role))
    .map(({ userId, displayName }) => ({ value: userId, label: displayName }));

  return (
    <RemoveUserSheet
      {...sheet}
      portalId={portal.id}
      userId={member.userId}
      displayName={member.displayName}
      message={`They lose access to ${portal.name} at once. Their name stays in the history.`}
      assignees={{ options, query: members }}
      onRemove={async ({ reassignTo }) => {
        await removal.mutateAsync({ portalId: portal.id, userId: member.userId, reassignTo });
        toast.show(`${member.displayName} removed`);
      }}
    />
  );
}
