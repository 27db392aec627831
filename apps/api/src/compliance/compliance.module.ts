import { Module } from '@nestjs/common';
import { NotificationModule } from '../notification/notification.module';
import { CompanyNotifier } from './company-notifier';
import { DailyRunService } from './daily-run.service';
import { ExpiryWarningService } from './expiry-warning.service';

const SERVICES = [CompanyNotifier, DailyRunService, ExpiryWarningService];

@Module({ imports: [NotificationModule], providers: SERVICES, exports: SERVICES })
export class ComplianceModule {}
