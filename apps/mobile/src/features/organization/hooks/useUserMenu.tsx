import type { User } from '@toeboard/contracts';
import { useWrite } from '../../../shared/api';
import { useActionSheet, useConfirm, useDialog, useToast } from '../../../shared/ui';
import { RemoveFromOrganizationSheet } from '../components/RemoveFromOrganizationSheet';
import { updateUser } from '../services/organization-api';

/** Returns a function that opens an admin's actions for one user. */
export function useUserMenu(): (user: User) => void {
  const showActions = useActionSheet();
  const openDialog = useDialog();
  const confirm = useConfirm();
  const toast = useToast();
  const update = useWrite(updateUser, ['user', 'member']);

  const grantAdmin = async ({ id, displayName }: User): Promise<void> => {
    const isConfirmed = await confirm({
      title: `Make ${displayName} an admin?`,
      message: 'Admins see and manage every portal, and can remove anyone.',
      confirmLabel: 'Make admin',
      needsConnection: true,
    });
    if (!isConfirmed) return;
    await update.mutateAsync({ userId: id, orgRole: 'admin' });
    toast.show(`${displayName} is now an admin`);
  };

  const revokeAdmin = async ({ id, displayName }: User): Promise<void> => {
    const isConfirmed = await confirm({
      title: `Remove admin rights from ${displayName}?`,
      message: 'They keep only the portals in which they have a role.',
      confirmLabel: 'Remove admin rights',
      destructive: true,
      needsConnection: true,
    });
    if (!isConfirmed) return;
    await update.mutateAsync({ userId: id, orgRole: 'member' });
    toast.show(`${displayName} is no longer an admin`);
  };

  return (user) =>
    void showActions({
      title: user.displayName,
      subtitle: user.email,
      actions: [
        user.orgRole === 'admin'
          ? { label: 'Remove admin rights', icon: 'shield-off', onPress: () => revokeAdmin(user) }
          : { label: 'Make admin', icon: 'shield', onPress: () => grantAdmin(user) },
        {
          label: 'Remove from organization',
          icon: 'user-x',
          destructive: true,
          onPress: () =>
            openDialog((sheet) => <RemoveFromOrganizationSheet {...sheet} user={user} />),
        },
      ],
    });
}
