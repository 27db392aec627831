import type { ReactNode } from 'react';
import { useOrganization, useToday } from '../../../shared/session';
import type { ColorName } from '../../../shared/theme';
import { Text } from '../../../shared/ui';
import { formatSentAt } from '../services/message-format';

export function SentAt({ instant, color }: { instant: string; color: ColorName }): ReactNode {
  const today = useToday();
  const { timeZone } = useOrganization();
  return (
    <Text variant="mono" color={color}>
      {formatSentAt(timeZone, instant, today)}
    </Text>
  );
}
