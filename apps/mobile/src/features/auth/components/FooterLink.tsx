import type { ReactNode } from 'react';
import { Button, Stack, Text } from '../../../shared/ui';

interface FooterLinkProps {
  text: string;
  label: string;
  'aria-label'?: string;
  onPress(): void;
}

export function FooterLink({ text, ...button }: FooterLinkProps): ReactNode {
  return (
    <Stack row gap="xs" justify="center">
      <Text variant="caption" color="muted" numberOfLines={1} style={{ flexShrink: 1 }}>
        {text} ·
      </Text>
      <Button variant="link" {...button} />
    </Stack>
  );
}
