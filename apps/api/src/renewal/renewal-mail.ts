import type { RenewalItem, RenewalRequest } from '@toeboard/contracts';
import {
  counted,
  formatItemLabel,
  formatItemReason,
  LINK_LIFETIME_DAYS,
  needsSubmission,
} from '@toeboard/shared';
import type { Mail } from '../mail/mail-gateway';
import type { LoadedLink } from './renewal-link';

const MAX_LISTED_ITEMS = 50;

const SUBJECTS: Record<RenewalRequest['kind'], string> = {
  manual: 'Renewal request',
  automatic: 'Renewal reminder',
  rejection: 'Document rejected',
};

/** Omits a rejection reason that `rejectionText` already states. */
function formatItem(item: RenewalItem, rejectionText: string | null): string {
  const isStated =
    item.status === 'rejected' && rejectionText?.endsWith(`: ${item.rejectionReason}`);
  return `${formatItemLabel(item)} – ${isStated ? 'Rejected' : formatItemReason(item)}`;
}

function formatItemList(items: readonly RenewalItem[], rejectionText: string | null): string[] {
  const lines = items.slice(0, MAX_LISTED_ITEMS).map((item) => formatItem(item, rejectionText));
  const omittedCount = items.length - lines.length;
  return omittedCount > 0 ? [...lines, `And ${counted(omittedCount, 'more item')}`] : lines;
}

/** Returns null if there is neither a rejection to report nor an item left to ask for. */
export function buildRenewalMail(link: LoadedLink, url: string): Mail | null {
  const { organizationName, companyName } = link;
  const { kind, email, rejectionText } = link.request;
  const items = link.items.filter(needsSubmission);
  const mail = {
    to: email,
    subject: `${SUBJECTS[kind]} for ${companyName}, from ${organizationName}`,
    heading: rejectionText
      ? `${organizationName} could not accept a document`
      : `${organizationName} needs ${counted(items.length, 'document')} from you`,
    paragraphs: rejectionText ? [rejectionText] : [],
  };
  if (items.length === 0) return rejectionText ? mail : null;

  return {
    ...mail,
    paragraphs: [
      ...mail.paragraphs,
      `Please send a photo or PDF of the following for ${companyName}. You need no account.`,
    ],
    listItems: formatItemList(items, rejectionText),
    action: { label: 'Upload documents', url },
    footnote: `The link works for ${LINK_LIFETIME_DAYS} days. Anyone who has it can upload these items, so share it only within your company.`,
  };
}
