import { hashKey } from '@tanstack/react-query';

/**
 * Returns the entries of `values` that differ from `initialValues`, so that saving an edit form does
 * not revert another user's concurrent change. The comparison is deep, and null equals undefined.
 */
export function omitUnchangedFields<Values extends object>(
  values: Values,
  initialValues: { readonly [Key in keyof NoInfer<Values>]?: unknown } = {},
): Partial<Values> {
  const changedEntries = Object.entries(values).filter(
    ([key, value]) => hashKey([value]) !== hashKey([initialValues[key as keyof Values]]),
  );
  return Object.fromEntries(changedEntries) as Partial<Values>;
}
