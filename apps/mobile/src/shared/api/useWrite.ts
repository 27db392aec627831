import { hashKey, useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Resource } from '@toeboard/contracts';
import { useRef } from 'react';
import type { ApiError } from './api-error';
import type { Api } from './client';
import { useApi, useCache } from './context';

/**
 * An online-only write. Retrying the same input after a failure reuses its record ids and
 * idempotency keys, so a lost response never creates a duplicate.
 */
export function useWrite<Input = void, Result = unknown>(
  write: (api: Api, input: Input) => Promise<Result>,
  invalidates: readonly Resource[],
): UseMutationResult<Result, ApiError, Input> {
  const api = useApi();
  const cache = useCache();
  const lastAttempt = useRef<{ inputHash: string; ids: string[] }>(null);

  return useMutation({
    async mutationFn(input: Input) {
      const inputHash = hashKey([input]);
      if (lastAttempt.current?.inputHash !== inputHash)
        lastAttempt.current = { inputHash, ids: [] };
      const { ids } = lastAttempt.current;
      let idIndex = 0;
      const newId = (): string => (ids[idIndex++] ??= api.newId());
      const result = await write(api.withOptions({ newId }), input);
      if (lastAttempt.current?.ids === ids) lastAttempt.current = null;
      await cache.invalidate(invalidates);
      return result;
    },
  });
}
