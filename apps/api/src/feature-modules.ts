import type { Type } from '@nestjs/common';
import { AuthModule } from './auth/auth.module';
import { ChatModule } from './chat/chat.module';
import { MeModule } from './me/me.module';
import { MemberModule } from './member/member.module';
import { NotificationModule } from './notification/notification.module';
import { OrganizationModule } from './organization/organization.module';
import { PortalModule } from './portal/portal.module';
import { TaskModule } from './task/task.module';
import { TeamModule } from './team/team.module';

export const FEATURE_MODULES: Type[] = [
  AuthModule,
  ChatModule,
  MeModule,
  MemberModule,
  NotificationModule,
  OrganizationModule,
  PortalModule,
  TaskModule,
  TeamModule,
];
