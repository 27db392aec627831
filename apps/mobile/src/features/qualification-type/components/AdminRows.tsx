import type { ReactNode } from 'react';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { Row } from '../../../shared/ui';

export function AdminRows(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <>
      <Row
        chevron
        icon="award"
        title="Qualification types"
        onPress={() => navigation.navigate('QualificationTypes')}
      />
      <Row chevron icon="tool" title="Trades" onPress={() => navigation.navigate('Trades')} />
    </>
  );
}
