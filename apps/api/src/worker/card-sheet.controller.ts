import { Controller, Get, Query, Res } from '@nestjs/common';
import type { Response } from 'express';
import { Access } from '../access/access.decorators';
import type { Grant } from '../access/grant';
import { CurrentGrant, IdParam } from '../http/route.decorators';
import { sendDownload } from '../http/send-download';
import { CardSheetService } from './card-sheet.service';
import { CardSheetQueryDto } from './dto/worker.dto';

@Controller('subcontractors/:id/worker-cards')
@Access('organization')
export class CardSheetController {
  constructor(private readonly cardSheets: CardSheetService) {}

  @Get()
  async downloadCardSheet(
    @CurrentGrant() grant: Grant,
    @IdParam() subcontractorId: string,
    @Query() query: CardSheetQueryDto,
    @Res() response: Response,
  ): Promise<void> {
    await sendDownload(
      response,
      await this.cardSheets.renderCardSheet(grant, subcontractorId, query),
    );
  }
}
