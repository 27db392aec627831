import { createInspectionSchema, idSchema, type Portal } from '@toeboard/contracts';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useRead } from '../../../shared/api';
import { Chip, ChipRow, Stack, TextField, type Form } from '../../../shared/ui';
import { SubcontractorPickerField } from '../../subcontractor/components/SubcontractorPickerField';
import { defineSubcontractorRead } from '../../subcontractor/services/subcontractor-reads';
import { defineOfflineInspections } from '../services/inspection-reads';

const MAX_RECENT_LOCATIONS = 6;

export const detailsFormSchema = z.object({
  templateId: z.string().min(1, 'Choose a checklist'),
  location: createInspectionSchema.shape.location,
  subcontractorId: idSchema.nullable(),
});
export type DetailsFormValues = z.infer<typeof detailsFormSchema>;

interface DetailsFieldsProps {
  form: Form<DetailsFormValues>;
  portal: Portal;
}

/** The location and the subcontractor of an inspection. */
export function DetailsFields({ form, portal }: DetailsFieldsProps): ReactNode {
  const recentInspections = useRead(defineOfflineInspections(portal.id)).data ?? [];
  const locations = [...new Set(recentInspections.map(({ location }) => location))];
  const initialId = form.formState.defaultValues?.subcontractorId;
  const initial = useRead(initialId ? defineSubcontractorRead(initialId) : null).data;

  const selectLocation = (location: string): void =>
    form.setValue('location', location, { shouldDirty: true, shouldValidate: true });

  return (
    <>
      <Stack gap="sm">
        <TextField
          control={form.control}
          name="location"
          label="Location"
          placeholder="Area, level or structure"
        />
        {locations.length > 0 && (
          <ChipRow>
            {locations.slice(0, MAX_RECENT_LOCATIONS).map((location) => (
              <Chip key={location} label={location} onPress={() => selectLocation(location)} />
            ))}
          </ChipRow>
        )}
      </Stack>
      {(portal.modules.includes('subcontractors') || initialId) && (
        <SubcontractorPickerField
          control={form.control}
          name="subcontractorId"
          label="Subcontractor"
          hint="Optional. Their contacts will see the finished inspection."
          portalId={portal.id}
          initialOptions={initial && [{ value: initial.id, label: initial.companyName }]}
        />
      )}
    </>
  );
}
