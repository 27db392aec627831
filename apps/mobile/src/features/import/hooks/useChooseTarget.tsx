import { createQualificationTypeSchema, type ImportColumn } from '@toeboard/contracts';
import { isRecordField } from '@toeboard/shared';
import { PickerSheet, useDialog, usePrompt } from '../../../shared/ui';
import {
  getFieldOptionValue,
  getTypeOptionValue,
  listFieldOptions,
  listTypeOptions,
  NEW_TYPE_OPTION,
  type ColumnTarget,
  type TargetContext,
  type TargetOption,
} from '../services/column-targets';

/** Returns a function that asks for a column's field, then for its type. It resolves with undefined on cancel. */
export function useChooseTarget(
  context: TargetContext,
): (column: ImportColumn) => Promise<Partial<ColumnTarget> | undefined> {
  const openDialog = useDialog();
  const prompt = usePrompt();

  async function pickOption(
    title: string,
    options: TargetOption[],
    selected: string[],
  ): Promise<TargetOption | undefined> {
    const pickedValue = await openDialog<string>((sheet, resolve) => (
      <PickerSheet
        {...sheet}
        title={title}
        options={options}
        selected={selected}
        onPick={({ value }) => resolve(value)}
      />
    ));
    return options.find(({ value }) => value === pickedValue);
  }

  return async (column) => {
    const fieldOption = await pickOption(
      `What is in “${column.header}”?`,
      listFieldOptions(context),
      [getFieldOptionValue(column)],
    );
    const field = fieldOption?.target.field;
    if (!fieldOption || !isRecordField(field)) return fieldOption?.target;

    const typeOption = await pickOption(
      `${fieldOption.label} of which type?`,
      listTypeOptions(context, field),
      isRecordField(column.field) ? [getTypeOptionValue(column)] : [],
    );
    if (!typeOption) return undefined;
    if (typeOption !== NEW_TYPE_OPTION) return { field, ...typeOption.target };

    const typeName = await prompt({
      title: 'New qualification type',
      label: 'Name',
      confirmLabel: 'Use this name',
      schema: createQualificationTypeSchema.shape.name,
      initialValue: column.typeName ?? column.header,
    });
    return typeName ? { field, typeName } : undefined;
  };
}
