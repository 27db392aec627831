import {
  channelSchema,
  channelSummarySchema,
  createChannelSchema,
  createMessageSchema,
  messagePageSchema,
  messageQuerySchema,
  messageSchema,
  messageSearchQuerySchema,
  messageSearchResultSchema,
  pageSchema,
  readMarkerSchema,
  updateChannelSchema,
  updateReadMarkerSchema,
} from '@toeboard/contracts';
import { createZodDto } from 'nestjs-zod';

export class ChannelDto extends createZodDto(channelSchema) {}
export class ChannelSummaryDto extends createZodDto(channelSummarySchema) {}
export class ChannelPageDto extends createZodDto(pageSchema(channelSummarySchema)) {}
export class CreateChannelDto extends createZodDto(createChannelSchema) {}
export class UpdateChannelDto extends createZodDto(updateChannelSchema) {}
export class ReadMarkerDto extends createZodDto(readMarkerSchema) {}
export class UpdateReadMarkerDto extends createZodDto(updateReadMarkerSchema) {}
export class MessageDto extends createZodDto(messageSchema) {}
export class MessagePageDto extends createZodDto(messagePageSchema) {}
export class MessageQueryDto extends createZodDto(messageQuerySchema) {}
export class CreateMessageDto extends createZodDto(createMessageSchema) {}
export class MessageSearchQueryDto extends createZodDto(messageSearchQuerySchema) {}
export class MessageSearchPageDto extends createZodDto(pageSchema(messageSearchResultSchema)) {}
