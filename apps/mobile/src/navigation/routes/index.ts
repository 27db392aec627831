import type { NavigatorScreenParams } from '@react-navigation/native';
import { activityPaths, type ActivityRoutes } from './activity';
import { authPaths, type AuthRoutes } from './auth';
import { chatPaths, type ChatRoutes } from './chat';
import { documentPaths, type DocumentRoutes } from './document';
import { gatePaths, type GateRoutes } from './gate';
import { hazardPaths, type HazardRoutes } from './hazard';
import { importPaths, type ImportRoutes } from './import';
import { inspectionPaths, type InspectionRoutes } from './inspection';
import { notificationPaths, type NotificationRoutes } from './notification';
import { organizationPaths, type OrganizationRoutes } from './organization';
import { portalPaths, type PortalRoutes } from './portal';
import { profilePaths, type ProfileRoutes } from './profile';
import { qualificationPaths, type QualificationRoutes } from './qualification';
import { qualificationTypePaths, type QualificationTypeRoutes } from './qualification-type';
import { renewalPaths, type RenewalRoutes } from './renewal';
import { reportPaths, type ReportRoutes } from './report';
import { reviewPaths, type ReviewRoutes } from './review';
import { searchPaths, type SearchRoutes } from './search';
import { subcontractorPaths, type SubcontractorRoutes } from './subcontractor';
import { syncPaths, type SyncRoutes } from './sync';
import { taskPaths, type TaskRoutes } from './task';
import { teamPaths, type TeamRoutes } from './team';
import { workerPaths, type WorkerRoutes } from './worker';

export type TabRoutes = {
  Portals: undefined;
  Tasks: { filter?: 'mine' | 'teams' | 'all' | 'overdue' } | undefined;
  Chat: undefined;
  Notifications: undefined;
  Profile: undefined;
};

/** Every screen that opens above the tabs, with its parameters. */
export type ScreenRoutes = ActivityRoutes &
  AuthRoutes &
  ChatRoutes &
  DocumentRoutes &
  GateRoutes &
  HazardRoutes &
  ImportRoutes &
  InspectionRoutes &
  NotificationRoutes &
  OrganizationRoutes &
  PortalRoutes &
  ProfileRoutes &
  QualificationRoutes &
  QualificationTypeRoutes &
  RenewalRoutes &
  ReportRoutes &
  ReviewRoutes &
  SearchRoutes &
  SubcontractorRoutes &
  SyncRoutes &
  TaskRoutes &
  TeamRoutes &
  WorkerRoutes;

export type RootRoutes = ScreenRoutes & { Tabs: NavigatorScreenParams<TabRoutes> | undefined };

/** The deep link of each tab. */
export const tabPaths: Record<keyof TabRoutes, string> = {
  Portals: '',
  Tasks: 'tasks',
  Chat: 'chat',
  Notifications: 'notifications',
  Profile: 'profile',
};

/** The deep link of each screen. */
export const screenPaths: Record<keyof ScreenRoutes, string> = {
  ...activityPaths,
  ...authPaths,
  ...chatPaths,
  ...documentPaths,
  ...gatePaths,
  ...hazardPaths,
  ...importPaths,
  ...inspectionPaths,
  ...notificationPaths,
  ...organizationPaths,
  ...portalPaths,
  ...profilePaths,
  ...qualificationPaths,
  ...qualificationTypePaths,
  ...renewalPaths,
  ...reportPaths,
  ...reviewPaths,
  ...searchPaths,
  ...subcontractorPaths,
  ...syncPaths,
  ...taskPaths,
  ...teamPaths,
  ...workerPaths,
};
