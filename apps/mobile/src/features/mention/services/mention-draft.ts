import type { MentionedUser } from '@toeboard/contracts';

export interface MentionDraft {
  body: string;
  /** The users chosen from the suggestions. Those deleted from `body` are dropped on sending. */
  mentionedUsers: MentionedUser[];
}

export const EMPTY_MENTION_DRAFT: MentionDraft = { body: '', mentionedUsers: [] };
