import { Module } from '@nestjs/common';
import { ComplianceModule } from '../compliance/compliance.module';
import { NotificationModule } from '../notification/notification.module';
import { ClearanceController } from './clearance.controller';
import { ClearanceService } from './clearance.service';
import { CompanyService } from './company.service';
import { SearchIndexJob } from './search-index.job';
import { SubcontractorController } from './subcontractor.controller';
import { SubcontractorService } from './subcontractor.service';

@Module({
  imports: [ComplianceModule, NotificationModule],
  controllers: [SubcontractorController, ClearanceController],
  providers: [SubcontractorService, CompanyService, ClearanceService, SearchIndexJob],
})
export class SubcontractorModule {}
