import type { ReactNode } from 'react';
import { usePortals } from '../../../shared/api';
import { useToday } from '../../../shared/session';
import { Text } from '../../../shared/ui';
import { SearchResultRow } from '../../chat/components/SearchResultRow';
import { DocumentRow } from '../../document/components/DocumentRow';
import { hasFile } from '../../document/services/document-reads';
import { SubcontractorRow } from '../../subcontractor/components/SubcontractorRow';
import { TaskRow } from '../../task/components/TaskRow';
import { WorkerRow } from '../../worker/components/WorkerRow';
import type { SearchItem } from '../services/search-item';

function LocationCaption({ name }: { name: string | undefined }): ReactNode {
  return (
    <Text variant="caption" color="muted" numberOfLines={1}>
      {name}
    </Text>
  );
}

/** Renders a result with its own feature's row, and names the portal that it is in. */
export function SearchItemRow({ item, q }: { item: SearchItem; q: string }): ReactNode {
  const { kind, record } = item;
  const today = useToday();
  const portal = usePortals().data?.find(({ id }) => id === record.portalId);
  const portalCaption = <LocationCaption name={portal?.name} />;

  switch (kind) {
    case 'subcontractor':
      return <SubcontractorRow subcontractor={record}>{portalCaption}</SubcontractorRow>;
    case 'worker':
      return (
        <WorkerRow worker={record}>
          <LocationCaption name={record.companyName} />
          {portalCaption}
        </WorkerRow>
      );
    case 'document':
      return hasFile(record) && <DocumentRow document={record}>{portalCaption}</DocumentRow>;
    case 'task':
      return <TaskRow task={record} portal={portal} today={today} subtitle={portal?.name ?? ''} />;
    case 'message':
      return <SearchResultRow result={record} query={q} />;
  }
}
