import {
  subcontractorQuerySchema,
  type CreateQualification,
  type Portal,
  type Qualification,
  type QualificationType,
  type Subcontractor,
  type UpdateQualification,
} from '@toeboard/contracts';
import { addDays, buildRequirements, dateIn, evaluateCompliance } from '@toeboard/shared';
import { filterSubcontractors } from '../../src/features/subcontractor/services/subcontractor-filter';
import { generateId } from '../factories';
import type { MemoryServer } from '../server/memory-server';
import { paginateRows, requireRow } from '../server/responses';

export function getRelativeDate(dayOffset: number): string {
  return addDays(dateIn('UTC', new Date()), dayOffset);
}

/** Serves one portal's subcontractors and records, with "Working at Heights" as the one required type. */
export function addSubcontractorRoutes(server: MemoryServer, portal: Portal) {
  const subcontractors: Subcontractor[] = [];
  const records: Qualification[] = [];
  const type: QualificationType = {
    id: generateId(),
    orgId: portal.orgId,
    name: 'Working at Heights',
    required: true,
    warnDays: 30,
    expires: true,
    heldBy: 'company',
    tradeIds: [],
    portalIds: [],
  };

  function listRecords(id?: string) {
    return records.filter(({ subcontractorId }) => subcontractorId === id);
  }

  function addStatus(subcontractor: Subcontractor): Subcontractor {
    const requirements = buildRequirements(
      [type],
      listRecords(subcontractor.id),
      subcontractor.waivers,
    );
    const { status, cleared } = evaluateCompliance(
      { ...subcontractor, requirements },
      getRelativeDate(0),
    );
    return { ...subcontractor, requirements, complianceStatus: status, cleared };
  }

  function getSubcontractor(id?: string) {
    return requireRow(subcontractors.find((subcontractor) => subcontractor.id === id));
  }

  function updateSubcontractor(id: string | undefined, patch: object) {
    return addStatus(Object.assign(getSubcontractor(id), patch));
  }

  function addSubcontractor(overrides: Partial<Subcontractor> = {}) {
    const subcontractor: Subcontractor = {
      id: generateId(),
      portalId: portal.id,
      companyId: generateId(),
      companyName: 'Apex Scaffold',
      trade: null,
      contactEmail: null,
      phone: null,
      customValues: {},
      complianceStatus: 'missing',
      cleared: false,
      requirements: [],
      waivers: [],
      suspension: null,
      workerCount: 0,
      updatedAt: new Date().toISOString(),
      ...overrides,
    };
    subcontractors.push(subcontractor);
    return subcontractor;
  }

  function addRecord({ id, companyId }: Subcontractor, overrides: Partial<Qualification> = {}) {
    const issuedOn = overrides.issuedOn ?? getRelativeDate(-100);
    const record: Qualification = {
      id: generateId(),
      subcontractorId: id,
      companyId,
      workerId: null,
      typeId: type.id,
      typeName: type.name,
      warnDays: type.warnDays,
      number: null,
      issuedOn,
      startsOn: issuedOn,
      expiresOn: getRelativeDate(100),
      evidenceDocId: null,
      evidence: null,
      state: 'approved',
      reason: null,
      reviewedBy: null,
      reviewedAt: null,
      reviewerName: null,
      submitterName: null,
      createdAt: new Date().toISOString(),
      ...overrides,
    };
    records.push(record);
    return record;
  }

  server.addRoute('GET /qualification-types', ({ query }) => paginateRows([type], query));
  server.addRoute('GET /trades', ({ query }) => paginateRows([], query));
  server.addRoute('GET /portals/:id/subcontractors', ({ query }) =>
    paginateRows(
      filterSubcontractors(
        subcontractors.map(addStatus),
        subcontractorQuerySchema.parse(query),
        getRelativeDate(0),
      ),
      query,
    ),
  );
  server.addRoute('GET /subcontractors/:id', ({ params }) =>
    addStatus(getSubcontractor(params.id)),
  );
  server.addRoute<object>('PATCH /subcontractors/:id', ({ params, body }) =>
    updateSubcontractor(params.id, body),
  );
  server.addRoute<object>('POST /subcontractors/:id/waivers', ({ params, body }) =>
    updateSubcontractor(params.id, { waivers: [{ ...body, since: new Date().toISOString() }] }),
  );
  server.addRoute<object>('POST /subcontractors/:id/suspension', ({ params, body }) =>
    updateSubcontractor(params.id, { suspension: { ...body, since: new Date().toISOString() } }),
  );
  server.addRoute('GET /portals/:id/qualifications', ({ query }) => paginateRows(records, query));
  server.addRoute('GET /subcontractors/:id/qualifications', ({ params, query }) =>
    paginateRows(listRecords(params.id), query),
  );
  server.addRoute<CreateQualification>(
    'POST /subcontractors/:id/qualifications',
    ({ params, body }) => addRecord(getSubcontractor(params.id), body),
  );
  server.addRoute<UpdateQualification>('PATCH /qualifications/:id', ({ params, body }) =>
    Object.assign(requireRow(records.find(({ id }) => id === params.id)), body),
  );

  return { type, addSubcontractor, addRecord };
}
