import type { ReactNode } from 'react';
import { useDebounce } from 'use-debounce';
import { useRead } from '../../../shared/api';
import { Avatar, Row, RowGroup } from '../../../shared/ui';
import { defineInvitableUserSearch } from '../services/portal-reads';

const DEBOUNCE_MS = 250;
const MIN_QUERY_LENGTH = 2;

interface InviteSuggestionsProps {
  portalId: string;
  typedText: string;
  onSelect(email: string): void;
}

/** People of the organization whose name or address matches `typedText`. */
export function InviteSuggestions({
  portalId,
  typedText,
  onSelect,
}: InviteSuggestionsProps): ReactNode {
  const [q] = useDebounce(typedText.trim(), DEBOUNCE_MS);
  const search = useRead(
    q.length >= MIN_QUERY_LENGTH ? defineInvitableUserSearch(portalId, q) : null,
  );
  const users = search.data?.items ?? [];
  if (users.length === 0 || users.some(({ email }) => email === typedText)) return null;
  return (
    <RowGroup>
      {users.map(({ id, displayName, email }) => (
        <Row
          key={id}
          singleLine
          title={displayName}
          subtitle={email}
          leading={<Avatar round name={displayName} />}
          onPress={() => onSelect(email)}
        />
      ))}
    </RowGroup>
  );
}
