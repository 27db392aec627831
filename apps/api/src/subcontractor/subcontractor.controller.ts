import { Body, Controller, Delete, Get, Patch, Post, Query } from '@nestjs/common';
import type { KnownCompany, Page, Subcontractor } from '@toeboard/contracts';
import { Access } from '../access/access.decorators';
import type { Grant } from '../access/grant';
import type { UserChange } from '../change/change';
import {
  CurrentChange,
  CurrentGrant,
  IdParam,
  Returns,
  ReturnsNoContent,
} from '../http/route.decorators';
import {
  CreateSubcontractorDto,
  KnownCompanyPageDto,
  KnownCompanyQueryDto,
  SubcontractorDto,
  SubcontractorPageDto,
  SubcontractorQueryDto,
  UpdateSubcontractorDto,
} from './dto/subcontractor.dto';
import { CompanyService } from './company.service';
import { SubcontractorService } from './subcontractor.service';

@Controller()
@Access('organization')
export class SubcontractorController {
  constructor(
    private readonly companyService: CompanyService,
    private readonly subcontractorService: SubcontractorService,
  ) {}

  @Get('portals/:id/subcontractors')
  @Returns(SubcontractorPageDto)
  listSubcontractors(
    @CurrentGrant() grant: Grant,
    @IdParam() portalId: string,
    @Query() query: SubcontractorQueryDto,
  ): Promise<Page<Subcontractor>> {
    return this.subcontractorService.listSubcontractors(grant, portalId, query);
  }

  @Get('portals/:id/known-companies')
  @Returns(KnownCompanyPageDto)
  listKnownCompanies(
    @CurrentGrant() grant: Grant,
    @IdParam() portalId: string,
    @Query() query: KnownCompanyQueryDto,
  ): Promise<Page<KnownCompany>> {
    return this.companyService.listKnownCompanies(grant, portalId, query);
  }

  @Post('portals/:id/subcontractors')
  @Returns(SubcontractorDto)
  createSubcontractor(
    @CurrentChange() change: UserChange,
    @IdParam() portalId: string,
    @Body() body: CreateSubcontractorDto,
  ): Promise<Subcontractor> {
    return this.subcontractorService.createSubcontractor(change, portalId, body);
  }

  @Get('subcontractors/:id')
  @Returns(SubcontractorDto)
  getSubcontractor(@CurrentGrant() grant: Grant, @IdParam() id: string): Promise<Subcontractor> {
    return this.subcontractorService.getSubcontractor(grant, id);
  }

  @Patch('subcontractors/:id')
  @Returns(SubcontractorDto)
  updateSubcontractor(
    @CurrentChange() change: UserChange,
    @IdParam() id: string,
    @Body() body: UpdateSubcontractorDto,
  ): Promise<Subcontractor> {
    return this.subcontractorService.updateSubcontractor(change, id, body);
  }

  @Delete('subcontractors/:id')
  @ReturnsNoContent()
  removeSubcontractor(@CurrentChange() change: UserChange, @IdParam() id: string): Promise<void> {
    return this.subcontractorService.removeSubcontractor(change, id);
  }
}
