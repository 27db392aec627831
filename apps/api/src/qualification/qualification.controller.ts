import { Body, Controller, Get, Patch, Post, Query } from '@nestjs/common';
import type { Page, Qualification } from '@toeboard/contracts';
import { Access } from '../access/access.decorators';
import type { Grant } from '../access/grant';
import type { UserChange } from '../change/change';
import { PageQueryDto } from '../http/page-query.dto';
import { CurrentChange, CurrentGrant, IdParam, Returns } from '../http/route.decorators';
import {
  CreateQualificationDto,
  QualificationDto,
  QualificationPageDto,
  QualificationQueryDto,
  UpdateQualificationDto,
} from './dto/qualification.dto';
import { QualificationService } from './qualification.service';
import { ReviewService } from './review.service';

@Controller()
@Access('organization')
export class QualificationController {
  constructor(
    private readonly qualificationService: QualificationService,
    private readonly reviewService: ReviewService,
  ) {}

  @Get('portals/:id/qualifications')
  @Returns(QualificationPageDto)
  listPortalQualifications(
    @CurrentGrant() grant: Grant,
    @IdParam() portalId: string,
    @Query() query: PageQueryDto,
  ): Promise<Page<Qualification>> {
    return this.qualificationService.listPortalQualifications(grant, portalId, query);
  }

  @Get('subcontractors/:id/qualifications')
  @Returns(QualificationPageDto)
  listQualifications(
    @CurrentGrant() grant: Grant,
    @IdParam() subcontractorId: string,
    @Query() query: QualificationQueryDto,
  ): Promise<Page<Qualification>> {
    return this.qualificationService.listQualifications(grant, subcontractorId, query);
  }

  @Post('subcontractors/:id/qualifications')
  @Returns(QualificationDto)
  createQualification(
    @CurrentChange() change: UserChange,
    @IdParam() subcontractorId: string,
    @Body() body: CreateQualificationDto,
  ): Promise<Qualification> {
    return this.qualificationService.createQualification(change, subcontractorId, body);
  }

  @Patch('qualifications/:id')
  @Returns(QualificationDto)
  reviewQualification(
    @CurrentChange() change: UserChange,
    @IdParam() id: string,
    @Body() body: UpdateQualificationDto,
  ): Promise<Qualification> {
    return this.reviewService.reviewQualification(change, id, body);
  }
}
