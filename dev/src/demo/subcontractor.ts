import {
  addQualification,
  addSubcontractor,
  createQualificationType,
  uploadDocument,
  type TestUser,
} from '@toeboard/api/testing';
import type { Qualification, Subcontractor, Trade } from '@toeboard/contracts';
import { buildCertificatePdf } from './certificate';
import { backdateClock, getRelativeDate, type Demo } from './demo';
import {
  COMPENSATION,
  DEMO_COMPANIES,
  DEMO_TYPES,
  HEIGHTS,
  LIABILITY,
  LICENCE,
  type DemoCompany,
  type DemoType,
} from './subcontractor-data';

/** Later companies' records have no evidence, as after an import. Uploads dominate the seeding time. */
const EVIDENCED_COMPANY_COUNT = 6;

type SavedType = DemoType & { id: string };

interface Certificate {
  subcontractor: Subcontractor;
  type: SavedType;
  /** Days from today until it expires. It was issued a year before that. */
  expiryOffset: number;
  state: 'approved' | 'pending';
  hasEvidence: boolean;
}

async function seedTypes(admin: TestUser): Promise<SavedType[]> {
  const tradeNames = [...new Set(DEMO_COMPANIES.map(([, trade]) => trade))];
  const trades = await Promise.all(
    tradeNames.map((name) => admin.post<Trade>('/trades', { name })),
  );
  await createQualificationType(admin, { name: 'Safety policy', required: false, expires: false });
  return Promise.all(
    DEMO_TYPES.map(async (type) => {
      const tradeIds = trades.filter(({ name }) => type.trades?.includes(name)).map(({ id }) => id);
      const { id } = await createQualificationType(admin, {
        name: type.name,
        warnDays: type.warnDays,
        tradeIds,
      });
      return { ...type, id };
    }),
  );
}

/** Adds a company to each of its portals, and returns its subcontractor on the first. */
async function seedCompany(
  demo: Demo,
  [companyName, trade, portalKeys]: DemoCompany,
  index: number,
): Promise<Subcontractor> {
  const details = {
    companyName,
    trade,
    contactEmail: `office@${companyName.toLowerCase().replaceAll(' ', '-')}.example`,
    phone: `+44 20 7946 0${101 + index}`,
  };
  const harborValues = {
    area: index % 2 ? 'North quay' : 'South quay',
    crew: 3 + (index % 9),
    inducted: index % 7 !== 1,
  };

  let first = companyName === demo.apex.companyName ? demo.apex : undefined;
  for (const portalKey of portalKeys) {
    const portal = demo.portals[portalKey];
    if (portal.id === first?.portalId) continue;
    const customValues = portalKey === 'harbor' ? harborValues : {};
    const added = await addSubcontractor(demo.users.admin, portal, {
      ...details,
      customValues,
      companyId: first?.companyId,
    });
    first ??= added;
  }
  if (!first) throw new Error(`portalKeys of "${companyName}" is empty`);
  return first;
}

async function seedCertificate(
  user: TestUser,
  { subcontractor, type, expiryOffset, state, hasEvidence }: Certificate,
): Promise<Qualification> {
  const { id: subcontractorId, portalId, companyName } = subcontractor;
  const issuedOn = getRelativeDate(expiryOffset - 364);
  const expiresOn = getRelativeDate(expiryOffset);
  const number = `${type.numberPrefix}-${20_000 + expiryOffset * 131 + companyName.length * 17}`;
  const fields = { issuedOn, expiresOn, number, state };
  if (!hasEvidence) return addQualification(user, subcontractor, type, fields);

  const content = await buildCertificatePdf({
    ...fields,
    typeName: type.name,
    holderName: companyName,
    issuer: type.issuer,
  });
  const evidence = await uploadDocument(
    user,
    { id: portalId },
    { title: `${type.name} for ${companyName}`, subcontractorId, isEvidence: true },
    { name: `${number}.pdf`, content },
  );
  return addQualification(user, subcontractor, type, { ...fields, evidenceDocId: evidence.id });
}

/** Adds the submissions, rejection, waiver and suspension of the last few days. */
async function seedRecentActivity(
  demo: Demo,
  subcontractors: Subcontractor[],
  types: SavedType[],
): Promise<void> {
  const { manager, member } = demo.users;

  function findPair(
    companyName: string,
    typeName: string,
  ): Pick<Certificate, 'subcontractor' | 'type'> {
    const subcontractor = subcontractors.find((candidate) => candidate.companyName === companyName);
    const type = types.find(({ name }) => name === typeName);
    if (!subcontractor || !type)
      throw new Error(`Unknown companyName "${companyName}" or typeName "${typeName}"`);
    return { subcontractor, type };
  }

  function submitCertificate(
    companyName: string,
    typeName: string,
    expiryOffset: number,
  ): Promise<Qualification> {
    return seedCertificate(member, {
      ...findPair(companyName, typeName),
      expiryOffset,
      state: 'pending',
      hasEvidence: true,
    });
  }

  backdateClock(demo.server, { days: 4 });
  const rejected = await submitCertificate('Brightwater Civil', LIABILITY, 300);
  await manager.patch(`/qualifications/${rejected.id}`, {
    state: 'rejected',
    reason: 'The schedule page with the cover limit is missing.',
  });
  const waived = findPair('Larkfield Glazing', HEIGHTS);
  await manager.post(`/subcontractors/${waived.subcontractor.id}/waivers`, {
    typeId: waived.type.id,
    until: getRelativeDate(14),
    reason: 'Ground-floor frames only until the course is done.',
  });

  backdateClock(demo.server, { days: 3, minutes: 95 });
  await submitCertificate('Fenwick Roofing', LIABILITY, 387);

  backdateClock(demo.server, { days: 2, minutes: 20 });
  await submitCertificate('Tidewall Marine', COMPENSATION, 370);

  backdateClock(demo.server, { days: 1, minutes: 140 });
  const suspended = findPair('Redfern Haulage', LIABILITY).subcontractor;
  await manager.post(`/subcontractors/${suspended.id}/suspension`, {
    reason: 'Reversed through the yard gate without a banksman.',
  });
  await submitCertificate('Dunlin Cladding', COMPENSATION, 350);

  backdateClock(demo.server, { days: 1, minutes: 35 });
  await submitCertificate('Kestrel Electrical', LICENCE, 362);
}

export async function seedSubcontractors(demo: Demo): Promise<void> {
  const { admin, manager } = demo.users;
  backdateClock(demo.server, { days: 100 });
  const types = await seedTypes(admin);
  await admin.patch(`/subcontractors/${demo.apex.id}`, {
    customValues: { area: 'North quay', crew: 6, inducted: true },
  });

  const subcontractors = await Promise.all(
    DEMO_COMPANIES.map(async (company, index) => {
      const [, trade, , expiryOffsets = {}] = company;
      const subcontractor = await seedCompany(demo, company, index);
      const requiredTypes = types.filter(({ trades }) => trades?.includes(trade) ?? true);
      for (const [typeIndex, type] of requiredTypes.entries()) {
        if (expiryOffsets[type.name] === null) continue;
        const expiryOffset = expiryOffsets[type.name] ?? 62 + ((index * 47 + typeIndex * 83) % 200);
        await seedCertificate(index % 3 ? manager : admin, {
          subcontractor,
          type,
          expiryOffset,
          state: 'approved',
          hasEvidence: index < EVIDENCED_COMPANY_COUNT,
        });
      }
      return subcontractor;
    }),
  );
  await seedRecentActivity(demo, subcontractors, types);
}
