import {
  portalRoleSchema,
  type Portal,
  type PortalRole,
  type UpdateMember,
} from '@toeboard/contracts';
import { ROLE_LABELS } from '@toeboard/shared';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { RadioField, type Option } from '../../../shared/ui';
import { SubcontractorPickerField } from '../../subcontractor/components/SubcontractorPickerField';

const ROLE_DETAILS: Record<PortalRole, string> = {
  manager: 'Runs the portal, approves and invites',
  member: 'Staff who work tasks, upload and chat',
  client: 'Sees only what is shared with clients',
  subcontractor: 'Sees only their own company',
};

/** Drops a company that was selected before the role changed to one that has no company. */
export function normalizeRole({ role, subcontractorId }: UpdateMember): UpdateMember {
  return role === 'subcontractor' ? { role, subcontractorId } : { role };
}

interface RoleFieldsProps {
  portal: Portal;
  /** Labels the initial `subcontractorId`. */
  initialCompanies?: Option[];
}

/** The `role` and `subcontractorId` fields of the enclosing FormProvider's form. */
export function RoleFields({ portal, initialCompanies }: RoleFieldsProps): ReactNode {
  const { control } = useFormContext<UpdateMember>();
  const isContact = useWatch({ control, name: 'role' }) === 'subcontractor';
  const roleOptions = portalRoleSchema.options
    .filter((role) => role !== 'subcontractor' || portal.modules.includes('subcontractors'))
    .map((role) => ({ value: role, label: ROLE_LABELS[role], detail: ROLE_DETAILS[role] }));

  return (
    <>
      <RadioField control={control} name="role" label="Role" options={roleOptions} />
      {isContact && (
        <SubcontractorPickerField
          control={control}
          name="subcontractorId"
          label="Company"
          portalId={portal.id}
          clearable={false}
          initialOptions={initialCompanies}
        />
      )}
    </>
  );
}
