import { joinDetails, type RosterEntry } from '@toeboard/shared';
import { useMemo, useState, type ReactNode } from 'react';
import type { ReadResult } from '../../../shared/api';
import { Badge, Notice, QueryList, Row, SearchBox } from '../../../shared/ui';
import { WorkerPhoto } from '../../worker/components/WorkerPhoto';

const NO_MATCHES = {
  title: 'Not on this portal',
  message: 'Check the spelling. Someone who is not listed is not cleared.',
};
const NO_WORKERS = {
  title: 'No workers yet',
  message: "A manager or a company's contact adds them on that company's screen.",
};

interface WorkerSearchProps {
  rosterQuery: ReadResult<unknown>;
  isCameraDenied: boolean;
  searchRoster(query: string): RosterEntry[];
  onSelect(workerId: string): void;
}

export function WorkerSearch({
  rosterQuery,
  isCameraDenied,
  searchRoster,
  onSelect,
}: WorkerSearchProps): ReactNode {
  const [query, setQuery] = useState('');
  const entries = useMemo(() => searchRoster(query), [searchRoster, query]);
  return (
    <QueryList
      query={rosterQuery}
      items={entries}
      keyExtractor={({ worker }) => worker.id}
      empty={{ icon: 'user-x', ...(query ? NO_MATCHES : NO_WORKERS) }}
      header={
        <>
          {isCameraDenied && (
            <Notice
              icon="camera-off"
              message="The camera is not available. To scan cards, allow it in this device's settings."
            />
          )}
          <SearchBox autoFocus placeholder="Worker or company name" onSearch={setQuery} />
        </>
      }
      renderItem={({ worker, company }) => (
        <Row
          chevron
          title={worker.name}
          subtitle={joinDetails([company.name, worker.trade])}
          leading={<WorkerPhoto photoKey={worker.photoKey} />}
          trailing={worker.removedAt && <Badge label="Removed" />}
          onPress={() => onSelect(worker.id)}
        />
      )}
    />
  );
}
