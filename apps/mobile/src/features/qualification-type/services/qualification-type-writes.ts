import type {
  CreateQualificationType,
  QualificationType,
  Trade,
  UpdateQualificationType,
} from '@toeboard/contracts';
import type { Api } from '../../../shared/api';

export type TypeInput = Pick<CreateQualificationType, 'name' | 'required'> &
  Partial<CreateQualificationType>;

export function createType(api: Api, input: TypeInput): Promise<QualificationType> {
  return api.post('/qualification-types', { ...input, id: api.newId() });
}

export function updateType(
  api: Api,
  { id, ...patch }: UpdateQualificationType & { id: string },
): Promise<QualificationType> {
  return api.patch(`/qualification-types/${id}`, patch);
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
