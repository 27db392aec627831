import { useState } from 'react';
import { usePagedList } from '../../../shared/api';
import type { PickerSource } from '../../../shared/ui';
import { defineUserList } from '../services/organization-api';

/** The organization's users, searched on the server. For admins only. */
export function useUserPickerSource(): PickerSource {
  const [searchText, setSearchText] = useState('');
  const users = usePagedList(defineUserList(searchText), { keepPrevious: true });
  const options = users.items.map(({ id, displayName, email }) => ({
    value: id,
    label: displayName,
    detail: email,
  }));
  return { options, query: users, onSearch: setSearchText, avatars: 'people' };
}
