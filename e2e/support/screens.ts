import { portalModuleSchema } from '@toeboard/contracts';
import { screenPaths, tabPaths } from '../../apps/mobile/src/navigation/routes';

export type PathParams = Record<string, string | undefined>;

const PATH_PATTERNS: Record<string, string> = {
  ...tabPaths,
  ...screenPaths,
  ...Object.fromEntries(
    portalModuleSchema.options.map((tab) => [tab, `${screenPaths.PortalHome}?tab=${tab}`]),
  ),
};

/** Every tab, screen and portal tab. */
export const SCREEN_NAMES: string[] = Object.keys(PATH_PATTERNS);

/** Returns the screen's deep link. A parameter that `pathParams` lacks stays as `:name`. */
export function buildScreenPath(screenName: string, pathParams: PathParams): string {
  const pattern = PATH_PATTERNS[screenName];
  return `/${pattern.replace(/:(\w+)/g, (placeholder, key) => pathParams[key] ?? placeholder)}`;
}

/** For each of SCREEN_NAMES, a text that shows once it has loaded the `createScreenRecords` data. */
export const EXPECTED_TEXTS: Record<string, string | RegExp> = {
  Portals: 'Your portals',
  Tasks: /^Task Hoch/,
  Chat: /Message Hoch/,
  Notifications: 'Notifications',
  Profile: 'Devices',

  subcontractors: /^Company Hoch/,
  documents: /^Document Hoch/,
  tasks: /^Task Hoch/,
  chat: /Message Hoch/,
  inspections: /^Checklist Hoch/,

  ArchivedPortals: 'Archived portals',
  Channel: /^Message Hoch/,
  CorrectiveActions: 'Corrective actions',
  Devices: 'Where you are signed in',
  DocumentBin: 'Document bin',
  DocumentReaders: 'Read confirmations',
  DocumentViewer: 'notes.txt',
  Downloads: 'Downloads',
  ExpiringList: /^Company Hoch/,
  GateCheck: 'Gate check',
  GateLog: 'Gate log',
  HazardDetail: /^Hazard Hoch/,
  HazardForm: 'Report a hazard',
  Hazards: /^Hazard Hoch/,
  Import: 'Bring your register as it is',
  ImportDetail: 'Preview import',
  Inspection: /^Finding Hoch/,
  InspectionTrends: 'Trends',
  MessageSearch: 'Find a message',
  NewOrganization: 'New organization',
  NotificationSettings: 'Notification settings',
  OrganizationActivity: /Admin Hoch/,
  OrganizationMatrix: /^Company Hoch/,
  OrganizationPeople: /^Admin Hoch/,
  OrganizationSettings: 'Organization settings',
  PortalActivity: /Admin Hoch/,
  PortalBuilder: 'New portal',
  PortalHome: /^Company Hoch/,
  PortalMatrix: /^Type Hoch/,
  PortalMembers: 'Members',
  QualificationForm: 'Add qualification',
  QualificationTypeForm: 'New type',
  QualificationTypes: /^Type Hoch/,
  RenewalLink: '1 document to send',
  ReviewQueue: /^Optional Hoch/,
  ReviewRecord: 'Approve',
  Search: 'Find anything',
  SignInLink: 'This link is incomplete',
  StartInspection: /^Checklist Hoch/,
  SubcontractorDetail: 'days left',
  SubcontractorForm: 'New subcontractor',
  TaskDetail: /^Task Hoch/,
  TaskForm: 'New task',
  TeamForm: 'New team',
  Teams: /^Team Hoch/,
  TemplateForm: 'New checklist',
  Templates: /^Checklist Hoch/,
  Thread: /^Message Hoch/,
  Trades: 'Trades',
  UnsentWork: 'Unsent work',
  WorkerDetail: /^Worker Hoch/,
  WorkerForm: 'New worker',
  Workers: /^Worker Hoch/,
};
