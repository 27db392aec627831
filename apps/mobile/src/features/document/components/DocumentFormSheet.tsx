import type { Portal } from '@toeboard/contracts';
import type { ReactNode } from 'react';
import { formatFileSize, type Attachment } from '../../../shared/files';
import {
  FormSheet,
  Notice,
  TextField,
  useZodForm,
  type Option,
  type SheetControl,
} from '../../../shared/ui';
import {
  documentFormSchema,
  type DocumentFormOutput,
  type DocumentFormValues,
} from '../services/document-form';
import { FolderField } from './FolderField';
import { SharingFields } from './SharingFields';

interface DocumentFormSheetProps extends SheetControl {
  title: string;
  submitLabel: string;
  portal: Portal;
  /** Each file gets a title field. */
  files: readonly Attachment[];
  initialValues: DocumentFormValues;
  /** Names the initial `subcontractorId`. */
  initialCompany?: Option;
  isEvidence?: boolean;
  worksOffline?: boolean;
  onSubmit(values: DocumentFormOutput): Promise<unknown>;
}

export function DocumentFormSheet(props: DocumentFormSheetProps): ReactNode {
  const { portal, files, initialValues, initialCompany, isEvidence, ...sheet } = props;
  const form = useZodForm(documentFormSchema, initialValues);
  const isContact = portal.role === 'subcontractor';
  const companyName = isContact ? 'your company' : (initialCompany?.label ?? 'its company');

  return (
    <FormSheet {...sheet} form={form}>
      {files.map(({ fileName, sizeBytes }, index) => (
        <TextField
          key={index}
          control={form.control}
          name={`titles.${index}`}
          label={files.length === 1 ? 'Title' : `Title ${index + 1}`}
          hint={`${fileName} · ${formatFileSize(sizeBytes)}`}
        />
      ))}
      <FolderField form={form} portalId={portal.id} />
      <TextField
        control={form.control}
        name="tags"
        label="Tags"
        placeholder="Separate with commas"
        autoCapitalize="none"
      />
      {isContact || isEvidence ? (
        <Notice icon="lock" message={`Visible to staff and ${companyName} only.`} />
      ) : (
        <SharingFields form={form} portal={portal} initialCompany={initialCompany} />
      )}
    </FormSheet>
  );
}
