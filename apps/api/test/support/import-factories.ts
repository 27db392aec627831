import type { Import, ImportMapping, Portal } from '@toeboard/contracts';
import { buildUpload, type ApiClient, type FileContent } from './api-client';
import { waitUntil } from './wait-until';

/** A CSV of `rowCount` companies, each with one record. */
export function buildRegister(rowCount: number, expiresOn: string): FileContent {
  const rows = Array.from({ length: rowCount }, (_, index) => `Builder ${index},${expiresOn}`);
  return { name: 'register.csv', content: ['Company,Bond', ...rows].join('\n') };
}

export function uploadImport(user: ApiClient, portal: Portal, file: FileContent): Promise<Import> {
  return user.post(`/portals/${portal.id}/imports`, buildUpload(file));
}

/** Commits `draft`, by default with its guessed columns, and returns it once it is done or failed. */
export async function commitImport(
  user: ApiClient,
  draft: Import,
  mapping: Partial<ImportMapping> = {},
): Promise<Import> {
  const route = `/imports/${draft.id}`;
  await user.post(`${route}/commit`, { columns: draft.columns, ...mapping });
  await waitUntil('the import to end', async () => (await user.get(route)).state !== 'running');
  return user.get(route);
}

export async function importFile(
  user: ApiClient,
  portal: Portal,
  file: FileContent,
  mapping?: Partial<ImportMapping>,
): Promise<Import> {
  return commitImport(user, await uploadImport(user, portal, file), mapping);
}
