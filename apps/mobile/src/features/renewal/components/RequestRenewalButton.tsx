import type { Portal } from '@toeboard/contracts';
import { can, needsSubmission } from '@toeboard/shared';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useRead } from '../../../shared/api';
import { Button, useConfirm, useDialog } from '../../../shared/ui';
import { defineSubcontractorRead } from '../../subcontractor/services/subcontractor-reads';
import { defineItemsRead } from '../services/renewal-api';
import { RequestRenewalSheet } from './RequestRenewalSheet';

interface RequestRenewalButtonProps {
  portal: Portal;
  subcontractorId: string;
}

export function RequestRenewalButton({
  portal,
  subcontractorId,
}: RequestRenewalButtonProps): ReactNode {
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const openDialog = useDialog();
  const canRequest = can(portal, 'renewal.request');
  const email = useRead(defineSubcontractorRead(subcontractorId)).data?.contactEmail;
  const outstanding = useRead(canRequest ? defineItemsRead(subcontractorId) : null).data;
  const items = outstanding?.items.filter(needsSubmission) ?? [];
  if (items.length === 0) return null;

  async function offerToAddEmail(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'No contact e-mail',
      message: "Add the company's e-mail address, then request the renewal.",
      confirmLabel: 'Add e-mail',
    });
    if (isConfirmed)
      navigation.navigate('SubcontractorForm', { portalId: portal.id, subcontractorId });
  }

  function startRequest(): Promise<unknown> {
    if (!email) return offerToAddEmail();
    return openDialog((sheet) => (
      <RequestRenewalSheet
        {...sheet}
        subcontractorId={subcontractorId}
        email={email}
        items={items}
      />
    ));
  }

  return <Button grow compact icon="send" label="Request renewal" onPress={startRequest} />;
}
