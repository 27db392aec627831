import type { Portal } from '@toeboard/contracts';
import { can } from '@toeboard/shared';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { Row } from '../../../shared/ui';

export function DownloadsMenuRow(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Row
      chevron
      icon="download"
      title="Downloads"
      onPress={() => navigation.navigate('Downloads')}
    />
  );
}

export function BinMenuRow({ portal, close }: { portal: Portal; close(): void }): ReactNode {
  const navigation = useAppNavigation();
  if (!portal.modules.includes('documents') || !can(portal, 'documentControl.read')) return null;
  return (
    <Row
      icon="trash-2"
      title="Document bin"
      onPress={() => {
        close();
        navigation.navigate('DocumentBin', { portalId: portal.id });
      }}
    />
  );
}
