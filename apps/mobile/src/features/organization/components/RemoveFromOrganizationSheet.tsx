import type { User } from '@toeboard/contracts';
import { useState, type ReactNode } from 'react';
import { usePagedList, useWrite } from '../../../shared/api';
import { useOrganization } from '../../../shared/session';
import { useToast, type SheetControl } from '../../../shared/ui';
import { defineUserList, removeUser } from '../services/organization-api';
import { RemoveUserSheet } from './RemoveUserSheet';

export function RemoveFromOrganizationSheet({
  user,
  ...sheet
}: SheetControl & { user: User }): ReactNode {
  const organization = useOrganization();
  const toast = useToast();
  const [searchText, setSearchText] = useState('');
  const users = usePagedList(defineUserList(searchText), { keepPrevious: true });
  const removal = useWrite(removeUser, ['user', 'member', 'task']);
  const options = users.items.map(({ id, displayName, email }) => ({
    value: id,
    label: displayName,
    detail: email,
  }));

  return (
    <RemoveUserSheet
      {...sheet}
      userId={user.id}
      displayName={user.displayName}
      message={`They lose access to every portal of ${organization.name} at once. Their name stays in the history.`}
      assignees={{ options, query: users, onSearch: setSearchText }}
      onRemove={async ({ reassignTo }) => {
        await removal.mutateAsync({ userId: user.id, reassignTo });
        toast.show(`${user.displayName} removed`);
      }}
    />
  );
}
