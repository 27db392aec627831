import type { ReactNode } from 'react';
import { Screen } from '../../../shared/ui';
import { UnsentList } from '../components/UnsentList';

export function UnsentWorkScreen(): ReactNode {
  return (
    <Screen narrow title="Unsent work">
      <UnsentList />
    </Screen>
  );
}
