import type { Invite } from '@toeboard/contracts';
import { dateIn, formatDate, ROLE_LABELS } from '@toeboard/shared';
import type { ReactNode } from 'react';
import { useWrite } from '../../../shared/api';
import { useOrganization } from '../../../shared/session';
import { Avatar, Badge, Row, useActionSheet, useConfirm, useToast } from '../../../shared/ui';
import { resendInvite, revokeInvite } from '../services/portal-writes';

export function InviteRow({ invite }: { invite: Invite }): ReactNode {
  const { timeZone } = useOrganization();
  const showActions = useActionSheet();
  const confirm = useConfirm();
  const toast = useToast();
  const resend = useWrite(resendInvite, ['invite']);
  const revocation = useWrite(revokeInvite, ['invite']);
  const subtitle = `${ROLE_LABELS[invite.role]} · sent ${formatDate(dateIn(timeZone, invite.sentAt))}`;

  const handleResend = async (): Promise<void> => {
    await resend.mutateAsync(invite);
    toast.show(`Invite sent again to ${invite.email}`);
  };

  const handleRevoke = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: 'Revoke this invite?',
      message: `${invite.email} will not join this portal by signing in.`,
      confirmLabel: 'Revoke',
      destructive: true,
      needsConnection: true,
    });
    if (!isConfirmed) return;
    await revocation.mutateAsync(invite);
    toast.show('Invite revoked');
  };

  return (
    <Row
      singleLine
      chevron
      title={invite.email}
      subtitle={subtitle}
      leading={<Avatar round icon="mail" />}
      trailing={invite.state === 'lapsed' && <Badge tone="warning" label="Lapsed" />}
      onPress={() =>
        showActions({
          title: invite.email,
          subtitle,
          actions: [
            { label: 'Resend invite', icon: 'send', onPress: handleResend },
            { label: 'Revoke invite', icon: 'x-circle', destructive: true, onPress: handleRevoke },
          ],
        })
      }
    />
  );
}
