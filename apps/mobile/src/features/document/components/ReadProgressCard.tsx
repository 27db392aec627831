import type { ReadRequest } from '@toeboard/contracts';
import type { ReactNode } from 'react';
import { Card, Icon, ProgressBar, Stack, Text } from '../../../shared/ui';

interface ReadProgressCardProps {
  request: ReadRequest | undefined;
  onPress?(): void;
}

/** How many of the requested readers have confirmed. It renders nothing if nobody was asked. */
export function ReadProgressCard({ request, onPress }: ReadProgressCardProps): ReactNode {
  const readers = request?.readers.filter(({ hasAccess, confirmedAt }) => hasAccess || confirmedAt);
  if (!request || !readers?.length) return null;
  const confirmedCount = readers.filter(({ confirmedAt }) => confirmedAt).length;

  return (
    <Card onPress={onPress}>
      <Stack row gap="sm">
        <Stack fill>
          <Text variant="label">
            {confirmedCount} of {readers.length} confirmed version {request.version}
          </Text>
        </Stack>
        {onPress && <Icon name="chevron-right" size={18} color="muted" />}
      </Stack>
      <ProgressBar label="Confirmed" tone="success" value={confirmedCount / readers.length} />
    </Card>
  );
}
