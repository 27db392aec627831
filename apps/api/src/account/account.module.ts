import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module';
import { OrganizationModule } from '../organization/organization.module';
import { PortalModule } from '../portal/portal.module';
import { ReportModule } from '../report/report.module';
import { AccountController } from './account.controller';
import { AccountDeletionService } from './account-deletion.service';
import { DataExportService } from './export/data-export.service';

@Module({
  imports: [AuthModule, OrganizationModule, PortalModule, ReportModule],
  controllers: [AccountController],
  providers: [AccountDeletionService, DataExportService],
})
export class AccountModule {}
