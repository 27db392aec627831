import { Module } from '@nestjs/common';
import { MemberModule } from '../member/member.module';
import { NotificationModule } from '../notification/notification.module';
import { PortalModule } from '../portal/portal.module';
import { TaskHandoverService } from './task-handover.service';
import { TaskPhotoService } from './task-photo.service';
import { TaskQueryService } from './task-query.service';
import { TaskController } from './task.controller';
import { TaskService } from './task.service';

@Module({
  imports: [MemberModule, NotificationModule, PortalModule],
  controllers: [TaskController],
  providers: [TaskHandoverService, TaskPhotoService, TaskQueryService, TaskService],
  exports: [TaskQueryService, TaskService],
})
export class TaskModule {}
