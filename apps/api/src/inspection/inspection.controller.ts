import { Body, Controller, Get, Post, Query, Res } from '@nestjs/common';
import type {
  Inspection,
  InspectionDetail,
  InspectionTrends,
  Page,
  TaskDetail,
} from '@toeboard/contracts';
import type { Response } from 'express';
import { Access } from '../access/access.decorators';
import type { Grant } from '../access/grant';
import type { UserChange } from '../change/change';
import { CurrentChange, CurrentGrant, IdParam, Returns } from '../http/route.decorators';
import { sendDownload } from '../http/send-download';
import { TaskDetailDto } from '../task/dto/task.dto';
import {
  CreateInspectionDto,
  CreateItemActionDto,
  FileReportDto,
  InspectionDetailDto,
  InspectionPageDto,
  InspectionQueryDto,
  InspectionTrendsDto,
} from './dto/inspection.dto';
import { InspectionService } from './inspection.service';
import { InspectionReportService } from './report/inspection-report.service';
import { TrendsService } from './trends.service';

@Controller()
@Access('organization')
export class InspectionController {
  constructor(
    private readonly inspectionService: InspectionService,
    private readonly trends: TrendsService,
    private readonly reports: InspectionReportService,
  ) {}

  @Get('portals/:id/inspections')
  @Returns(InspectionPageDto)
  listInspections(
    @CurrentGrant() grant: Grant,
    @IdParam() portalId: string,
    @Query() query: InspectionQueryDto,
  ): Promise<Page<Inspection>> {
    return this.inspectionService.listInspections(grant, portalId, query);
  }

  @Post('portals/:id/inspections')
  @Returns(InspectionDetailDto)
  createInspection(
    @CurrentChange() change: UserChange,
    @IdParam() portalId: string,
    @Body() body: CreateInspectionDto,
  ): Promise<InspectionDetail> {
    return this.inspectionService.createInspection(change, portalId, body);
  }

  @Get('portals/:id/inspection-trends')
  @Returns(InspectionTrendsDto)
  getTrends(@CurrentGrant() grant: Grant, @IdParam() portalId: string): Promise<InspectionTrends> {
    return this.trends.getTrends(grant, portalId);
  }

  @Get('inspections/:id')
  @Returns(InspectionDetailDto)
  getInspection(@CurrentGrant() grant: Grant, @IdParam() id: string): Promise<InspectionDetail> {
    return this.inspectionService.getInspection(grant, id);
  }

  @Post('inspections/:id/actions')
  @Returns(TaskDetailDto)
  createAction(
    @CurrentChange() change: UserChange,
    @IdParam() id: string,
    @Body() body: CreateItemActionDto,
  ): Promise<TaskDetail> {
    return this.inspectionService.createAction(change, id, body);
  }

  @Get('inspections/:id/report')
  async downloadReport(
    @CurrentGrant() grant: Grant,
    @IdParam() id: string,
    @Res() response: Response,
  ): Promise<void> {
    await sendDownload(response, await this.reports.downloadReport(grant, id));
  }

  @Post('inspections/:id/report')
  @Returns(InspectionDetailDto)
  fileReport(
    @CurrentChange() change: UserChange,
    @IdParam() id: string,
    @Body() body: FileReportDto,
  ): Promise<InspectionDetail> {
    return this.reports.fileReport(change, id, body);
  }
}
