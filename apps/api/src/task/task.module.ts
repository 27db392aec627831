import { Module } from '@nestjs/common';
import { MemberModule } from '../member/member.module';
import { NotificationModule } from '../notification/notification.module';
import { PortalModule } from '../portal/portal.module';
import { CorrectiveActionService } from './corrective-action.service';
import { TaskHandoverService } from './task-handover.service';
import { TaskPhotoService } from './task-photo.service';
import { TaskQueryService } from './task-query.service';
import { TaskController } from './task.controller';
import { TaskService } from './task.service';

@Module({
  imports: [MemberModule, NotificationModule, PortalModule],
  controllers: [TaskController],
  providers: [
    CorrectiveActionService,
    TaskHandoverService,
    TaskPhotoService,
    TaskQueryService,
    TaskService,
  ],
  exports: [CorrectiveActionService, TaskQueryService],
})
export class TaskModule {}
