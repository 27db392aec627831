import { searchKindSchema, type SearchKind } from '@toeboard/contracts';
import { useState, type ReactNode } from 'react';
import { Chip, EmptyState, FilterBar, Screen, ScrollBody, Stack } from '../../../shared/ui';
import { SearchResults } from '../components/SearchResults';
import { KIND_LABELS } from '../services/search-labels';

export function SearchScreen(): ReactNode {
  const [q, setQ] = useState('');
  const [kind, setKind] = useState<SearchKind>();

  return (
    <Screen title="Search">
      <Stack fill gap="sm">
        <Stack gutter>
          <FilterBar autoFocus placeholder="Search all your portals" onSearch={setQ}>
            <Chip label="All" selected={!kind} onPress={() => setKind(undefined)} />
            {searchKindSchema.options.map((option) => (
              <Chip
                key={option}
                label={KIND_LABELS[option]}
                selected={option === kind}
                onPress={() => setKind(option)}
              />
            ))}
          </FilterBar>
        </Stack>
        {q ? (
          // The key drops the previous kind's rows.
          <SearchResults key={kind} q={q} kind={kind} onSelectKind={setKind} />
        ) : (
          <ScrollBody>
            <EmptyState
              icon="search"
              title="Find anything"
              message="Type the name of a company or a worker, or words from a document, task or message."
            />
          </ScrollBody>
        )}
      </Stack>
    </Screen>
  );
}
