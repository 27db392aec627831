import {
  calendarDateSchema,
  FUTURE_DATE_ERROR,
  type CalendarDate,
  type Holder,
  type Portal,
  type PortalModule,
} from '@toeboard/contracts';
import { MATRIX_TITLES } from '@toeboard/shared';
import { z } from 'zod';

export const exportKindSchema = z.enum([
  'auditPack',
  'company',
  'worker',
  'qualifications',
  'subcontractors',
  'tasks',
]);
/** `company` and `worker` are the matrices of those holders. */
export type ExportKind = z.infer<typeof exportKindSchema>;

/** With no `portal`, every active portal. With `company`, only that company's audit pack. */
export interface ExportScope {
  portal?: Portal;
  company?: { subcontractorId: string; name: string };
}

interface ExportDefinition {
  title: string;
  description: string;
  module: PortalModule;
  supportsAsOf: boolean;
  holder?: Holder;
}

export const EXPORTS: Record<ExportKind, ExportDefinition> = {
  auditPack: {
    title: 'Audit pack',
    description:
      'One ZIP: a PDF report that is fit for a client, and the register and evidence that you may see.',
    module: 'subcontractors',
    supportsAsOf: true,
  },
  company: {
    title: MATRIX_TITLES.company,
    description: 'A row for each company, and a column for each requirement.',
    module: 'subcontractors',
    supportsAsOf: true,
    holder: 'company',
  },
  worker: {
    title: MATRIX_TITLES.worker,
    description: 'A row for each worker, and a column for each requirement.',
    module: 'subcontractors',
    supportsAsOf: true,
    holder: 'worker',
  },
  qualifications: {
    title: 'Qualifications',
    description: 'A row for each record, with its number, dates and standing.',
    module: 'subcontractors',
    supportsAsOf: true,
  },
  subcontractors: {
    title: 'Subcontractors',
    description: 'A row for each company, with its details and status.',
    module: 'subcontractors',
    supportsAsOf: false,
  },
  tasks: {
    title: 'Tasks',
    description: 'Every task that you can see, open or closed.',
    module: 'tasks',
    supportsAsOf: false,
  },
};

export function listExportKinds({ portal, company }: ExportScope): ExportKind[] {
  if (company) return ['auditPack'];
  if (!portal) return exportKindSchema.options.filter((kind) => kind !== 'auditPack');
  return exportKindSchema.options
    .filter((kind) => portal.modules.includes(EXPORTS[kind].module))
    .filter((kind) => kind !== 'worker' || portal.role !== 'client');
}

export function getExportRoute(kind: ExportKind, { portal, company }: ExportScope): string {
  if (company) return `/subcontractors/${company.subcontractorId}/audit-pack`;
  if (portal && kind === 'auditPack') return `/portals/${portal.id}/audit-pack`;
  return EXPORTS[kind].holder ? '/exports/matrix' : `/exports/${kind}`;
}

export function buildAsOfSchema(today: CalendarDate): typeof calendarDateSchema {
  return calendarDateSchema.refine((date) => date <= today, FUTURE_DATE_ERROR);
}
