import type { DateOrder, Import } from '@toeboard/contracts';
import { useState, type ReactNode } from 'react';
import { useWrite } from '../../../shared/api';
import { Card, EmptyState, ProgressBar, Screen } from '../../../shared/ui';
import { fillImpliedTypes } from '../services/column-targets';
import { previewImport } from '../services/import-api';
import { ColumnsStep } from './ColumnsStep';
import { PreviewStep } from './PreviewStep';
import { StepFooter } from './StepFooter';

/** Holds the mapping across the steps, so that going back or a failed commit loses no correction. */
export function ImportWizard({ draft }: { draft: Import }): ReactNode {
  const [editedColumns, setEditedColumns] = useState<Import['columns']>();
  const [dateOrder, setDateOrder] = useState<DateOrder>();
  const [optionalTypeNames, setOptionalTypeNames] = useState<string[]>([]);
  const preview = useWrite(previewImport, []);
  const columns = editedColumns ?? fillImpliedTypes(draft.columns);
  const mapping = { columns, dateOrder, optionalTypeNames };

  if (draft.state === 'running') {
    return (
      <Screen scroll title="Import a spreadsheet" subtitle={draft.fileName}>
        <Card>
          <EmptyState
            icon="upload"
            tone="accent"
            title={`Importing… ${Math.round(draft.progress * 100)}%`}
            message="You can leave this screen. The import carries on."
          />
          <ProgressBar label="Import progress" value={draft.progress} />
        </Card>
      </Screen>
    );
  }
  if (preview.data) {
    return (
      <PreviewStep
        draft={draft}
        mapping={mapping}
        preview={preview.data}
        onOptionalTypesChange={setOptionalTypeNames}
        onBack={preview.reset}
      />
    );
  }
  return (
    <ColumnsStep
      draft={draft}
      columns={columns}
      dateOrder={dateOrder}
      isDirty={editedColumns !== undefined}
      // `reset` discards the error or the pending result of the previous mapping.
      onColumnsChange={(nextColumns) => {
        setEditedColumns(nextColumns);
        preview.reset();
      }}
      onDateOrderChange={(nextOrder) => {
        setDateOrder(nextOrder);
        preview.reset();
      }}
      footer={
        <StepFooter
          draft={draft}
          label="Preview import"
          request={preview}
          onPress={() => preview.mutate({ importId: draft.id, ...mapping })}
        />
      }
    />
  );
}
