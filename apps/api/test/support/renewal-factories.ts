import type { SubmittedRecord, Subcontractor } from '@toeboard/contracts';
import { buildUpload, type ApiClient, type FileContent } from './api-client';
import type { ServerEndpoint } from './factories';
import type { ReceivedMail } from './mail-inbox';

/** Returns the API route of the link in a renewal mail. */
export function getLinkRoute({ link = '' }: ReceivedMail): string {
  return `/renewal-links/${link.split('/').at(-1)}`;
}

/** Requests a renewal by hand, and resolves to the mail that it sends. */
export async function requestRenewal(
  { inbox }: ServerEndpoint,
  manager: ApiClient,
  subcontractor: Pick<Subcontractor, 'id'>,
): Promise<ReceivedMail> {
  const fromIndex = inbox.mails.length;
  const { email } = await manager.post(`/subcontractors/${subcontractor.id}/renewal-requests`);
  return inbox.waitForMail(email, /^Renewal request/, fromIndex);
}

/** Builds the multipart body of a submission through a link. */
export function buildSubmission(file: FileContent, records: SubmittedRecord[]): FormData {
  return buildUpload(file, { records: JSON.stringify(records) });
}
