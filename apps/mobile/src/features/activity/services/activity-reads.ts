import type { ActivityEntry, ActivityQuery } from '@toeboard/contracts';
import { definePagedList, type PagedList } from '../../../shared/api';

/** `portal` also changes with companies, qualifications and tasks. Messages are omitted as too frequent. */
const RESOURCES = ['portal', 'member', 'invite', 'worker', 'document', 'comment'] as const;

export function defineActivityList(
  params: Pick<ActivityQuery, 'portalId' | 'category' | 'q'>,
): PagedList<ActivityEntry> {
  return definePagedList(RESOURCES, '/activity', { params });
}
