import { Body, Controller, Get, Patch, Post, Query } from '@nestjs/common';
import type { Page, Portal } from '@toeboard/contracts';
import { Access } from '../access/access.decorators';
import type { Grant } from '../access/grant';
import type { UserChange } from '../change/change';
import { CurrentChange, CurrentGrant, IdParam, Returns } from '../http/route.decorators';
import {
  CreatePortalDto,
  PortalDto,
  PortalPageDto,
  PortalQueryDto,
  UpdatePortalDto,
} from './dto/portal.dto';
import { PortalService } from './portal.service';

@Controller('portals')
export class PortalController {
  constructor(private readonly portalService: PortalService) {}

  @Get()
  @Access('organization')
  @Returns(PortalPageDto)
  listPortals(@CurrentGrant() grant: Grant, @Query() query: PortalQueryDto): Promise<Page<Portal>> {
    return this.portalService.listPortals(grant, query);
  }

  @Get(':id')
  @Access('organization')
  @Returns(PortalDto)
  getPortal(@CurrentGrant() grant: Grant, @IdParam() id: string): Promise<Portal> {
    return this.portalService.getPortal(grant, id);
  }

  @Post()
  @Access('admin')
  @Returns(PortalDto)
  createPortal(
    @CurrentChange() change: UserChange,
    @Body() body: CreatePortalDto,
  ): Promise<Portal> {
    return this.portalService.createPortal(change, body);
  }

  @Patch(':id')
  @Access('admin')
  @Returns(PortalDto)
  updatePortal(
    @CurrentChange() change: UserChange,
    @IdParam() id: string,
    @Body() body: UpdatePortalDto,
  ): Promise<Portal> {
    return this.portalService.updatePortal(change, id, body);
  }
}
