import { formatInstant } from '@toeboard/shared';
import type { ReactNode } from 'react';
import { useOrganization } from '../../../shared/session';
import { FactRow, Notice, RowGroup, Sheet, type SheetControl } from '../../../shared/ui';
import { describeAudience } from '../services/audience';
import type { DocumentWithFile } from '../services/document-reads';

export function DetailsSheet({
  document,
  ...sheet
}: SheetControl & { document: DocumentWithFile }): ReactNode {
  const { timeZone } = useOrganization();
  const { title, folder, tags, companyName, latestVersion } = document;
  return (
    <Sheet {...sheet} title={title}>
      <RowGroup>
        <FactRow label="File" value={latestVersion.fileName} />
        <FactRow mono label="Uploaded" value={formatInstant(timeZone, latestVersion.uploadedAt)} />
        <FactRow label="Folder" value={folder || 'None'} />
        <FactRow label="Tags" value={tags.join(', ') || 'None'} />
        {companyName ? <FactRow label="Subcontractor" value={companyName} /> : null}
      </RowGroup>
      <Notice icon="eye" message={`Visible to ${describeAudience(document)}.`} />
    </Sheet>
  );
}
