import type { Import } from '@toeboard/contracts';
import { useRead, type ReadResult } from '../../../shared/api';
import { defineImportRead } from '../services/import-api';

const POLL_INTERVAL_MS = 500;

/** Reads an import, and polls its progress while it runs. */
export function useImport(importId: string): ReadResult<Import> {
  const read = defineImportRead(importId);
  const isRunning = useRead(read).data?.state === 'running';
  return useRead(read, { pollMs: isRunning && POLL_INTERVAL_MS });
}
