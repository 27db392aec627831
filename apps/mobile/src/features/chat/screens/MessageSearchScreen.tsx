import { useState, type ReactNode } from 'react';
import { usePagedList } from '../../../shared/api';
import type { ScreenProps } from '../../../shared/feature';
import { EmptyState, QueryList, Screen, SearchBox, Stack } from '../../../shared/ui';
import { SearchResultRow } from '../components/SearchResultRow';
import { defineMessageSearch } from '../services/chat-reads';

export function MessageSearchScreen({ route }: ScreenProps<'MessageSearch'>): ReactNode {
  const channelId = route.params?.channelId;
  const [q, setQ] = useState('');
  const results = usePagedList(q ? defineMessageSearch({ q, channelId }) : null, {
    keepPrevious: true,
  });

  return (
    <Screen
      title="Search messages"
      subtitle={channelId ? 'In this channel' : 'In all your channels'}
    >
      <Stack fill>
        <Stack gutter>
          <SearchBox autoFocus placeholder="Search messages" onSearch={setQ} />
        </Stack>
        {q ? (
          <QueryList
            query={results}
            items={results.items}
            keyExtractor={({ id }) => id}
            renderItem={(result) => <SearchResultRow result={result} query={q} />}
            empty={{
              icon: 'search',
              title: 'No messages found',
              message: 'Try fewer or different words.',
            }}
          />
        ) : (
          <EmptyState
            icon="search"
            title="Find a message"
            message="Type part of its text, or the name of its file."
          />
        )}
      </Stack>
    </Screen>
  );
}
