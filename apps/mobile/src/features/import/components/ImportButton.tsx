import type { Portal } from '@toeboard/contracts';
import { can } from '@toeboard/shared';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useIsWide } from '../../../shared/theme';
import { Button, Chip, InHeader } from '../../../shared/ui';

export function ImportButton({ portal }: { portal: Portal }): ReactNode {
  const navigation = useAppNavigation();
  const isWide = useIsWide();
  if (!can(portal, 'import.run')) return null;

  const openImport = (): void => navigation.navigate('Import', { portalId: portal.id });
  if (!isWide) return <Chip icon="upload" label="Import" onPress={openImport} />;
  return (
    <InHeader>
      <Button compact variant="secondary" icon="upload" label="Import" onPress={openImport} />
    </InHeader>
  );
}
