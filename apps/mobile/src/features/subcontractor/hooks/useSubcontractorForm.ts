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
import { useZodForm, type Form } from '../../../shared/ui';

type FormValues = Omit<z.input<typeof createSubcontractorSchema>, 'customValues'> & {
  customValues: Record<string, unknown>;
};

interface SubcontractorForm {
  form: Form<FormValues, CreateSubcontractor>;
  /** Returns only what the user edited, so that saving does not undo someone else's change. */
  buildPatch(values: CreateSubcontractor): UpdateSubcontractor;
}

function omitUnchanged<Values extends object>(values: Values, initialValues: Values): Values {
  const changedEntries = Object.entries(values).filter(
    ([key, value]) => value !== (initialValues[key as keyof Values] ?? null),
  );
  return Object.fromEntries(changedEntries) as Values;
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
      ...omitUnchanged<UpdateSubcontractor>(fields, initialValues),
      customValues: omitUnchanged(customValues, initialValues.customValues),
    }),
  };
}
