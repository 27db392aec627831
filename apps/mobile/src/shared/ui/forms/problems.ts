import type { FieldProblem } from '@toeboard/contracts';

/** Flattens react-hook-form's tree of errors into the list that the server would send. */
export function problemsIn(errors: unknown, path: readonly string[] = []): FieldProblem[] {
  if (typeof errors !== 'object' || errors === null) return [];
  if ('message' in errors && typeof errors.message === 'string') {
    return [{ path: path.join('.'), message: errors.message }];
  }
  return Object.entries(errors)
    .filter(([key]) => key !== 'ref')
    .flatMap(([key, inner]) => problemsIn(inner, [...path, key]));
}
