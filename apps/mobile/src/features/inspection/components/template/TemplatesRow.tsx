import type { ReactNode } from 'react';
import { useAppNavigation } from '../../../../navigation/useAppNavigation';
import { Row } from '../../../../shared/ui';

export function TemplatesRow(): ReactNode {
  const navigation = useAppNavigation();
  const openTemplates = (): void => navigation.navigate('Templates');
  return <Row chevron icon="clipboard" title="Inspection checklists" onPress={openTemplates} />;
}
