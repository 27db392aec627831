import type { ReactNode } from 'react';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { usePortals } from '../../../shared/api';
import { IconButton } from '../../../shared/ui';

export function SearchButton(): ReactNode {
  const navigation = useAppNavigation();
  const portals = usePortals().data;
  if (!portals?.length) return null;
  return <IconButton icon="search" label="Search" onPress={() => navigation.navigate('Search')} />;
}
