import type { SearchKind } from '@toeboard/contracts';
import type { ReactNode } from 'react';
import { useSession } from '../../../shared/session';
import { QueryList, Row, Text } from '../../../shared/ui';
import { useSearch, type SearchRow } from '../hooks/useSearch';
import { KIND_LABELS } from '../services/search-labels';
import type { SearchFilter } from '../services/search-reads';
import { SearchItemRow } from './SearchItemRow';

interface SearchResultsProps extends SearchFilter {
  onSelectKind(kind: SearchKind | undefined): void;
}

/** A worker has one id, and appears once for each portal. */
function getRowKey({ kind, record }: SearchRow): string {
  return record ? `${record.portalId}/${record.id}` : kind;
}

export function SearchResults({ q, kind, onSelectKind }: SearchResultsProps): ReactNode {
  const { isOnline } = useSession();
  const { query, rows } = useSearch({ q, kind });

  function renderRow(row: SearchRow): ReactNode {
    if (row.record) return <SearchItemRow item={row} q={q} />;
    const title = `More ${KIND_LABELS[row.kind].toLowerCase()}`;
    return <Row chevron color="accent" title={title} onPress={() => onSelectKind(row.kind)} />;
  }

  return (
    <QueryList
      // A new search starts at the top.
      key={q}
      query={query}
      items={rows}
      keyExtractor={getRowKey}
      getSectionTitle={(row) => KIND_LABELS[row.kind]}
      renderItem={renderRow}
      header={
        !isOnline && (
          <Text variant="caption" color="muted">
            Searching only what is saved on this device.
          </Text>
        )
      }
      empty={{
        icon: 'search',
        title: kind ? `No ${KIND_LABELS[kind].toLowerCase()} found` : 'Nothing found',
        message: 'Try fewer or different words.',
        action: kind && { label: 'Search everything', onPress: () => onSelectKind(undefined) },
      }}
    />
  );
}
