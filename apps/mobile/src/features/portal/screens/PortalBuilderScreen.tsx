import type { CreatePortal, Portal } from '@toeboard/contracts';
import { PORTAL_TYPE_LABELS } from '@toeboard/shared';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { usePortal, useWrite } from '../../../shared/api';
import type { ScreenProps } from '../../../shared/feature';
import {
  createOptions,
  FormScreen,
  omitUnchangedFields,
  QueryScreen,
  SegmentedField,
  TextField,
} from '../../../shared/ui';
import { ColorField } from '../components/ColorField';
import { CustomFieldsEditor } from '../components/CustomFieldsEditor';
import { ModulesField } from '../components/ModulesField';
import { usePortalForm } from '../hooks/usePortalForm';
import { createPortal, updatePortal } from '../services/portal-writes';

const TYPE_OPTIONS = createOptions(PORTAL_TYPE_LABELS);

function PortalBuilder({ portal }: { portal?: Portal }): ReactNode {
  const navigation = useAppNavigation();
  const form = usePortalForm(portal);
  const creation = useWrite(createPortal, ['portal']);
  const update = useWrite(updatePortal, ['portal']);

  const savePortal = async (values: CreatePortal): Promise<void> => {
    const patch = omitUnchangedFields(values, form.formState.defaultValues);
    const { id } = portal
      ? await update.mutateAsync({ ...patch, portalId: portal.id })
      : await creation.mutateAsync(values);
    // Replaces this screen when PortalHome is not already in the stack.
    navigation.popTo('PortalHome', { portalId: id }, { merge: true });
  };

  return (
    <FormScreen
      title={portal ? 'Edit portal' : 'New portal'}
      form={form}
      submitLabel="Save portal"
      onSubmit={savePortal}
    >
      <TextField
        control={form.control}
        name="name"
        label="Portal name"
        placeholder="A project, site or program"
        autoCapitalize="words"
      />
      <SegmentedField
        control={form.control}
        name="typeLabel"
        label="Type"
        hint={portal ? undefined : 'The type suggests modules and fields.'}
        options={TYPE_OPTIONS}
      />
      <ModulesField control={form.control} />
      <ColorField control={form.control} />
      <CustomFieldsEditor control={form.control} />
    </FormScreen>
  );
}

export function PortalBuilderScreen({ route }: ScreenProps<'PortalBuilder'>): ReactNode {
  const portalId = route.params?.portalId;
  const query = usePortal(portalId);
  if (!portalId) return <PortalBuilder />;
  return (
    <QueryScreen query={query} title="Edit portal">
      {(portal) => <PortalBuilder portal={portal} />}
    </QueryScreen>
  );
}
