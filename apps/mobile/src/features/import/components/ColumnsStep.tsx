import type { DateOrder, Import, ImportColumn } from '@toeboard/contracts';
import { analyzeDateOrder, counted } from '@toeboard/shared';
import type { ReactNode } from 'react';
import { usePortal, useRead } from '../../../shared/api';
import { RowGroup, Screen, Section, useDiscardGuard } from '../../../shared/ui';
import { qualificationTypeList } from '../../qualification-type/services/qualification-type-reads';
import { useChooseTarget } from '../hooks/useChooseTarget';
import { applyTarget, formatTarget } from '../services/column-targets';
import { ColumnRow } from './ColumnRow';
import { DateOrderSection } from './DateOrderSection';
import { SheetToolbar } from './SheetToolbar';

interface ColumnsStepProps {
  draft: Import;
  columns: ImportColumn[];
  dateOrder: DateOrder | undefined;
  isDirty: boolean;
  footer: ReactNode;
  onColumnsChange(columns: ImportColumn[]): void;
  onDateOrderChange(dateOrder: DateOrder): void;
}

export function ColumnsStep({
  draft,
  columns,
  dateOrder,
  isDirty,
  footer,
  onColumnsChange,
  onDateOrderChange,
}: ColumnsStepProps): ReactNode {
  const customFields = usePortal(draft.portalId).data?.customFields ?? [];
  const types = useRead(qualificationTypeList).data ?? [];
  const context = { columns, types, customFields };
  const chooseTarget = useChooseTarget(context);
  useDiscardGuard(isDirty);

  const editColumn = async (column: ImportColumn): Promise<void> => {
    const target = await chooseTarget(column);
    if (target) onColumnsChange(applyTarget(columns, column, target));
  };
  const mappedCount = columns.filter(({ field }) => field).length;

  return (
    <Screen
      needsConnection
      scroll
      narrow={false}
      title="Check the columns"
      subtitle={`${counted(draft.rowCount, 'row')} · ${draft.fileName}`}
      footer={footer}
    >
      <SheetToolbar draft={draft} />
      <DateOrderSection
        analysis={analyzeDateOrder(columns, customFields)}
        value={dateOrder}
        onChange={onDateOrderChange}
      />
      <Section title={`Importing ${mappedCount} of ${counted(columns.length, 'column')}`}>
        <RowGroup>
          {columns.map((column) => (
            <ColumnRow
              key={column.index}
              column={column}
              targetText={formatTarget(column, context)}
              onPress={() => editColumn(column)}
            />
          ))}
        </RowGroup>
      </Section>
    </Screen>
  );
}
