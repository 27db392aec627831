import { useCallback } from 'react';
import { useAppNavigation } from '../../../navigation/useAppNavigation';

interface HolderTarget {
  subcontractorId: string;
  workerId?: string | null;
  qualificationId?: string;
}

/** Returns a function that opens a company or, with `workerId`, its worker. */
export function useOpenHolder(): (target: HolderTarget) => void {
  const navigation = useAppNavigation();
  return useCallback(
    ({ subcontractorId, workerId, qualificationId }) => {
      const params = { subcontractorId, qualificationId };
      if (workerId) navigation.navigate('WorkerDetail', { ...params, workerId });
      else navigation.navigate('SubcontractorDetail', params);
    },
    [navigation],
  );
}
