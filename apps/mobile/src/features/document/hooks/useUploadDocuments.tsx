import type { Portal } from '@toeboard/contracts';
import { counted } from '@toeboard/shared';
import { usePickFiles } from '../../../shared/files';
import { useDialog, type Option } from '../../../shared/ui';
import { DocumentFormSheet } from '../components/DocumentFormSheet';
import { suggestTitle, type DocumentFormOutput } from '../services/document-form';
import { useEnqueueDocument } from './useEnqueueDocument';

interface UploadDefaults {
  folder?: string;
  company?: Option;
}

/** Returns a function that picks files, asks for their details, and queues one document for each. */
export function useUploadDocuments(portal: Portal): (defaults: UploadDefaults) => Promise<void> {
  const pickFiles = usePickFiles();
  const openDialog = useDialog();
  const enqueueDocument = useEnqueueDocument();

  return async ({ folder = '', company }) => {
    const files = await pickFiles({ title: 'Upload documents', multiple: true });
    if (files.length === 0) return;

    // A full device can fail the submit halfway. The next submit continues from that file.
    let enqueuedCount = 0;
    async function enqueueFiles({ titles, ...fields }: DocumentFormOutput): Promise<void> {
      for (const file of files.slice(enqueuedCount)) {
        const title = titles[enqueuedCount] ?? file.fileName;
        await enqueueDocument({ ...fields, portalId: portal.id, title }, file);
        enqueuedCount++;
      }
    }

    await openDialog((sheet) => (
      <DocumentFormSheet
        {...sheet}
        worksOffline
        title={files.length === 1 ? 'New document' : counted(files.length, 'new document')}
        submitLabel="Upload"
        portal={portal}
        files={files}
        initialCompany={company}
        initialValues={{
          titles: files.map(({ fileName }) => suggestTitle(fileName)),
          folder,
          tags: '',
          subcontractorId: company?.value ?? portal.subcontractorId,
          audience: portal.role === 'subcontractor' ? 'company' : 'portal',
        }}
        onSubmit={enqueueFiles}
      />
    ));
  };
}
