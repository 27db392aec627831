import type { Portal, PortalMember } from '@toeboard/contracts';
import { can, joinDetails } from '@toeboard/shared';
import type { ReactNode } from 'react';
import { useMe } from '../../../shared/session';
import { Avatar, Badge, Row, useActionSheet, useDialog } from '../../../shared/ui';
import { ChangeRoleSheet, RemoveMemberSheet } from './MemberSheets';

export function MemberRow({ portal, member }: { portal: Portal; member: PortalMember }): ReactNode {
  const me = useMe();
  const showActions = useActionSheet();
  const openDialog = useDialog();
  const isEditable = can(portal, 'member.manage') && !member.isAdmin;

  const openMenu = (): void =>
    void showActions({
      title: member.displayName,
      subtitle: member.email ?? undefined,
      actions: [
        {
          label: 'Change role',
          icon: 'repeat',
          onPress: () =>
            openDialog((sheet) => <ChangeRoleSheet {...sheet} portal={portal} member={member} />),
        },
        {
          label: 'Remove from portal',
          icon: 'user-x',
          destructive: true,
          onPress: () =>
            openDialog((sheet) => <RemoveMemberSheet {...sheet} portal={portal} member={member} />),
        },
      ],
    });

  return (
    <Row
      singleLine
      title={member.userId === me.id ? `${member.displayName} (you)` : member.displayName}
      subtitle={joinDetails([member.companyName, member.email])}
      leading={<Avatar round name={member.displayName} />}
      trailing={member.isAdmin && <Badge tone="accent" label="Admin" />}
      chevron={isEditable}
      onPress={isEditable ? openMenu : undefined}
    />
  );
}
