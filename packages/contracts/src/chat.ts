import { z } from 'zod';
import { idSchema, instantSchema, optionalText, requiredText } from './fields';
import { storedFileSchema } from './file';
import { LIMITS } from './limits';
import { mentionedUserSchema, mentionsSchema } from './mention';
import { pageQuerySchema, pageSchema } from './page';

const MAX_CHANNEL_NAME_LENGTH = 60;

const counterSchema = z.int32().min(0);
const counterParamSchema = z.coerce.number().pipe(counterSchema);

export const messageSchema = z.object({
  id: idSchema,
  channelId: idSchema,
  parentId: idSchema.nullable(),
  authorId: idSchema,
  authorName: z.string(),
  /** Empty once deleted, and for an attachment sent without text. */
  body: z.string(),
  attachmentKey: idSchema.nullable(),
  attachment: storedFileSchema.nullable(),
  mentions: z.array(idSchema),
  mentionedUsers: z.array(mentionedUserSchema),
  /** 1, 2, 3… within the channel, with no gaps. Replies are numbered too. It never changes. */
  position: counterSchema,
  /** The channel's revision when the message was sent or, later, deleted. */
  revision: counterSchema,
  /** Includes deleted replies, which remain in their thread. */
  replyCount: counterSchema,
  /** 1, 2, 3… within the thread; null unless the message is a reply. */
  replyNumber: counterSchema.nullable(),
  createdAt: instantSchema,
  deletedAt: instantSchema.nullable(),
});
export type Message = z.infer<typeof messageSchema>;

export const messageQuerySchema = pageQuerySchema.extend({
  /** Returns the messages sent or deleted after this revision, lowest revision first. */
  afterRevision: counterParamSchema.optional(),
  beforePosition: counterParamSchema.optional(),
  parentId: idSchema.optional(),
});
export type MessageQuery = z.infer<typeof messageQuerySchema>;

export const messagePageSchema = pageSchema(messageSchema).extend({
  /** The channel's revision. Every item reflects all changes up to it. */
  revision: counterSchema,
});
export type MessagePage = z.infer<typeof messagePageSchema>;

export const createMessageSchema = z
  .object({
    id: idSchema.optional(),
    body: optionalText(LIMITS.messageLength).default(''),
    parentId: idSchema.nullish(),
    mentions: mentionsSchema.optional(),
    attachmentKey: idSchema.nullish(),
  })
  .refine(({ body, attachmentKey }) => body || attachmentKey, {
    path: ['body'],
    message: 'Write a message first',
  });
export type CreateMessage = z.infer<typeof createMessageSchema>;

export const sendMessageSchema = createMessageSchema.safeExtend({ channelId: idSchema });
export type SendMessage = z.infer<typeof sendMessageSchema>;

export const messageSearchQuerySchema = pageQuerySchema.extend({
  q: requiredText(200, 'Enter something to search for'),
  portalId: idSchema.optional(),
  channelId: idSchema.optional(),
});
export type MessageSearchQuery = z.infer<typeof messageSearchQuerySchema>;

export const messageSearchResultSchema = messageSchema.extend({
  portalId: idSchema,
  channelName: z.string(),
});
export type MessageSearchResult = z.infer<typeof messageSearchResultSchema>;

export const channelSchema = z.object({
  id: idSchema,
  portalId: idSchema,
  name: z.string(),
  isClientVisible: z.boolean(),
  isSubcontractorVisible: z.boolean(),
});
export type Channel = z.infer<typeof channelSchema>;

/** What reads return. Writes return a `Channel`, so that no receipt holds a message's text. */
export const channelSummarySchema = channelSchema.extend({
  /** Incremented by each send and each deletion. */
  revision: counterSchema,
  lastMessage: messageSchema.nullable(),
  /** The caller's read marker; 0 if there is none. */
  lastReadPosition: counterSchema,
  /** Messages after the marker that other people sent and have not deleted. */
  unreadCount: counterSchema,
});
export type ChannelSummary = z.infer<typeof channelSummarySchema>;

const channelFieldsSchema = z.object({
  name: z
    .string('Enter a name')
    .overwrite((name) => name.replace(/^[\s#]+/, ''))
    .pipe(requiredText(MAX_CHANNEL_NAME_LENGTH, 'Enter a name')),
  isClientVisible: z.boolean().optional(),
  isSubcontractorVisible: z.boolean().optional(),
});

export const createChannelSchema = channelFieldsSchema.extend({ id: idSchema.optional() });
export type CreateChannel = z.infer<typeof createChannelSchema>;

export const updateChannelSchema = channelFieldsSchema.partial();
export type UpdateChannel = z.infer<typeof updateChannelSchema>;

export const readMarkerSchema = z.object({
  userId: idSchema,
  channelId: idSchema,
  lastReadAt: instantSchema,
  lastReadPosition: counterSchema,
});
export type ReadMarker = z.infer<typeof readMarkerSchema>;

export const updateReadMarkerSchema = readMarkerSchema.pick({ lastReadPosition: true });
export type UpdateReadMarker = z.infer<typeof updateReadMarkerSchema>;

export interface ChatServerEvents {
  'message:new': Message;
  /** The message as it now reads: no body, attachment or mentions. */
  'message:deleted': Message;
  /** Sent only to the marker's own user. */
  'read:update': ReadMarker;
}

export interface ChatClientEvents {
  'message:send': { send: SendMessage; reply: Message };
}
