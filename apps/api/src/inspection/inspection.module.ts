import { Module } from '@nestjs/common';
import { DocumentModule } from '../document/document.module';
import { NotificationModule } from '../notification/notification.module';
import { PdfModule } from '../output/pdf/pdf.module';
import { PortalModule } from '../portal/portal.module';
import { TaskModule } from '../task/task.module';
import { InspectionController } from './inspection.controller';
import { InspectionService } from './inspection.service';
import { InspectionReportService } from './report/inspection-report.service';
import { TemplateController } from './template.controller';
import { TemplateService } from './template.service';
import { TrendsService } from './trends.service';

@Module({
  imports: [DocumentModule, NotificationModule, PdfModule, PortalModule, TaskModule],
  controllers: [InspectionController, TemplateController],
  providers: [InspectionReportService, InspectionService, TemplateService, TrendsService],
})
export class InspectionModule {}
