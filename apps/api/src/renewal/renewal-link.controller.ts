import { Body, Controller, Get, Post, UseGuards } from '@nestjs/common';
import { ApiParam } from '@nestjs/swagger';
import type { RenewalLink } from '@toeboard/contracts';
import { Access } from '../access/access.decorators';
import type { Change } from '../change/change';
import {
  AcceptsUpload,
  CurrentChange,
  CurrentLinkId,
  CurrentUpload,
  Returns,
  ReturnsNoContent,
} from '../http/route.decorators';
import type { Upload } from '../storage/upload';
import { RenewalLinkDto, RenewalSubmissionDto } from './dto/renewal.dto';
import { RenewalLinkGuard } from './renewal-link.guard';
import { RenewalLinkService } from './renewal-link.service';

@Controller('renewal-links/:token')
@Access('public')
@UseGuards(RenewalLinkGuard)
@ApiParam({ name: 'token', type: String })
export class RenewalLinkController {
  constructor(private readonly links: RenewalLinkService) {}

  @Get()
  @Returns(RenewalLinkDto)
  getLink(@CurrentLinkId() linkId: string): Promise<RenewalLink> {
    return this.links.getLink(linkId);
  }

  @Post('submissions')
  @AcceptsUpload()
  @ReturnsNoContent()
  submitRecords(
    @CurrentChange() change: Change,
    @CurrentLinkId() linkId: string,
    @Body() body: RenewalSubmissionDto,
    @CurrentUpload() upload: Upload,
  ): Promise<void> {
    return this.links.submitRecords(change, linkId, body.records, upload);
  }
}
