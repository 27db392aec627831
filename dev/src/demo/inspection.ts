import {
  buildUpload,
  createInspection,
  type AnswerList,
  type TestUser,
} from '@toeboard/api/testing';
import type {
  CustomValue,
  Hazard,
  ItemKind,
  StoredFile,
  Subcontractor,
  Task,
  Template,
} from '@toeboard/contracts';
import { listItems } from '@toeboard/shared';
import { backdateClock, getRelativeDate, type Demo } from './demo';
import { INSPECTION_HISTORY, SCAFFOLD, type ActionOutcome } from './inspection-data';
import { drawPhoto, type SceneName } from './inspection-photos';

const DAYS_TO_FIX = 7;

const DEFAULT_VALUES: Record<ItemKind, CustomValue> = {
  check: 'pass',
  'yes-no': true,
  number: 42,
  choice: 'Dry',
  text: 'Banksman in place for every reversing vehicle.',
  date: null,
};

async function uploadPhoto(
  user: TestUser,
  scene: SceneName,
  state: 'defect' | 'fix',
): Promise<string> {
  const upload = buildUpload({ name: `${scene}.jpg`, content: await drawPhoto(scene, state) });
  return (await user.post<StoredFile>('/files', upload)).fileKey;
}

/** Adds Apex, its contact and the client to the audit portal. */
async function addGuests({ users, portals, apex }: Demo): Promise<Subcontractor> {
  const { admin, client, contact } = users;
  const route = `/portals/${portals.audit.id}`;
  const subcontractor = await admin.post<Subcontractor>(`${route}/subcontractors`, {
    companyId: apex.companyId,
    companyName: apex.companyName,
  });
  await admin.post(`${route}/invites`, { email: client.email, role: 'client' });
  await admin.post(`${route}/invites`, {
    email: contact.email,
    role: 'subcontractor',
    subcontractorId: subcontractor.id,
  });
  return subcontractor;
}

async function seedHistory({ server, users, portals }: Demo, apex: Subcontractor): Promise<void> {
  const { advisor, manager, member, contact } = users;
  const templates = await advisor.listAll<Template>('/inspection-templates');

  for (const [days, templateName, location, findings, firstOutcome] of INSPECTION_HISTORY) {
    const template = templates.find(({ name }) => name === templateName);
    if (!template) throw new Error(`No starter template is named ${templateName}`);
    const subcontractorId = templateName === SCAFFOLD ? apex.id : null;
    const assignee = subcontractorId ? contact : member;
    const items = listItems(template.sections);

    backdateClock(server, { days, hours: 5 });
    const answers: AnswerList = items.map(({ kind }) => DEFAULT_VALUES[kind]);
    const failures = [];
    for (const finding of findings) {
      const index = items.findIndex(({ label }) => label.startsWith(finding.labelPrefix));
      const photoKeys = [await uploadPhoto(advisor, finding.scene, 'defect')];
      answers[index] = { value: 'fail', note: finding.note, photoKeys };
      failures.push({ finding, photoKeys, itemKey: items[index]?.key });
    }
    const details = { location, subcontractorId };
    const { id } = await createInspection(advisor, portals.audit, template, answers, details);

    for (const { finding, ...fields } of failures) {
      const action = await advisor.post<Task>(`/inspections/${id}/actions`, {
        ...fields,
        title: finding.actionTitle,
        description: `${location}: ${finding.note}`,
        dueOn: getRelativeDate(DAYS_TO_FIX - days),
        assigneeUserId: assignee.id,
        subcontractorId,
      });
      const outcome: ActionOutcome = (finding === findings[0] && firstOutcome) || 'verified';
      if (outcome === 'open') continue;
      server.clock.advanceTime({ minutes: 50 });
      const addPhotoKeys = [await uploadPhoto(assignee, finding.scene, 'fix')];
      await assignee.patch(`/tasks/${action.id}`, { status: 'done', addPhotoKeys });
      if (outcome === 'verified') await manager.post(`/tasks/${action.id}/verify`);
    }
    if (firstOutcome === 'done') {
      await advisor.post(`/inspections/${id}/report`, { audience: 'portal' });
    }
  }
}

async function seedHazards({ server, users, portals }: Demo): Promise<void> {
  const { manager, member, client, contact } = users;
  const route = `/portals/${portals.audit.id}/hazards`;

  backdateClock(server, { days: 9, hours: 2 });
  const { id } = await client.post<Hazard>(route, {
    kind: 'hazard',
    description: 'Timber left across the visitor route at gate 2',
    photoKey: await uploadPhoto(client, 'walkway', 'defect'),
  });
  await manager.post(`/hazards/${id}/close`, { closingNote: 'Cleared on the spot. Thank you.' });

  backdateClock(server, { days: 1, hours: 3 });
  await contact.post(route, {
    kind: 'near_miss',
    description: 'Telehandler reversed close to our loading bay with no banksman',
  });

  backdateClock(server, { hours: 2 });
  await member.post(route, {
    kind: 'spill',
    description: 'Oil leaking from a drum behind the fuel store',
    photoKey: await uploadPhoto(member, 'drums', 'defect'),
  });
}

export async function seedInspections(demo: Demo): Promise<void> {
  backdateClock(demo.server, { days: 90 });
  await seedHistory(demo, await addGuests(demo));
  await seedHazards(demo);
}
