import { createTemplateSchema, type CreateTemplate, type Template } from '@toeboard/contracts';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useRead, useWrite } from '../../../shared/api';
import type { ScreenProps } from '../../../shared/feature';
import {
  FormScreen,
  IconButton,
  QueryScreen,
  TextField,
  useConfirm,
  useToast,
  useZodForm,
} from '../../../shared/ui';
import { SectionListEditor } from '../components/template/SectionListEditor';
import { templateList } from '../services/inspection-reads';
import { createTemplate, deleteTemplate, updateTemplate } from '../services/inspection-writes';

const NEW_TEMPLATE: CreateTemplate = { name: '', sections: [{ title: 'General', items: [] }] };

/** The form always holds complete items, so its values have the schema's output type. */
const templateFormSchema = createTemplateSchema as z.ZodType<CreateTemplate, CreateTemplate>;

function DeleteButton({ template }: { template: Template }): ReactNode {
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const toast = useToast();
  const deletion = useWrite(deleteTemplate, ['template']);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Delete ${template.name}?`,
      message: 'Inspections that used it are kept, and those in progress can still be finished.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!isConfirmed) return;
    await deletion.mutateAsync(template.id);
    navigation.goBack();
  }

  return (
    <IconButton
      icon="trash-2"
      label="Delete checklist"
      onPress={() => void confirmDeletion().catch(toast.error)}
    />
  );
}

function TemplateForm({ initialTemplate }: { initialTemplate: Template | undefined }): ReactNode {
  const navigation = useAppNavigation();
  // The prop follows other admins' edits, but the server must be told which version was edited.
  const [template] = useState(initialTemplate);
  const form = useZodForm(templateFormSchema, template ?? NEW_TEMPLATE);
  const sections = useWatch({ control: form.control, name: 'sections' });
  const saving = useWrite(
    (api, values: CreateTemplate) =>
      template
        ? updateTemplate(api, { ...values, templateId: template.id, version: template.version })
        : createTemplate(api, values),
    ['template'],
  );

  return (
    <FormScreen
      title={template ? 'Edit checklist' : 'New checklist'}
      subtitle={template && 'Past inspections do not change'}
      actions={template && <DeleteButton template={template} />}
      form={form}
      submitLabel="Save checklist"
      onSubmit={async (values) => {
        await saving.mutateAsync(values);
        navigation.goBack();
      }}
    >
      <TextField control={form.control} name="name" label="Name" />
      <SectionListEditor
        sections={sections}
        onChange={(edited) => form.setValue('sections', edited, { shouldDirty: true })}
      />
    </FormScreen>
  );
}

export function TemplateFormScreen({ route }: ScreenProps<'TemplateForm'>): ReactNode {
  const templateId = route.params?.templateId;
  const query = useRead(templateList);
  return (
    <QueryScreen query={query} title="Checklist">
      {(templates) => (
        <TemplateForm
          key={templateId}
          initialTemplate={templates.find(({ id }) => id === templateId)}
        />
      )}
    </QueryScreen>
  );
}
