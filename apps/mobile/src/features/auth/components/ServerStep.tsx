import type { ReactNode } from 'react';
import { BrandPage, Button } from '../../../shared/ui';
import { useServerPrompt } from '../hooks/useServerPrompt';

/** The first sign-in step in a build that has no default server address. */
export function ServerStep(): ReactNode {
  return (
    <BrandPage title="Welcome to Toeboard" message="First, connect to your company’s server.">
      <Button label="Enter server address" endIcon="arrow-right" onPress={useServerPrompt()} />
    </BrandPage>
  );
}
