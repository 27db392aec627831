import { hashKey, useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Resource } from '@toeboard/contracts';
import { useRef } from 'react';
import type { ApiError } from './api-error';
import type { Api } from './client';
import { useApi, useCache } from './context';

/**
 * A write that needs the server's answer now. Trying the same input again after a failure repeats
 * its ids and idempotency keys, so a reply that was lost never makes a second record.
 */
export function useWrite<Input = void, Result = unknown>(
  write: (api: Api, input: Input) => Promise<Result>,
  changes: readonly Resource[],
): UseMutationResult<Result, ApiError, Input> {
  const api = useApi();
  const cache = useCache();
  const unfinished = useRef<{ input: string; ids: string[] }>(null);

  return useMutation({
    async mutationFn(input: Input) {
      const hash = hashKey([input]);
      if (unfinished.current?.input !== hash) unfinished.current = { input: hash, ids: [] };
      const { ids } = unfinished.current;
      let used = 0;
      const result = await write(api.with({ newId: () => (ids[used++] ??= api.newId()) }), input);
      if (unfinished.current?.ids === ids) unfinished.current = null;
      await cache.invalidate(changes);
      return result;
    },
  });
}
