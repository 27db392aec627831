import { Injectable } from '@nestjs/common';
import {
  LIMITS,
  type MentionedUser,
  type Page,
  type PortalMember,
  type SearchPageQuery,
} from '@toeboard/contracts';
import { findTypedMentions, searchKey } from '@toeboard/shared';
import { sql } from 'drizzle-orm';
import type { Grant } from '../access/grant';
import { matchMentionableMembers, type MentionTarget } from '../access/mention.access';
import type { UserChange } from '../change/change';
import { users } from '../database/schema';
import { matchAll, matchAny, matchIds } from '../database/sql';
import { MemberService } from '../member/member.service';

/** Callers must first check that the author can see the target. */
@Injectable()
export class MentionService {
  constructor(private readonly members: MemberService) {}

  /** Lists the members who can open `target` and are visible to `grant`. */
  listCandidates(
    grant: Grant,
    target: MentionTarget,
    query: SearchPageQuery,
  ): Promise<Page<PortalMember>> {
    const filter = matchMentionableMembers(target);
    return this.members.listMembers(grant, target.portalId, query, { filter });
  }

  /**
   * Returns the candidates in `mentions`, and those whose full name is typed after an `@` in `body`.
   * Other ids are dropped instead of rejected, so that text queued offline is still saved after a
   * mentioned user loses access.
   */
  async resolveMentions(
    { grant, tx }: UserChange,
    target: MentionTarget,
    { body, mentions = [] }: { body: string; mentions?: readonly string[] },
  ): Promise<MentionedUser[]> {
    if (mentions.length === 0 && !body.includes('@')) return [];
    const isNamedInBody = sql`strpos(${searchKey(body)}, '@' || ${users.searchName}) > 0`;
    const filter = matchAll(
      matchAny(matchIds(users.id, mentions), isNamedInBody),
      matchMentionableMembers(target),
    );
    const query = { limit: LIMITS.pageRows };
    const page = await this.members.listMembers(grant, target.portalId, query, {
      filter,
      executor: tx,
    });
    const candidates = page.items.map(({ userId, displayName }) => ({ userId, displayName }));
    const typedUsers = findTypedMentions(body, candidates);
    return candidates.filter((user) => mentions.includes(user.userId) || typedUsers.includes(user));
  }
}
