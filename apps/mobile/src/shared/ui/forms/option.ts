import type { IconName } from '../basics/Icon';

export interface Option<Value = string> {
  value: Value;
  label: string;
  detail?: string;
  icon?: IconName;
  /** A heading in a picker sheet, such as "Teams". */
  section?: string;
}

/** Options from a table of labels, in the table's order. */
export function createOptions<Value extends string>(
  labels: Record<Value, string>,
): Option<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}
