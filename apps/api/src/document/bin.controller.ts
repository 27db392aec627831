import { Controller, Get, HttpCode, Post, Query } from '@nestjs/common';
import type { Document, Page } from '@toeboard/contracts';
import { Access } from '../access/access.decorators';
import type { Grant } from '../access/grant';
import type { UserChange } from '../change/change';
import { PageQueryDto } from '../http/page-query.dto';
import { CurrentChange, CurrentGrant, IdParam, Returns } from '../http/route.decorators';
import { BinService } from './bin.service';
import { DocumentDto, DocumentPageDto } from './dto/document.dto';

@Controller()
@Access('organization')
export class BinController {
  constructor(private readonly bin: BinService) {}

  @Get('portals/:id/bin')
  @Returns(DocumentPageDto)
  listBin(
    @CurrentGrant() grant: Grant,
    @IdParam() portalId: string,
    @Query() query: PageQueryDto,
  ): Promise<Page<Document>> {
    return this.bin.listBin(grant, portalId, query);
  }

  @Post('documents/:id/restore')
  @HttpCode(200)
  @Returns(DocumentDto)
  restoreDocument(@CurrentChange() change: UserChange, @IdParam() id: string): Promise<Document> {
    return this.bin.restoreDocument(change, id);
  }
}
