import type { Matrix, MatrixQuery } from '@toeboard/contracts';
import { useMemo } from 'react';
import { useRead } from '../../../shared/api';
import { useSession, useToday } from '../../../shared/session';
import type { QueryLike } from '../../../shared/ui';
import {
  defineOfflineSubcontractors,
  MAX_OFFLINE_SUBCONTRACTORS,
} from '../../subcontractor/services/subcontractor-reads';
import { buildCompanyMatrix, defineMatrixRead } from '../services/matrix-reads';

/** Offline, a portal's current matrix is evaluated for today from its prefetched companies. */
export function useMatrix(query: MatrixQuery): QueryLike<Matrix> {
  const { portalId, holder, asOf } = query;
  const today = useToday();
  const { isOnline } = useSession();
  const serverMatrix = useRead(defineMatrixRead(query), { tracksRefetch: true });
  const canEvaluateLocally = !isOnline && portalId !== undefined && holder === 'company' && !asOf;
  const prefetched = useRead(
    canEvaluateLocally ? defineOfflineSubcontractors(portalId) : null,
  ).data;

  const localMatrix = useMemo(() => {
    const isComplete = prefetched && prefetched.length < MAX_OFFLINE_SUBCONTRACTORS;
    return isComplete ? buildCompanyMatrix(prefetched, today) : undefined;
  }, [prefetched, today]);

  return localMatrix ? { ...serverMatrix, data: localMatrix, error: null } : serverMatrix;
}
