import type { Portal } from '@toeboard/contracts';
import { useState, type ReactNode } from 'react';
import { useWrite } from '../../../shared/api';
import { omitUnchangedFields, type SheetControl } from '../../../shared/ui';
import type { DocumentWithFile } from '../services/document-reads';
import { updateDocument } from '../services/document-writes';
import { DocumentFormSheet } from './DocumentFormSheet';

interface EditDocumentSheetProps extends SheetControl {
  portal: Portal;
  document: DocumentWithFile;
}

export function EditDocumentSheet({ document, ...sheet }: EditDocumentSheetProps): ReactNode {
  const [initial] = useState(document);
  const { id, title, folder, tags, audience, subcontractorId, companyName } = initial;
  const update = useWrite(updateDocument, ['document']);

  return (
    <DocumentFormSheet
      {...sheet}
      title="Edit document"
      submitLabel="Save"
      files={[initial.latestVersion]}
      isEvidence={initial.isEvidence}
      initialValues={{ titles: [title], folder, tags: tags.join(', '), audience, subcontractorId }}
      initialCompany={
        subcontractorId && companyName ? { value: subcontractorId, label: companyName } : undefined
      }
      onSubmit={({ titles, ...fields }) =>
        update.mutateAsync({ id, ...omitUnchangedFields({ ...fields, title: titles[0] }, initial) })
      }
    />
  );
}
