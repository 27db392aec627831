import {
  createSubcontractorSchema,
  valuesSchemaFor,
  type CreateSubcontractor,
  type CustomField,
  type CustomValues,
  type Subcontractor,
  type UpdateSubcontractor,
} from '@toeboard/contracts';
import { useState } from 'react';
import type { z } from 'zod';
import { omitUnchangedFields, useZodForm, type Form } from '../../../shared/ui';

type FormValues = Omit<z.input<typeof createSubcontractorSchema>, 'customValues'> & {
  customValues: Record<string, unknown>;
};

interface SubcontractorForm {
  form: Form<FormValues, CreateSubcontractor>;
  /** Returns only the fields and custom values that the user changed. */
  buildPatch(values: CreateSubcontractor): UpdateSubcontractor;
}

export function useSubcontractorForm(
  customFields: readonly CustomField[],
  subcontractor?: Subcontractor,
): SubcontractorForm {
  const [initialValues] = useState({
    companyName: subcontractor?.companyName ?? '',
    trade: subcontractor?.trade ?? null,
    contactEmail: subcontractor?.contactEmail ?? null,
    phone: subcontractor?.phone ?? null,
    customValues: subcontractor?.customValues ?? {},
  });
  const schema = createSubcontractorSchema.extend({
    customValues: valuesSchemaFor(customFields) as z.ZodType<CustomValues, Record<string, unknown>>,
  });

  return {
    form: useZodForm<FormValues, CreateSubcontractor>(schema, initialValues),
    buildPatch: ({ customValues = {}, ...fields }) => ({
      ...omitUnchangedFields(fields, initialValues),
      customValues: omitUnchangedFields(customValues, initialValues.customValues) as CustomValues,
    }),
  };
}
