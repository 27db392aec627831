import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import type { Hazard, Page, TaskDetail } from '@toeboard/contracts';
import { Access } from '../access/access.decorators';
import type { Grant } from '../access/grant';
import type { UserChange } from '../change/change';
import { CurrentChange, CurrentGrant, IdParam, Returns } from '../http/route.decorators';
import { CreateTaskDto, TaskDetailDto } from '../task/dto/task.dto';
import {
  CloseHazardDto,
  CreateHazardDto,
  HazardDto,
  HazardPageDto,
  HazardQueryDto,
} from './dto/hazard.dto';
import { HazardService } from './hazard.service';

@Controller()
@Access('organization')
export class HazardController {
  constructor(private readonly hazardService: HazardService) {}

  @Get('portals/:id/hazards')
  @Returns(HazardPageDto)
  listHazards(
    @CurrentGrant() grant: Grant,
    @IdParam() portalId: string,
    @Query() query: HazardQueryDto,
  ): Promise<Page<Hazard>> {
    return this.hazardService.listHazards(grant, portalId, query);
  }

  @Post('portals/:id/hazards')
  @Returns(HazardDto)
  createHazard(
    @CurrentChange() change: UserChange,
    @IdParam() portalId: string,
    @Body() body: CreateHazardDto,
  ): Promise<Hazard> {
    return this.hazardService.createHazard(change, portalId, body);
  }

  @Get('hazards/:id')
  @Returns(HazardDto)
  getHazard(@CurrentGrant() grant: Grant, @IdParam() id: string): Promise<Hazard> {
    return this.hazardService.getHazard(grant, id);
  }

  @Post('hazards/:id/actions')
  @Returns(TaskDetailDto)
  createAction(
    @CurrentChange() change: UserChange,
    @IdParam() id: string,
    @Body() body: CreateTaskDto,
  ): Promise<TaskDetail> {
    return this.hazardService.createAction(change, id, body);
  }

  @Post('hazards/:id/close')
  @Returns(HazardDto)
  closeHazard(
    @CurrentChange() change: UserChange,
    @IdParam() id: string,
    @Body() body: CloseHazardDto,
  ): Promise<Hazard> {
    return this.hazardService.closeHazard(change, id, body);
  }
}
