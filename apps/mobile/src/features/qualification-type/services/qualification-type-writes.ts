import type { CreateQualificationType, QualificationType, Trade } from '@toeboard/contracts';
import type { Api } from '../../../shared/api';

export type TypeInput = Pick<CreateQualificationType, 'name' | 'required'> &
  Partial<CreateQualificationType>;

/** Updates the type if `id` is given, and creates one otherwise. */
export function saveType(api: Api, { id, ...fields }: TypeInput): Promise<QualificationType> {
  return id
    ? api.patch(`/qualification-types/${id}`, fields)
    : api.post('/qualification-types', { ...fields, id: api.newId() });
}

export function deleteType(api: Api, id: string): Promise<void> {
  return api.delete(`/qualification-types/${id}`);
}

/** Renames the trade if `id` is given, and creates one otherwise. */
export function saveTrade(api: Api, { id, name }: { id?: string; name: string }): Promise<Trade> {
  return id ? api.patch(`/trades/${id}`, { name }) : api.post('/trades', { name, id: api.newId() });
}

export function deleteTrade(api: Api, id: string): Promise<void> {
  return api.delete(`/trades/${id}`);
}
