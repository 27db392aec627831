import { Body, Controller, Delete, Get, Headers, Post, Query } from '@nestjs/common';
import {
  IDEMPOTENCY_HEADER,
  type Message,
  type MessagePage,
  type MessageSearchResult,
  type Page,
} from '@toeboard/contracts';
import { Access } from '../access/access.decorators';
import type { Grant } from '../access/grant';
import type { UserChange } from '../change/change';
import { SkipReceipt } from '../change/change.interceptor';
import { CurrentChange, CurrentGrant, IdParam, Returns } from '../http/route.decorators';
import {
  CreateMessageDto,
  MessageDto,
  MessagePageDto,
  MessageQueryDto,
  MessageSearchPageDto,
  MessageSearchQueryDto,
} from './dto/chat.dto';
import { MessageQueryService } from './message-query.service';
import { MessageService } from './message.service';

@Controller()
@Access('organization')
export class MessageController {
  constructor(
    private readonly messageService: MessageService,
    private readonly messageQueries: MessageQueryService,
  ) {}

  @Get('channels/:id/messages')
  @Returns(MessagePageDto)
  listMessages(
    @CurrentGrant() grant: Grant,
    @IdParam() channelId: string,
    @Query() query: MessageQueryDto,
  ): Promise<MessagePage> {
    return this.messageQueries.listMessages(grant, channelId, query);
  }

  @Get('messages')
  @Returns(MessageSearchPageDto)
  searchMessages(
    @CurrentGrant() grant: Grant,
    @Query() query: MessageSearchQueryDto,
  ): Promise<Page<MessageSearchResult>> {
    return this.messageQueries.searchMessages(grant, query);
  }

  @Get('messages/:id')
  @Returns(MessageDto)
  getMessage(@CurrentGrant() grant: Grant, @IdParam() id: string): Promise<Message> {
    return this.messageQueries.getMessage(grant, id);
  }

  // A receipt would keep the body after the message is deleted.
  @Post('channels/:id/messages')
  @SkipReceipt()
  @Returns(MessageDto)
  sendMessage(
    @CurrentChange() change: UserChange,
    @IdParam() channelId: string,
    @Body() body: CreateMessageDto,
    @Headers() headers: Record<string, string | undefined>,
  ): Promise<Message> {
    const idempotencyKey = headers[IDEMPOTENCY_HEADER];
    return this.messageService.sendMessage(change, { ...body, channelId }, idempotencyKey);
  }

  @Delete('messages/:id')
  @Returns(MessageDto)
  deleteMessage(@CurrentChange() change: UserChange, @IdParam() id: string): Promise<Message> {
    return this.messageService.deleteMessage(change, id);
  }
}
