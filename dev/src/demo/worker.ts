import {
  addQualification,
  addWorker,
  buildUpload,
  createQualificationType,
  uploadDocument,
  type TestUser,
} from '@toeboard/api/testing';
import type {
  QualificationType,
  StoredFile,
  Subcontractor,
  Trade,
  Worker,
} from '@toeboard/contracts';
import sharp from 'sharp';
import { buildCertificatePdf } from './certificate';
import { backdateClock, getRelativeDate, type Demo } from './demo';

const INDUCTION = 'Site induction';
const CONFINED_SPACE = 'Confined Space';
const HARNESS = 'Harness training';

/** The trades that require each type. Empty means all. */
const TRADES_BY_TYPE: Record<string, string[]> = {
  [INDUCTION]: [],
  [CONFINED_SPACE]: ['Lifting', 'Marine works'],
  [HARNESS]: ['Scaffolding', 'Steel erection'],
};

/** `expiryOffsets` gives days until expiry by type name, or null for no record. Any other type is valid for months. */
type DemoWorker = [name: string, expiryOffsets?: Record<string, number | null>];

const WORKERS_BY_COMPANY: Record<string, DemoWorker[]> = {
  'Apex Scaffold': [
    ['Lead Scaffolder'],
    ['Advanced Scaffolder', { [HARNESS]: 12 }],
    ['Apprentice Scaffolder', { [HARNESS]: null }],
    ['Scaffold Inspector'],
    ['Scaffold Labourer'],
    ['Yard Driver'],
  ],
  'Delta Cranes': [
    ['Crane Operator'],
    ['Lead Rigger', { [CONFINED_SPACE]: -5 }],
    ['Second Rigger'],
    ['Slinger Signaller'],
    ['Crane Mechanic'],
    ['Lift Planner'],
    ['Relief Operator'],
  ],
  'Ironside Steel': [['Steel Erector'], ['Site Welder', { [INDUCTION]: 6 }], ['Bolting Hand']],
  'Kestrel Electrical': [['Lead Electrician'], ['Cable Jointer']],
  'Redfern Haulage': [['Tipper Driver']],
  'Saltmarsh Diving': [['Dive Supervisor'], ['Standby Diver', { [INDUCTION]: null }]],
};

const HELMET_COLORS = ['#FFC800', '#F2F2F0', '#3B82D6', '#F2762E'];
const SKIN_COLORS = ['#E9B996', '#8D5A3B', '#C68B62', '#5E3B28', '#F1CDB0'];

/** Draws a faceless figure in a helmet and a high-visibility vest. */
function drawPortrait(index: number): Promise<Buffer> {
  const helmet = HELMET_COLORS[index % HELMET_COLORS.length];
  const skin = SKIN_COLORS[index % SKIN_COLORS.length];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="320" height="320" viewBox="0 0 80 80">
    <rect width="80" height="80" fill="#9FB0BF"/>
    <path d="M8 80c0-16 12-22 32-22s32 6 32 22z" fill="#F2762E"/>
    <path d="M23 61v19h5V59zM57 61v19h-5V59z" fill="#E6E8EA"/>
    <path d="M34 50h12v9l-6 7-6-7z" fill="${skin}"/>
    <ellipse cx="40" cy="38" rx="13" ry="16" fill="${skin}"/>
    <path d="M25 30a15 16 0 0 1 30 0h3v4H22v-4z" fill="${helmet}"/>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

async function seedTypes(admin: TestUser): Promise<void> {
  const trades = await admin.listAll<Trade>('/trades');
  for (const [name, tradeNames] of Object.entries(TRADES_BY_TYPE)) {
    const tradeIds = trades.filter((trade) => tradeNames.includes(trade.name)).map(({ id }) => id);
    await createQualificationType(admin, { name, heldBy: 'worker', tradeIds });
  }
}

async function seedWorker(
  manager: TestUser,
  company: Subcontractor,
  [name, expiryOffsets = {}]: DemoWorker,
  index: number,
): Promise<Worker> {
  const upload = buildUpload({ name: 'portrait.jpg', content: await drawPortrait(index) });
  const { fileKey: photoKey } = await manager.post<StoredFile>('/files', upload);
  const worker = await addWorker(manager, company, { name, trade: company.trade, photoKey });
  for (const [typeIndex, { typeId, name: typeName }] of worker.requirements.entries()) {
    if (expiryOffsets[typeName] === null) continue;
    const expiryOffset = expiryOffsets[typeName] ?? 70 + ((index * 37 + typeIndex * 91) % 220);
    await addQualification(
      manager,
      company,
      { id: typeId },
      {
        workerId: worker.id,
        issuedOn: getRelativeDate(expiryOffset - 364),
        expiresOn: getRelativeDate(expiryOffset),
      },
    );
  }
  return worker;
}

async function submitHarnessRecord({ users, portals, apex }: Demo, worker: Worker): Promise<void> {
  const types = await users.contact.listAll<QualificationType>('/qualification-types');
  const type = types.find(({ name }) => name === HARNESS);
  if (!type) throw new Error(`No qualification type is named "${HARNESS}"`);
  const issuedOn = getRelativeDate(-1);
  const expiresOn = getRelativeDate(363);
  const content = await buildCertificatePdf({
    typeName: HARNESS,
    holderName: worker.name,
    issuedOn,
    expiresOn,
    issuer: 'Example Safety Council',
  });
  const evidence = await uploadDocument(
    users.contact,
    portals.harbor,
    { title: `${HARNESS} for ${worker.name}`, subcontractorId: apex.id, isEvidence: true },
    { name: 'harness-training.pdf', content },
  );
  await addQualification(users.contact, apex, type, {
    workerId: worker.id,
    issuedOn,
    expiresOn,
    evidenceDocId: evidence.id,
    state: 'pending',
  });
}

export async function seedWorkers(demo: Demo): Promise<void> {
  const { admin, manager } = demo.users;
  backdateClock(demo.server, { days: 60 });
  await seedTypes(admin);

  const companies = await manager.listAll<Subcontractor>(
    `/portals/${demo.portals.harbor.id}/subcontractors`,
  );
  const workers = await Promise.all(
    companies
      .flatMap((company) =>
        (WORKERS_BY_COMPANY[company.companyName] ?? []).map((worker) => ({ company, worker })),
      )
      .map(({ company, worker }, index) => seedWorker(manager, company, worker, index)),
  );

  backdateClock(demo.server, { hours: 5 });
  for (const worker of workers) {
    const route = `/subcontractors/${worker.subcontractorId}/workers/${worker.id}`;
    if (worker.name === 'Relief Operator') await manager.delete(route);
    if (worker.name === 'Yard Driver') await manager.delete(`${route}/card`);
    if (worker.name === 'Apprentice Scaffolder') await submitHarnessRecord(demo, worker);
  }
}
