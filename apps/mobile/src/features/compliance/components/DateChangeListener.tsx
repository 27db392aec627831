import { useEffect, useRef } from 'react';
import { useCache } from '../../../shared/api';
import { useToday } from '../../../shared/session';

/** Refetches statuses and counts at local midnight, when they change without any write. */
export function DateChangeListener(): null {
  const cache = useCache();
  const today = useToday();
  const previousDate = useRef(today);
  useEffect(() => {
    if (previousDate.current !== today) void cache.invalidate(['subcontractor']);
    previousDate.current = today;
  }, [cache, today]);
  return null;
}
