import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { RenewalLink, SubmittedRecord } from '@toeboard/contracts';
import type { ApiError } from '../../../shared/api';
import { useDevice, type PickedFile } from '../../../shared/device';
import { usePublicApi } from '../../../shared/session';

export interface LinkSubmission {
  /** The same for every attempt of one form, so that a retry has no second effect. */
  idempotencyKey: string;
  file: PickedFile;
  records: SubmittedRecord[];
  onProgress(fraction: number): void;
}

interface RenewalLinkClient {
  query: UseQueryResult<RenewalLink, ApiError>;
  sendSubmission(submission: LinkSubmission): Promise<void>;
}

/** Uses neither the read cache nor the queue: they need a session, and a link must leave nothing on the device. */
export function useRenewalLink(token: string): RenewalLinkClient {
  const api = usePublicApi();
  const { files } = useDevice();
  const route = `/renewal-links/${encodeURIComponent(token)}`;
  const query = useQuery<RenewalLink, ApiError>({
    queryKey: ['renewalLink', token],
    queryFn: () => api.get(route),
    gcTime: 0,
  });

  async function sendSubmission(submission: LinkSubmission): Promise<void> {
    const { idempotencyKey, file, records, onProgress } = submission;
    const path = `renewal-uploads/${idempotencyKey}`;
    const fields = { fileName: file.fileName, records: JSON.stringify(records) };
    try {
      await files.save(file, path);
      await api
        .withOptions({ newId: () => idempotencyKey })
        .upload(`${route}/submissions`, { path, mimeType: file.mimeType, fields, onProgress });
    } finally {
      await files.remove(path);
      // Also after a failure, which can mean that the link or its items have changed.
      await query.refetch();
    }
  }

  return { query, sendSubmission };
}
