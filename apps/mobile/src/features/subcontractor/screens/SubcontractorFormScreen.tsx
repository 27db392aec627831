import type { CreateSubcontractor, KnownCompany, Portal, Subcontractor } from '@toeboard/contracts';
import { can } from '@toeboard/shared';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { usePortal, useWrite } from '../../../shared/api';
import type { ScreenProps } from '../../../shared/feature';
import {
  CustomValueField,
  FormScreen,
  NotAllowedScreen,
  Notice,
  QueryScreen,
  Section,
  Stack,
  TextField,
} from '../../../shared/ui';
import { TradeField } from '../../qualification-type/components/TradeField';
import { KnownCompanySuggestions } from '../components/KnownCompanySuggestions';
import { SubcontractorLoader } from '../components/SubcontractorLoader';
import { useCreateSubcontractor } from '../hooks/useCreateSubcontractor';
import { useSubcontractorForm } from '../hooks/useSubcontractorForm';
import { updateSubcontractor } from '../services/subcontractor-writes';

interface SubcontractorFormProps extends ScreenProps<'SubcontractorForm'> {
  portal: Portal;
  subcontractor?: Subcontractor;
}

function SubcontractorForm({
  portal,
  subcontractor,
  navigation,
}: SubcontractorFormProps): ReactNode {
  const canManage = can(portal, 'subcontractor.manage');
  const customFields = canManage ? portal.customFields : [];
  const { form, buildPatch } = useSubcontractorForm(customFields, subcontractor);
  const { control } = form;
  const companyName = useWatch({ control, name: 'companyName' });
  const [knownCompany, setKnownCompany] = useState<KnownCompany>();
  const createSubcontractor = useCreateSubcontractor(portal.id);
  const update = useWrite(updateSubcontractor, ['subcontractor']);

  function selectKnownCompany(company: KnownCompany): void {
    form.setValue('companyName', company.name, { shouldValidate: true });
    setKnownCompany(company);
  }

  async function saveSubcontractor(values: CreateSubcontractor): Promise<void> {
    if (subcontractor) {
      await update.mutateAsync({ ...buildPatch(values), id: subcontractor.id });
      return navigation.goBack();
    }
    const { id } = await createSubcontractor({ ...values, companyId: knownCompany?.id });
    navigation.replace('SubcontractorDetail', { subcontractorId: id });
  }

  return (
    <FormScreen
      title={subcontractor ? 'Edit company' : 'New subcontractor'}
      subtitle={subcontractor?.companyName ?? portal.name}
      form={form}
      submitLabel={subcontractor ? 'Save changes' : 'Save subcontractor'}
      onSubmit={saveSubcontractor}
    >
      {knownCompany ? (
        <Notice
          icon="link"
          title={knownCompany.name}
          message="Its saved details and qualifications come with it."
          action={{ label: 'Change', onPress: () => setKnownCompany(undefined) }}
        />
      ) : (
        <>
          {canManage && (
            <TextField
              control={control}
              name="companyName"
              label="Company name"
              autoCapitalize="words"
            />
          )}
          {!subcontractor && (
            <KnownCompanySuggestions
              portalId={portal.id}
              companyName={companyName}
              onSelect={selectKnownCompany}
            />
          )}
          {canManage && <TradeField control={control} name="trade" label="Trade" />}
          <TextField control={control} name="contactEmail" label="Contact e-mail" kind="email" />
          <TextField control={control} name="phone" label="Phone" kind="phone" />
        </>
      )}
      {customFields.length > 0 && (
        <Section title="On this portal">
          <Stack gap="lg">
            {customFields.map((field) => (
              <CustomValueField
                key={field.key}
                control={control}
                name={`customValues.${field.key}`}
                field={field}
              />
            ))}
          </Stack>
        </Section>
      )}
    </FormScreen>
  );
}

export function SubcontractorFormScreen(screenProps: ScreenProps<'SubcontractorForm'>): ReactNode {
  const { portalId, subcontractorId } = screenProps.route.params;
  const portalQuery = usePortal(portalId);
  return subcontractorId ? (
    <SubcontractorLoader
      subcontractorId={subcontractorId}
      title="Edit company"
      requiredAction="subcontractor.editContact"
    >
      {(props) => <SubcontractorForm {...screenProps} {...props} />}
    </SubcontractorLoader>
  ) : (
    <QueryScreen query={portalQuery} title="New subcontractor">
      {(portal) =>
        can(portal, 'subcontractor.manage') ? (
          <SubcontractorForm {...screenProps} portal={portal} />
        ) : (
          <NotAllowedScreen title="New subcontractor" />
        )
      }
    </QueryScreen>
  );
}
