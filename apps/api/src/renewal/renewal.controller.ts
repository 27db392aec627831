import { Body, Controller, Delete, Get, Post, Put, Query } from '@nestjs/common';
import type { ChasingSetting, OutstandingItems, Page, RenewalRequest } from '@toeboard/contracts';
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
import { ChasingService } from './chasing.service';
import {
  ChasingSettingDto,
  OutstandingItemsDto,
  RenewalRequestDto,
  RenewalRequestPageDto,
} from './dto/renewal.dto';
import { OutstandingItemService } from './outstanding-item.service';
import { RenewalRequestService } from './renewal-request.service';

@Controller()
@Access('organization')
export class RenewalController {
  constructor(
    private readonly items: OutstandingItemService,
    private readonly requests: RenewalRequestService,
    private readonly chasing: ChasingService,
  ) {}

  @Get('me/renewal-items')
  @Returns(OutstandingItemsDto)
  listOwnItems(@CurrentGrant() grant: Grant): Promise<OutstandingItems> {
    return this.items.listOwnItems(grant);
  }

  @Get('subcontractors/:id/renewal-items')
  @Returns(OutstandingItemsDto)
  listSubcontractorItems(
    @CurrentGrant() grant: Grant,
    @IdParam() subcontractorId: string,
  ): Promise<OutstandingItems> {
    return this.items.listSubcontractorItems(grant, subcontractorId);
  }

  @Get('subcontractors/:id/renewal-requests')
  @Returns(RenewalRequestPageDto)
  listRequests(
    @CurrentGrant() grant: Grant,
    @IdParam() subcontractorId: string,
    @Query() query: PageQueryDto,
  ): Promise<Page<RenewalRequest>> {
    return this.requests.listRequests(grant, subcontractorId, query);
  }

  @Post('subcontractors/:id/renewal-requests')
  @Returns(RenewalRequestDto)
  createRequest(
    @CurrentChange() change: UserChange,
    @IdParam() subcontractorId: string,
  ): Promise<RenewalRequest> {
    return this.requests.createRequest(change, subcontractorId);
  }

  @Delete('subcontractors/:id/renewal-links')
  @ReturnsNoContent()
  revokeLinks(
    @CurrentChange() change: UserChange,
    @IdParam() subcontractorId: string,
  ): Promise<void> {
    return this.requests.revokeLinks(change, subcontractorId);
  }

  @Get('portals/:id/chasing')
  @Returns(ChasingSettingDto)
  getChasingSetting(
    @CurrentGrant() grant: Grant,
    @IdParam() portalId: string,
  ): Promise<ChasingSetting> {
    return this.chasing.getSetting(grant, portalId);
  }

  @Put('portals/:id/chasing')
  @Returns(ChasingSettingDto)
  updateChasingSetting(
    @CurrentChange() change: UserChange,
    @IdParam() portalId: string,
    @Body() body: ChasingSettingDto,
  ): Promise<ChasingSetting> {
    return this.chasing.updateSetting(change, portalId, body);
  }
}
