import type { ReactNode } from 'react';
import { Screen } from '../../../shared/ui';
import { UnsentList } from '../components/UnsentList';

export function UnsentWorkScreen(): ReactNode {
  return (
    <Screen title="Unsent work">
      <UnsentList />
    </Screen>
  );
}
