import type { User } from '@toeboard/contracts';
import type { ReactNode } from 'react';
import { useWrite } from '../../../shared/api';
import { useOrganization } from '../../../shared/session';
import { useToast, type SheetControl } from '../../../shared/ui';
import { useUserPickerSource } from '../hooks/useUserPickerSource';
import { removeUser } from '../services/organization-api';
import { RemoveUserSheet } from './RemoveUserSheet';

export function RemoveFromOrganizationSheet({
  user,
  ...sheet
}: SheetControl & { user: User }): ReactNode {
  const organization = useOrganization();
  const toast = useToast();
  const users = useUserPickerSource();
  const removal = useWrite(removeUser, ['user', 'member', 'task']);

  return (
    <RemoveUserSheet
      {...sheet}
      userId={user.id}
      displayName={user.displayName}
      message={`They lose access to every portal of ${organization.name} at once. Their name stays in the history.`}
      assignees={users}
      onRemove={async ({ reassignTo }) => {
        await removal.mutateAsync({ userId: user.id, reassignTo });
        toast.show(`${user.displayName} removed`);
      }}
    />
  );
}
