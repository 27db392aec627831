import { Module } from '@nestjs/common';
import { NotificationModule } from '../notification/notification.module';
import { TaskModule } from '../task/task.module';
import { HazardController } from './hazard.controller';
import { HazardService } from './hazard.service';

@Module({
  imports: [NotificationModule, TaskModule],
  controllers: [HazardController],
  providers: [HazardService],
})
export class HazardModule {}
