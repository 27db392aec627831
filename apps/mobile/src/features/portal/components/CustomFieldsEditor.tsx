import { LIMITS, type CreatePortal, type CustomFieldInput } from '@toeboard/contracts';
import { FIELD_KIND_LABELS, joinDetails } from '@toeboard/shared';
import type { ReactNode } from 'react';
import {
  Button,
  IconButton,
  Labelled,
  Row,
  RowGroup,
  Stack,
  useConfirm,
  useDialog,
  useField,
} from '../../../shared/ui';
import type { PortalForm, PortalFormValues } from '../hooks/usePortalForm';
import { CustomFieldSheet } from './CustomFieldSheet';

function describeField({ kind, required, options }: CustomFieldInput): string {
  return joinDetails([FIELD_KIND_LABELS[kind], required && 'Required', options.join(', ')]);
}

export function CustomFieldsEditor({ control }: Pick<PortalForm, 'control'>): ReactNode {
  const openDialog = useDialog();
  const confirm = useConfirm();
  const { value, error, onChange } = useField<CustomFieldInput[], PortalFormValues, CreatePortal>(
    control,
    'customFields',
  );
  const fields = value ?? [];

  /** Edits `field`, or appends a new field when it is undefined. */
  const editField = async (field?: CustomFieldInput): Promise<void> => {
    const otherFields = fields.filter((other) => other !== field);
    const edited = await openDialog<CustomFieldInput>((sheet, resolve) => (
      <CustomFieldSheet {...sheet} field={field} otherFields={otherFields} onSave={resolve} />
    ));
    if (!edited) return;
    onChange(
      field ? fields.map((other) => (other === field ? edited : other)) : [...fields, edited],
    );
  };

  const removeField = async (field: CustomFieldInput): Promise<void> => {
    const isSaved = field.key !== undefined;
    const isConfirmed =
      !isSaved ||
      (await confirm({
        title: `Remove ${field.label}?`,
        message: 'Once you save the portal, its subcontractors no longer show this value.',
        confirmLabel: 'Remove field',
        destructive: true,
      }));
    if (isConfirmed) onChange(fields.filter((other) => other !== field));
  };

  return (
    <Labelled
      label="Custom fields"
      hint="Filled in for each subcontractor of this portal."
      error={error}
    >
      <Stack gap="sm">
        {fields.length > 0 && (
          <RowGroup>
            {fields.map((field) => (
              <Row
                key={field.label}
                title={field.label}
                subtitle={describeField(field)}
                onPress={() => editField(field)}
                endControl={
                  <IconButton
                    variant="plain"
                    icon="trash-2"
                    color="muted"
                    label={`Remove ${field.label}`}
                    onPress={() => removeField(field)}
                  />
                }
              />
            ))}
          </RowGroup>
        )}
        {fields.length < LIMITS.customFields && (
          <Button
            compact
            variant="secondary"
            icon="plus"
            label="Add field"
            onPress={() => editField()}
          />
        )}
      </Stack>
    </Labelled>
  );
}
