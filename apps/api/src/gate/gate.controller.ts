import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import type { GateCheck, Page, RosterResponse } from '@toeboard/contracts';
import { Access } from '../access/access.decorators';
import type { Grant } from '../access/grant';
import type { UserChange } from '../change/change';
import { CurrentChange, CurrentGrant, IdParam, Returns } from '../http/route.decorators';
import {
  CreateGateCheckDto,
  GateCheckDto,
  GateCheckPageDto,
  GateCheckQueryDto,
  RosterQueryDto,
  RosterResponseDto,
} from './dto/gate.dto';
import { GateCheckService } from './gate-check.service';
import { RosterService } from './roster.service';

@Controller('portals/:id')
@Access('organization')
export class GateController {
  constructor(
    private readonly rosterService: RosterService,
    private readonly checkService: GateCheckService,
  ) {}

  @Get('gate-roster')
  @Returns(RosterResponseDto)
  getRoster(
    @CurrentGrant() grant: Grant,
    @IdParam() portalId: string,
    @Query() query: RosterQueryDto,
  ): Promise<RosterResponse> {
    return this.rosterService.getRoster(grant, portalId, query);
  }

  @Get('gate-checks')
  @Returns(GateCheckPageDto)
  listChecks(
    @CurrentGrant() grant: Grant,
    @IdParam() portalId: string,
    @Query() query: GateCheckQueryDto,
  ): Promise<Page<GateCheck>> {
    return this.checkService.listChecks(grant, portalId, query);
  }

  @Post('gate-checks')
  @Returns(GateCheckDto)
  createCheck(
    @CurrentChange() change: UserChange,
    @IdParam() portalId: string,
    @Body() body: CreateGateCheckDto,
  ): Promise<GateCheck> {
    return this.checkService.createCheck(change, portalId, body);
  }
}
