import type { ActivityCategory, Resource } from '@toeboard/contracts';
import {
  describeChannel,
  describeComment,
  describeDocument,
  describeMessage,
  describeTask,
} from './descriptions/collaboration';
import {
  describeCompany,
  describeImport,
  describeQualification,
  describeQualificationType,
  describeRenewal,
  describeSubcontractor,
  describeTrade,
  describeWaiver,
  describeWorker,
} from './descriptions/compliance';
import {
  createPlainDescriber,
  type AuditedChange,
  type Description,
} from './descriptions/description';
import { describeHazard, describeInspection } from './descriptions/inspection';
import {
  describeInvite,
  describeMember,
  describeOrganization,
  describePortal,
  describeTeam,
  describeUser,
} from './descriptions/organization';

interface ActivityKind {
  category: ActivityCategory;
  describe(change: AuditedChange): Description;
}

export const ACTIVITY_KINDS: Record<Resource, ActivityKind> = {
  trade: { category: 'compliance', describe: describeTrade },
  qualificationType: { category: 'compliance', describe: describeQualificationType },
  company: { category: 'compliance', describe: describeCompany },
  subcontractor: { category: 'compliance', describe: describeSubcontractor },
  qualification: { category: 'compliance', describe: describeQualification },
  waiver: { category: 'compliance', describe: describeWaiver },
  worker: { category: 'compliance', describe: describeWorker },
  import: { category: 'compliance', describe: describeImport },
  gateCheck: { category: 'compliance', describe: createPlainDescriber('a gate check of', 'made') },
  renewal: { category: 'compliance', describe: describeRenewal },
  task: { category: 'tasks', describe: describeTask },
  document: { category: 'documents', describe: describeDocument },
  comment: { category: 'discussion', describe: describeComment },
  channel: { category: 'discussion', describe: describeChannel },
  message: { category: 'discussion', describe: describeMessage },
  template: { category: 'inspections', describe: createPlainDescriber('the checklist', 'created') },
  inspection: { category: 'inspections', describe: describeInspection },
  hazard: { category: 'inspections', describe: describeHazard },
  user: { category: 'people', describe: describeUser },
  member: { category: 'people', describe: describeMember },
  invite: { category: 'people', describe: describeInvite },
  team: { category: 'people', describe: describeTeam },
  organization: { category: 'settings', describe: describeOrganization },
  portal: { category: 'settings', describe: describePortal },
  notification: {
    category: 'settings',
    describe: createPlainDescriber('the notification', 'sent'),
  },
};
