import { Body, Controller, Get, Post, Put, Query } from '@nestjs/common';
import type { Document, Page, ReadRequest } from '@toeboard/contracts';
import { Access } from '../access/access.decorators';
import type { Grant } from '../access/grant';
import type { UserChange } from '../change/change';
import { PageQueryDto } from '../http/page-query.dto';
import {
  CurrentChange,
  CurrentGrant,
  IdParam,
  Returns,
  ReturnsNoContent,
} from '../http/route.decorators';
import { ConfirmationService } from './confirmation.service';
import {
  ConfirmReadDto,
  DocumentDto,
  DocumentPageDto,
  ReadRequestDto,
  SetReadRequestDto,
} from './dto/document.dto';
import { ReadRequestService } from './read-request.service';

@Controller()
@Access('organization')
export class ReadRequestController {
  constructor(
    private readonly readRequests: ReadRequestService,
    private readonly confirmations: ConfirmationService,
  ) {}

  @Get('documents/:id/read-request')
  @Returns(ReadRequestDto)
  getReadRequest(@CurrentGrant() grant: Grant, @IdParam() id: string): Promise<ReadRequest> {
    return this.readRequests.getReadRequest(grant, id);
  }

  @Put('documents/:id/read-request')
  @Returns(ReadRequestDto)
  setReadRequest(
    @CurrentChange() change: UserChange,
    @IdParam() id: string,
    @Body() body: SetReadRequestDto,
  ): Promise<ReadRequest> {
    return this.readRequests.setReadRequest(change, id, body);
  }

  @Post('documents/:id/read-request/reminders')
  @ReturnsNoContent()
  remindReaders(@CurrentChange() change: UserChange, @IdParam() id: string): Promise<void> {
    return this.readRequests.remindReaders(change, id);
  }

  @Post('documents/:id/confirmations')
  @Returns(DocumentDto)
  confirmRead(
    @CurrentChange() change: UserChange,
    @IdParam() id: string,
    @Body() body: ConfirmReadDto,
  ): Promise<Document> {
    return this.confirmations.confirmRead(change, id, body.version);
  }

  @Get('me/documents-to-read')
  @Returns(DocumentPageDto)
  listDocumentsToRead(
    @CurrentGrant() grant: Grant,
    @Query() query: PageQueryDto,
  ): Promise<Page<Document>> {
    return this.confirmations.listDocumentsToRead(grant.restrictToActivePortals(), query);
  }
}
