import { Module } from '@nestjs/common';
import { NotificationModule } from '../notification/notification.module';
import { QualificationTypeModule } from '../qualification-type/qualification-type.module';
import { CommitJob } from './commit/commit.job';
import { ImportNotifier } from './commit/import-notifier';
import { ImportController } from './import.controller';
import { ImportService } from './import.service';
import { SheetPool } from './sheet-pool';

@Module({
  imports: [NotificationModule, QualificationTypeModule],
  controllers: [ImportController],
  providers: [CommitJob, ImportNotifier, ImportService, SheetPool],
})
export class ImportModule {}
