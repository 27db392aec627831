import { z } from 'zod';
import { idSchema } from './fields';

const MAX_MENTIONS = 50;

/** The ids of the users that a comment or a message mentions. */
export const mentionsSchema = z
  .array(idSchema)
  .max(MAX_MENTIONS, `Mention at most ${MAX_MENTIONS} people`);

/** `displayName` is the name at the time of writing, so it still matches the text after a rename. */
export const mentionedUserSchema = z.object({ userId: idSchema, displayName: z.string() });
export type MentionedUser = z.infer<typeof mentionedUserSchema>;
