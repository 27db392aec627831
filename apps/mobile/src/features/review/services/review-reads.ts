import type {
  CalendarDate,
  ExpiringSubcontractor,
  FollowUp,
  HomeCounts,
  ReviewItem,
} from '@toeboard/contracts';
import { evaluateCompliance, isStaff, type RequirementResult } from '@toeboard/shared';
import {
  defineFullList,
  definePagedList,
  defineRead,
  portalList,
  type PagedList,
} from '../../../shared/api';
import { defineOfflineSubcontractors } from '../../subcontractor/services/subcontractor-reads';

/** `portal` is derived from tasks, subcontractors and qualifications, so it covers all three counts. */
export const homeCountsRead = defineRead<HomeCounts>('portal', '/home-counts');

export const followUpList = defineFullList<FollowUp>(['hazard', 'portal'], '/follow-ups');

export const reviewQueueList = definePagedList<ReviewItem>(
  ['qualification', 'subcontractor', 'worker'],
  '/review-queue',
);

/** Returns the expiring requirements, soonest first. */
export function listExpiringResults(
  subcontractor: ExpiringSubcontractor,
  today: CalendarDate,
): RequirementResult[] {
  const { results } = evaluateCompliance(subcontractor, today);
  return results.filter(({ status }) => status === 'expiring');
}

export function defineExpiringList(today: CalendarDate): PagedList<ExpiringSubcontractor> {
  return definePagedList<ExpiringSubcontractor>('subcontractor', '/expiring-subcontractors', {
    async fallback(cache) {
      const staffPortals = (await cache.get(portalList))?.filter(({ role }) => isStaff(role)) ?? [];
      const subcontractors = await cache.getAcrossPortals(defineOfflineSubcontractors);
      if (subcontractors.length === 0) return undefined;
      return subcontractors
        .filter(({ portalId }) => staffPortals.some(({ id }) => id === portalId))
        .flatMap((subcontractor) => {
          const [earliestResult] = listExpiringResults(subcontractor, today);
          return earliestResult ? { ...subcontractor, daysLeft: earliestResult.daysLeft ?? 0 } : [];
        })
        .sort((a, b) => a.daysLeft - b.daysLeft);
    },
  });
}
