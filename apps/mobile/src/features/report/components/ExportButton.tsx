import type { Portal } from '@toeboard/contracts';
import type { ReactNode } from 'react';
import { useIsWide } from '../../../shared/theme';
import { Button, IconButton, InHeader } from '../../../shared/ui';
import { useExport } from '../hooks/useExport';
import type { ExportChoice } from './ExportSheet';

/** Between Import (0) and the add button (1). */
const HEADER_ORDER = 0.5;

interface ExportButtonProps {
  portal: Portal | undefined;
  defaults?: Partial<ExportChoice>;
}

export function ExportButton({ portal, defaults }: ExportButtonProps): ReactNode {
  const isWide = useIsWide();
  const { startExport, isExporting } = useExport({ portal });
  const action = {
    icon: 'download',
    label: 'Export',
    onPress: () => startExport(defaults),
  } as const;
  return (
    <InHeader order={HEADER_ORDER}>
      {isWide ? (
        <Button {...action} compact variant="secondary" busy={isExporting} />
      ) : (
        <IconButton {...action} disabled={isExporting} />
      )}
    </InHeader>
  );
}
