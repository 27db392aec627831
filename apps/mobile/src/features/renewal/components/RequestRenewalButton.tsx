import { emailSchema, type Portal } from '@toeboard/contracts';
import { can, needsSubmission } from '@toeboard/shared';
import type { ReactNode } from 'react';
import { useRead, useWrite } from '../../../shared/api';
import { useIsSmallPhone } from '../../../shared/theme';
import { Button, useDialog, usePrompt } from '../../../shared/ui';
import { useMembers } from '../../portal/hooks/useMembers';
import { defineSubcontractorRead } from '../../subcontractor/services/subcontractor-reads';
import { updateSubcontractor } from '../../subcontractor/services/subcontractor-writes';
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
  const isSmallPhone = useIsSmallPhone();
  const prompt = usePrompt();
  const openDialog = useDialog();
  const canRequest = can(portal, 'renewal.request');
  const members = useMembers(canRequest ? portal.id : undefined).data;
  const update = useWrite(updateSubcontractor, ['subcontractor']);
  const contactEmail = useRead(defineSubcontractorRead(subcontractorId)).data?.contactEmail;
  const outstanding = useRead(canRequest ? defineItemsRead(subcontractorId) : null).data;
  const items = outstanding?.items.filter(needsSubmission) ?? [];
  if (items.length === 0) return null;

  /** Resolves to the address once it is saved as `contactEmail`, or to undefined on cancel. */
  function promptForContactEmail(): Promise<string | undefined> {
    const contact = members?.find((member) => member.subcontractorId === subcontractorId);
    return prompt({
      title: 'Where should requests go?',
      message: "This is saved as the company's contact e-mail.",
      label: 'Contact e-mail',
      kind: 'email',
      schema: emailSchema,
      initialValue: contact?.email ?? '',
      confirmLabel: 'Save and continue',
      onSubmit: (email) => update.mutateAsync({ id: subcontractorId, contactEmail: email }),
    });
  }

  async function startRequest(): Promise<void> {
    const email = contactEmail ?? (await promptForContactEmail());
    if (!email) return;
    await openDialog((sheet) => (
      <RequestRenewalSheet
        {...sheet}
        subcontractorId={subcontractorId}
        email={email}
        items={items}
      />
    ));
  }

  // Without its icon, the button fits on one line with Call and E-mail.
  const icon = isSmallPhone ? undefined : 'send';
  return <Button grow compact icon={icon} label="Request renewal" onPress={startRequest} />;
}
