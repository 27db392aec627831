import type { ReactNode } from 'react';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { Row } from '../../../shared/ui';

export function ArchivedPortalsRow(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Row
      chevron
      icon="archive"
      title="Archived portals"
      onPress={() => navigation.navigate('ArchivedPortals')}
    />
  );
}
