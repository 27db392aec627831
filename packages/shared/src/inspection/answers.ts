import {
  checkResultSchema,
  valueSchemaFor,
  type ChecklistItem,
  type ChecklistSection,
  type CheckResult,
  type CustomField,
  type CustomValue,
} from '@toeboard/contracts';
import { formatDate } from '../calendar';
import { CHECK_RESULT_LABELS } from './labels';

/** A checklist and its answers by item key: a draft, a request or a finished inspection. */
export interface AnsweredChecklist {
  sections: readonly ChecklistSection[];
  answers: Record<string, { value: CustomValue }>;
}

export function listItems<Item>(sections: readonly { items: readonly Item[] }[]): Item[] {
  return sections.flatMap(({ items }) => items);
}

/** A check is validated as a choice among the three results. */
function toCustomField({ kind, ...item }: ChecklistItem): CustomField {
  return kind === 'check'
    ? { ...item, kind: 'choice', options: checkResultSchema.options }
    : { ...item, kind };
}

type ValueSchema = ReturnType<typeof valueSchemaFor>;

// Building a schema costs far more than using it, and a checklist is validated after each answer.
const valueSchemas = new WeakMap<ChecklistItem, ValueSchema>();

export function getValueSchema(item: ChecklistItem): ValueSchema {
  const schema = valueSchemas.get(item) ?? valueSchemaFor(toCustomField(item));
  valueSchemas.set(item, schema);
  return schema;
}

/** Returns the items that prevent finishing: required and unanswered, or with an invalid value. */
export function findIncompleteItems({ sections, answers }: AnsweredChecklist): ChecklistItem[] {
  return listItems(sections).filter(
    (item) => !getValueSchema(item).safeParse(answers[item.key]?.value).success,
  );
}

/** Undefined for an unanswered check, and for every other kind, even a text that reads "fail". */
export function getCheckResult(item: ChecklistItem, value?: CustomValue): CheckResult | undefined {
  if (item.kind !== 'check') return undefined;
  return checkResultSchema.options.find((result) => result === value);
}

export function findItemsWithResult(
  { sections, answers }: AnsweredChecklist,
  result: CheckResult,
): ChecklistItem[] {
  return listItems(sections).filter(
    (item) => getCheckResult(item, answers[item.key]?.value) === result,
  );
}

export function formatAnswer(item: ChecklistItem, value: CustomValue = null): string {
  if (value === null) return 'Not answered';
  const result = getCheckResult(item, value);
  if (result) return CHECK_RESULT_LABELS[result];
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  return item.kind === 'date' ? formatDate(String(value)) : String(value);
}
