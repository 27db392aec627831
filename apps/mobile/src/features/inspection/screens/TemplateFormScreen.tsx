import { createTemplateSchema, type CreateTemplate, type Template } from '@toeboard/contracts';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useRead, useWrite } from '../../../shared/api';
import type { ScreenProps } from '../../../shared/feature';
import { FormScreen, QueryScreen, TextField, useZodForm } from '../../../shared/ui';
import { SectionListEditor } from '../components/template/SectionListEditor';
import { templateList } from '../services/inspection-reads';
import { createTemplate, deleteTemplate, updateTemplate } from '../services/inspection-writes';

const NEW_TEMPLATE: CreateTemplate = { name: '', sections: [{ title: 'General', items: [] }] };

/** The form always holds complete items, so its values have the schema's output type. */
const templateFormSchema = createTemplateSchema as z.ZodType<CreateTemplate, CreateTemplate>;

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
  const deletion = useWrite(deleteTemplate, ['template']);

  return (
    <FormScreen
      title={template ? 'Edit checklist' : 'New checklist'}
      subtitle={template && 'For future inspections'}
      deletion={
        template && {
          label: 'Delete checklist',
          title: `Delete ${template.name}?`,
          message:
            'Inspections that used it are kept, and those in progress can still be finished.',
          onDelete: () => deletion.mutateAsync(template.id),
        }
      }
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
