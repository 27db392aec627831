import { counted } from '@toeboard/shared';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useUnsentChanges } from '../../../shared/sync';
import { Row } from '../../../shared/ui';

export function UnsentWorkRow(): ReactNode {
  const navigation = useAppNavigation();
  const { totalCount } = useUnsentChanges();
  return (
    <Row
      chevron
      icon="upload-cloud"
      title="Unsent work"
      subtitle={totalCount > 0 ? counted(totalCount, 'change') : 'Nothing waiting'}
      onPress={() => navigation.navigate('UnsentWork')}
    />
  );
}
