import type { DeletionEffect } from '@toeboard/contracts';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useWrite } from '../../../shared/api';
import { useSession } from '../../../shared/session';
import { Button, useConfirm, useDialog, useToast } from '../../../shared/ui';
import { fetchDeletionEffects } from '../services/account-api';
import { DeleteAccountSheet } from './DeleteAccountSheet';

export function DeleteAccountButton(): ReactNode {
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const openDialog = useDialog();
  const toast = useToast();
  const { me, switchOrganization } = useSession();
  const request = useWrite(fetchDeletionEffects, []);

  async function offerAdminChange({ orgId, organizationName }: DeletionEffect): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Choose another admin first',
      message: `You are the only admin of ${organizationName}, and other people work in it. Make one of them an admin, then delete your account.`,
      confirmLabel: 'Open People',
    });
    if (!isConfirmed) return;
    switchOrganization(orgId);
    navigation.navigate('OrganizationPeople');
  }

  async function confirmDeletion(effects: DeletionEffect[]): Promise<void> {
    const blocker = effects.find(({ outcome }) => outcome === 'blocked');
    if (blocker) return offerAdminChange(blocker);
    if (!me) return;
    await openDialog((sheet) => (
      <DeleteAccountSheet {...sheet} email={me.email} effects={effects} />
    ));
  }

  return (
    <Button
      variant="plain"
      label="Delete account"
      busy={request.isPending}
      onPress={() => void request.mutateAsync().then(confirmDeletion, toast.error)}
    />
  );
}
