import { Body, Controller, Delete, Post } from '@nestjs/common';
import type { Subcontractor } from '@toeboard/contracts';
import { Access } from '../access/access.decorators';
import type { UserChange } from '../change/change';
import { CurrentChange, IdParam, Returns } from '../http/route.decorators';
import { CreateSuspensionDto, CreateWaiverDto, SubcontractorDto } from './dto/subcontractor.dto';
import { ClearanceService } from './clearance.service';

@Controller('subcontractors/:id')
@Access('organization')
export class ClearanceController {
  constructor(private readonly clearanceService: ClearanceService) {}

  @Post('waivers')
  @Returns(SubcontractorDto)
  createWaiver(
    @CurrentChange() change: UserChange,
    @IdParam() id: string,
    @Body() body: CreateWaiverDto,
  ): Promise<Subcontractor> {
    return this.clearanceService.createWaiver(change, id, body);
  }

  @Delete('waivers/:typeId')
  @Returns(SubcontractorDto)
  deleteWaiver(
    @CurrentChange() change: UserChange,
    @IdParam() id: string,
    @IdParam('typeId') typeId: string,
  ): Promise<Subcontractor> {
    return this.clearanceService.deleteWaiver(change, id, typeId);
  }

  @Post('suspension')
  @Returns(SubcontractorDto)
  createSuspension(
    @CurrentChange() change: UserChange,
    @IdParam() id: string,
    @Body() body: CreateSuspensionDto,
  ): Promise<Subcontractor> {
    return this.clearanceService.createSuspension(change, id, body);
  }

  @Delete('suspension')
  @Returns(SubcontractorDto)
  deleteSuspension(
    @CurrentChange() change: UserChange,
    @IdParam() id: string,
  ): Promise<Subcontractor> {
    return this.clearanceService.deleteSuspension(change, id);
  }
}
