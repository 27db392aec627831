import type { Type } from '@nestjs/common';
import { AccountModule } from './account/account.module';
import { ActivityModule } from './activity/activity.module';
import { AuthModule } from './auth/auth.module';
import { ChatModule } from './chat/chat.module';
import { CommentModule } from './comment/comment.module';
import { ComplianceModule } from './compliance/compliance.module';
import { DocumentModule } from './document/document.module';
import { GateModule } from './gate/gate.module';
import { HazardModule } from './hazard/hazard.module';
import { ImportModule } from './import/import.module';
import { InspectionModule } from './inspection/inspection.module';
import { MeModule } from './me/me.module';
import { MemberModule } from './member/member.module';
import { NotificationModule } from './notification/notification.module';
import { OnboardingModule } from './onboarding/onboarding.module';
import { OrganizationModule } from './organization/organization.module';
import { PortalModule } from './portal/portal.module';
import { QualificationTypeModule } from './qualification-type/qualification-type.module';
import { QualificationModule } from './qualification/qualification.module';
import { RenewalModule } from './renewal/renewal.module';
import { ReportModule } from './report/report.module';
import { ReviewModule } from './review/review.module';
import { SearchModule } from './search/search.module';
import { SubcontractorModule } from './subcontractor/subcontractor.module';
import { TaskModule } from './task/task.module';
import { TeamModule } from './team/team.module';
import { WorkerModule } from './worker/worker.module';

export const FEATURE_MODULES: Type[] = [
  AccountModule,
  ActivityModule,
  AuthModule,
  ChatModule,
  CommentModule,
  ComplianceModule,
  DocumentModule,
  GateModule,
  HazardModule,
  ImportModule,
  InspectionModule,
  MeModule,
  MemberModule,
  NotificationModule,
  OnboardingModule,
  OrganizationModule,
  PortalModule,
  QualificationModule,
  QualificationTypeModule,
  RenewalModule,
  ReportModule,
  ReviewModule,
  SearchModule,
  SubcontractorModule,
  TaskModule,
  TeamModule,
  WorkerModule,
];
