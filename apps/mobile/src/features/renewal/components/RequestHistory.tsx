import type { Portal } from '@toeboard/contracts';
import { can, isStaff } from '@toeboard/shared';
import type { ReactNode } from 'react';
import { usePagedList, useWrite } from '../../../shared/api';
import { Row, RowGroup, Section, useConfirm, useToast } from '../../../shared/ui';
import { defineRequestList, revokeLinks } from '../services/renewal-api';
import { RequestRow } from './RequestRow';

interface RequestHistoryProps {
  portal: Portal;
  subcontractorId: string;
}

/** What was sent to the company from this portal, newest first. */
export function RequestHistory({ portal, subcontractorId }: RequestHistoryProps): ReactNode {
  const confirm = useConfirm();
  const toast = useToast();
  const requests = usePagedList(isStaff(portal.role) ? defineRequestList(subcontractorId) : null);
  const revocation = useWrite(revokeLinks, ['renewal']);
  if (requests.items.length === 0) return null;
  const canRevoke =
    can(portal, 'renewal.request') &&
    requests.items.some(({ linkState }) => linkState === 'active');

  async function confirmRevocation(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Revoke the upload links?',
      message:
        'Every link sent to this company from this portal stops working. What it has already uploaded stays.',
      confirmLabel: 'Revoke',
      destructive: true,
      needsConnection: true,
    });
    if (!isConfirmed) return;
    revocation.mutate(subcontractorId, {
      onSuccess: () => toast.show('Links revoked'),
      onError: (error) => toast.error(error),
    });
  }

  return (
    <Section
      title="Renewal requests"
      action={canRevoke && { label: 'Revoke links', onPress: confirmRevocation }}
    >
      <RowGroup>
        {requests.items.map((request) => (
          <RequestRow key={request.id} request={request} />
        ))}
        {requests.hasNextPage && (
          <Row
            color="accent"
            icon="chevron-down"
            title="Show earlier requests"
            onPress={() => requests.fetchNextPage()}
          />
        )}
      </RowGroup>
    </Section>
  );
}
