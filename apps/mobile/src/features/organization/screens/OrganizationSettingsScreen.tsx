import type { ReactNode } from 'react';
import { useWrite } from '../../../shared/api';
import type { ScreenProps } from '../../../shared/feature';
import { useOrganization } from '../../../shared/session';
import { FormScreen, omitUnchangedFields, useToast, useZodForm } from '../../../shared/ui';
import { OrganizationFields } from '../components/OrganizationFields';
import { updateOrganization } from '../services/organization-api';
import { organizationFormSchema } from '../services/organization-form';

export function OrganizationSettingsScreen({
  navigation,
}: ScreenProps<'OrganizationSettings'>): ReactNode {
  const { id, name, timeZone } = useOrganization();
  const toast = useToast();
  const update = useWrite(updateOrganization, ['organization']);
  const form = useZodForm(organizationFormSchema, { name, timeZone });
  return (
    <FormScreen
      title="Organization settings"
      form={form}
      submitLabel="Save"
      onSubmit={async (values) => {
        const patch = omitUnchangedFields(values, form.formState.defaultValues);
        await update.mutateAsync({ ...patch, orgId: id });
        toast.show('Settings saved');
        navigation.goBack();
      }}
    >
      <OrganizationFields form={form} />
    </FormScreen>
  );
}
