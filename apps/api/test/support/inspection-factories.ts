import type { CustomValue, InspectionDetail, Portal, Template } from '@toeboard/contracts';
import { randomUUID } from 'node:crypto';
import type { TestUser } from './factories';

const ITEMS_PER_SECTION = 10;

/** Creates a template of required checks, labelled `Check 1`… and keyed `item-1`…, ten to a section. */
export function createTemplate(
  admin: TestUser,
  itemCount = 3,
  name = `Checklist ${randomUUID().slice(0, 8)}`,
): Promise<Template> {
  const items = Array.from({ length: itemCount }, (_, index) => ({
    key: `item-${index + 1}`,
    label: `Check ${index + 1}`,
  }));
  const sections = Array.from({ length: Math.ceil(itemCount / ITEMS_PER_SECTION) }, (_, index) => ({
    title: `Section ${index + 1}`,
    items: items.slice(index * ITEMS_PER_SECTION, (index + 1) * ITEMS_PER_SECTION),
  }));
  return admin.post('/inspection-templates', { name, sections });
}

/** One per item, in the template's order: a bare value, or a whole answer. */
export type AnswerList = (
  CustomValue | { value: CustomValue; note?: string; photoKeys?: string[] }
)[];

export function buildInspectionBody(template: Template, answers: AnswerList, fields: object = {}) {
  const entries = template.sections
    .flatMap(({ items }) => items)
    .map(({ key }, index) => {
      const answer = answers[index];
      return [key, answer instanceof Object ? answer : { value: answer }];
    });
  return {
    templateId: template.id,
    templateVersion: template.version,
    location: 'North quay',
    answers: Object.fromEntries(entries),
    ...fields,
  };
}

export function createInspection(
  inspector: TestUser,
  portal: Portal,
  template: Template,
  answers: AnswerList,
  fields: object = {},
): Promise<InspectionDetail> {
  const body = buildInspectionBody(template, answers, fields);
  return inspector.post(`/portals/${portal.id}/inspections`, body);
}
