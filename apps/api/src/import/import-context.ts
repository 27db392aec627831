import type { CalendarDate, CustomField, QualificationType } from '@toeboard/contracts';

/** What the importer needs to know of the organization and the portal. */
export interface ImportContext {
  orgId: string;
  portalId: string;
  types: QualificationType[];
  customFields: CustomField[];
  today: CalendarDate;
}
