import type { PortalMember } from '@toeboard/contracts';
import { filterCandidates } from '@toeboard/shared';
import { useRead } from '../../../shared/api';
import { useMe } from '../../../shared/session';
import { useMembers } from '../../portal/hooks/useMembers';
import {
  defineCandidateList,
  MAX_CANDIDATES,
  selectOfflineCandidates,
  type MentionSource,
} from '../services/mention-reads';

const MAX_SUGGESTIONS = 20;

/** Returns the people who match `queryText`, or none while it is undefined. */
export function useSuggestions(
  source: MentionSource,
  queryText: string | undefined,
): PortalMember[] {
  const me = useMe();
  const { data: firstPage } = useRead(defineCandidateList(source));
  // Filtering is local, and so immediate, unless there are more candidates than one page holds.
  const needsSearch = Boolean(queryText) && firstPage?.length === MAX_CANDIDATES;
  const { data: searchResults } = useRead(
    needsSearch ? defineCandidateList(source, queryText) : null,
  );
  const { data: members } = useMembers(source.route ? undefined : source.portalId);
  if (queryText === undefined) return [];

  const candidates = searchResults ?? firstPage ?? selectOfflineCandidates(source, members) ?? [];
  const others = candidates.filter(({ userId }) => userId !== me.id);
  return filterCandidates(others, queryText).slice(0, MAX_SUGGESTIONS);
}
