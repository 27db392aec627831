import { Module } from '@nestjs/common';
import { ComplianceModule } from '../compliance/compliance.module';
import { DocumentModule } from '../document/document.module';
import { PortalModule } from '../portal/portal.module';
import { QualificationModule } from '../qualification/qualification.module';
import { ChasingService } from './chasing.service';
import { OutstandingItemService } from './outstanding-item.service';
import { RenewalLinkController } from './renewal-link.controller';
import { RenewalLinkService } from './renewal-link.service';
import { RenewalMailJob } from './renewal-mail.job';
import { RenewalRequestService } from './renewal-request.service';
import { RenewalController } from './renewal.controller';

@Module({
  imports: [ComplianceModule, DocumentModule, PortalModule, QualificationModule],
  controllers: [RenewalController, RenewalLinkController],
  providers: [
    ChasingService,
    OutstandingItemService,
    RenewalLinkService,
    RenewalMailJob,
    RenewalRequestService,
  ],
})
export class RenewalModule {}
