import { Controller, Get, Query, Res } from '@nestjs/common';
import type { Matrix } from '@toeboard/contracts';
import type { Response } from 'express';
import { Access } from '../access/access.decorators';
import type { Grant } from '../access/grant';
import { CurrentGrant, IdParam, Returns } from '../http/route.decorators';
import { sendDownload } from '../http/send-download';
import { AuditPackService } from './audit-pack/audit-pack.service';
import {
  AsOfQueryDto,
  ExportQueryDto,
  MatrixDto,
  MatrixExportQueryDto,
  MatrixQueryDto,
  QualificationExportQueryDto,
} from './dto/report.dto';
import { ReportService } from './report.service';

@Controller()
@Access('organization')
export class ReportController {
  constructor(
    private readonly reports: ReportService,
    private readonly auditPacks: AuditPackService,
  ) {}

  @Get('matrix')
  @Returns(MatrixDto)
  getMatrix(@CurrentGrant() grant: Grant, @Query() query: MatrixQueryDto): Promise<Matrix> {
    return this.reports.getMatrix(grant, query);
  }

  @Get('exports/matrix')
  async exportMatrix(
    @CurrentGrant() grant: Grant,
    @Query() query: MatrixExportQueryDto,
    @Res() response: Response,
  ): Promise<void> {
    await sendDownload(response, await this.reports.exportMatrix(grant, query));
  }

  @Get('exports/subcontractors')
  async exportSubcontractors(
    @CurrentGrant() grant: Grant,
    @Query() query: ExportQueryDto,
    @Res() response: Response,
  ): Promise<void> {
    await sendDownload(response, await this.reports.exportSubcontractors(grant, query));
  }

  @Get('exports/qualifications')
  async exportQualifications(
    @CurrentGrant() grant: Grant,
    @Query() query: QualificationExportQueryDto,
    @Res() response: Response,
  ): Promise<void> {
    await sendDownload(response, await this.reports.exportQualifications(grant, query));
  }

  @Get('exports/tasks')
  async exportTasks(
    @CurrentGrant() grant: Grant,
    @Query() query: ExportQueryDto,
    @Res() response: Response,
  ): Promise<void> {
    await sendDownload(response, await this.reports.exportTasks(grant, query));
  }

  @Get('portals/:id/audit-pack')
  async exportPortalPack(
    @CurrentGrant() grant: Grant,
    @IdParam() portalId: string,
    @Query() query: AsOfQueryDto,
    @Res() response: Response,
  ): Promise<void> {
    await sendDownload(response, await this.auditPacks.createPortalPack(grant, portalId, query));
  }

  @Get('subcontractors/:id/audit-pack')
  async exportCompanyPack(
    @CurrentGrant() grant: Grant,
    @IdParam() id: string,
    @Query() query: AsOfQueryDto,
    @Res() response: Response,
  ): Promise<void> {
    await sendDownload(response, await this.auditPacks.createCompanyPack(grant, id, query));
  }
}
