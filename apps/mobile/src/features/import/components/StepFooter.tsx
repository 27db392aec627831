import type { Import } from '@toeboard/contracts';
import type { ReactNode } from 'react';
import { useIsWide } from '../../../shared/theme';
import { Button, getErrorMessage, Notice, Stack, Text } from '../../../shared/ui';

interface StepFooterProps {
  draft: Import;
  label: string;
  /** What pressing the button confirms. */
  hint?: string;
  /** The request that the button sends. */
  request: { isPending: boolean; error: Error | null };
  disabled?: boolean;
  onPress(): void;
}

export function StepFooter({ draft, hint, request, ...button }: StepFooterProps): ReactNode {
  const isWide = useIsWide();
  return (
    <>
      {request.error && <Notice tone="danger" message={getErrorMessage(request.error)} />}
      {!request.error && draft.failureReason !== null && (
        <Notice tone="danger" title="Nothing was imported" message={draft.failureReason} />
      )}
      <Stack row={isWide} gap={isWide ? 'lg' : 'sm'} justify="flex-end">
        {hint !== undefined && (
          <Text variant="caption" color="muted" align="center">
            {hint}
          </Text>
        )}
        <Button {...button} busy={request.isPending} />
      </Stack>
    </>
  );
}
