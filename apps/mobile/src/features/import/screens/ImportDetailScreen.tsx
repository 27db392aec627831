import type { ReactNode } from 'react';
import type { ScreenProps } from '../../../shared/feature';
import { QueryScreen } from '../../../shared/ui';
import { ImportWizard } from '../components/ImportWizard';
import { SummaryStep } from '../components/SummaryStep';
import { useImport } from '../hooks/useImport';

export function ImportDetailScreen({ route }: ScreenProps<'ImportDetail'>): ReactNode {
  return (
    <QueryScreen query={useImport(route.params.importId)} title="Import a spreadsheet">
      {(data) =>
        data.state === 'done' ? (
          <SummaryStep result={data} />
        ) : (
          // Another sheet or header row has other columns, so it resets the corrections.
          <ImportWizard key={`${data.sheetIndex}/${data.headerRow}`} draft={data} />
        )
      }
    </QueryScreen>
  );
}
