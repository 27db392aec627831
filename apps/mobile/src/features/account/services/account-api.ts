import type { DeletionEffect, Page } from '@toeboard/contracts';
import type { Api } from '../../../shared/api';

/** Not a cached read: an irreversible step must be confirmed against the current effects. */
export async function fetchDeletionEffects(api: Api): Promise<DeletionEffect[]> {
  return (await api.get<Page<DeletionEffect>>('/me/deletion-effects')).items;
}
