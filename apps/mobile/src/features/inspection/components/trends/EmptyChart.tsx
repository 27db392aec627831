import type { ReactNode } from 'react';
import { Card, Text } from '../../../../shared/ui';

export function EmptyChart({ message }: { message: string }): ReactNode {
  return (
    <Card>
      <Text variant="detail" color="muted">
        {message}
      </Text>
    </Card>
  );
}
