import type { ReactNode } from 'react';
import { z } from 'zod';
import { useWrite } from '../../../shared/api';
import {
  Button,
  CheckRow,
  FormSheet,
  Labelled,
  RowGroup,
  useField,
  useZodForm,
  type SheetControl,
} from '../../../shared/ui';
import { STARTER_TYPES } from '../../qualification-type/services/starter-types';
import { saveTypes } from '../services/onboarding-api';

const COMPANY_STARTERS = STARTER_TYPES.filter(
  ({ required, heldBy }) => required && heldBy !== 'worker',
);

const selectionSchema = z.object({ names: z.array(z.string()).min(1, 'Choose at least one') });
type Selection = z.infer<typeof selectionSchema>;

/** Creates several required types in one step, for an organization that has no types yet. */
export function RequirementsSheet({
  onAddCustomType,
  ...sheet
}: SheetControl & { onAddCustomType(): void }): ReactNode {
  const form = useZodForm(selectionSchema, { names: [] });
  const { value, onChange, error } = useField<string[], Selection, Selection>(
    form.control,
    'names',
  );
  const names = value ?? [];
  const creation = useWrite(saveTypes, ['qualificationType']);

  function toggleName(name: string): void {
    onChange(names.includes(name) ? names.filter((other) => other !== name) : [...names, name]);
  }

  return (
    <FormSheet
      {...sheet}
      title="Choose requirements"
      form={form}
      submitLabel="Save requirements"
      footer={<Button variant="link" label="Add my own instead" onPress={onAddCustomType} />}
      onSubmit={() =>
        creation.mutateAsync(COMPANY_STARTERS.filter(({ name }) => names.includes(name)))
      }
    >
      <Labelled
        label="What must every company hold?"
        hint="You can change these later in Profile, under Qualification types."
        error={error}
      >
        <RowGroup>
          {COMPANY_STARTERS.map(({ name }) => (
            <CheckRow
              key={name}
              title={name}
              checked={names.includes(name)}
              onPress={() => toggleName(name)}
            />
          ))}
        </RowGroup>
      </Labelled>
    </FormSheet>
  );
}
