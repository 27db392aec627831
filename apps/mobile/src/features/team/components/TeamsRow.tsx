import type { ReactNode } from 'react';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { Row } from '../../../shared/ui';

export function TeamsRow(): ReactNode {
  const navigation = useAppNavigation();
  return <Row chevron icon="users" title="Teams" onPress={() => navigation.navigate('Teams')} />;
}
