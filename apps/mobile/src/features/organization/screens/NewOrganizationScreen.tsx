import type { ReactNode } from 'react';
import { useResetToHome } from '../../../navigation/useResetToHome';
import { FormScreen, Text } from '../../../shared/ui';
import { OrganizationFields } from '../components/OrganizationFields';
import { useNewOrganizationForm } from '../hooks/useNewOrganizationForm';

export function NewOrganizationScreen(): ReactNode {
  const resetToHome = useResetToHome();
  const { form, saveOrganization } = useNewOrganizationForm();
  return (
    <FormScreen
      title="New organization"
      form={form}
      submitLabel="Create organization"
      onSubmit={async (values) => {
        await saveOrganization(values);
        resetToHome();
      }}
    >
      <Text color="muted">
        It has its own portals, people and companies. You will be its admin.
      </Text>
      <OrganizationFields form={form} />
    </FormScreen>
  );
}
