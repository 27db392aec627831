import { Module } from '@nestjs/common';
import { DeliveryController } from './delivery.controller';
import { DigestMailJob } from './digest-mail.job';
import { FeedController } from './feed.controller';
import { FeedService } from './feed.service';
import { NotificationSettingsService } from './notification-settings.service';
import { NotificationTargets } from './notification-targets';
import { NotificationService } from './notification.service';
import { NotificationPurgeJob } from './purge.job';
import { PushService } from './push.service';

@Module({
  controllers: [DeliveryController, FeedController],
  providers: [
    DigestMailJob,
    FeedService,
    NotificationPurgeJob,
    NotificationService,
    NotificationSettingsService,
    NotificationTargets,
    PushService,
  ],
  exports: [NotificationService, NotificationTargets],
})
export class NotificationModule {}
