import type { RouteRequest } from './requests';

/** Matches a JSON field that holds an id, or an array that starts with one. */
const ID_FIELD_PATTERN = /"(\w+)":(\[?)"[0-9a-f-]{36}"/g;

/** Returns the name of each field of `request` that holds an id, at any depth. */
export function listRequestIdFields(request: RouteRequest): string[] {
  return [...JSON.stringify(request).matchAll(ID_FIELD_PATTERN)].map(([, name = '']) => name);
}

/** Returns a copy of `request` with `id` in the field called `fieldName`. */
export function replaceId(request: RouteRequest, fieldName: string, id: string): RouteRequest {
  const json = JSON.stringify(request).replace(ID_FIELD_PATTERN, (field, name, bracket) =>
    name === fieldName ? `"${name}":${bracket}"${id}"` : field,
  );
  return JSON.parse(json);
}
