import { z } from 'zod';
import { calendarDateSchema, optionalText, requiredText } from './fields';
import { LIMITS } from './limits';

export const fieldKindSchema = z.enum(['text', 'number', 'date', 'choice', 'yes-no']);
export type FieldKind = z.infer<typeof fieldKindSchema>;

export const customFieldSchema = z.object({
  key: z.string(),
  label: z.string(),
  kind: fieldKindSchema,
  required: z.boolean(),
  options: z.array(z.string()),
});
export type CustomField = z.infer<typeof customFieldSchema>;

export function validateChoices(
  { kind, options }: { kind: string; options: string[] },
  context: z.RefinementCtx,
): void {
  if (kind !== 'choice' || options.length > 0) return;
  context.addIssue({ code: 'custom', path: ['options'], message: 'Add at least one choice' });
}

/** A field as the builder sends it. A new one has no key; a kept one sends its key back. */
export const customFieldInputSchema = z
  .object({
    key: z
      .string()
      .regex(/^[a-z0-9][\w-]{0,63}$/i, 'Use letters, digits, - and _')
      .refine((key) => !(key in {}), 'This key is reserved')
      .optional(),
    label: requiredText(80, 'Enter a label'),
    kind: fieldKindSchema,
    required: z.boolean().default(false),
    options: z
      .array(requiredText(80, 'Enter the choice'))
      .max(100, 'Use at most 100 choices')
      .overwrite((options) => [...new Set(options)])
      .default([]),
  })
  .superRefine(validateChoices);
export type CustomFieldInput = z.infer<typeof customFieldInputSchema>;

export const customFieldListSchema = z
  .array(customFieldInputSchema)
  .max(LIMITS.customFields, `Use at most ${LIMITS.customFields} custom fields`)
  .superRefine((fields, context) => {
    for (const part of ['key', 'label'] as const) {
      const names = fields.map((field) => field[part]?.toLowerCase());
      names.forEach((name, index) => {
        if (name === undefined || names.indexOf(name) === index) return;
        const message = `Another field has this ${part}`;
        context.addIssue({ code: 'custom', path: [index, part], message });
      });
    }
  });

export const customValueSchema = z.union([z.string(), z.number(), z.boolean()]).nullable();
export type CustomValue = z.infer<typeof customValueSchema>;

export const customValuesSchema = z.record(z.string(), customValueSchema);
export type CustomValues = z.infer<typeof customValuesSchema>;

function filledValue(field: Pick<CustomField, 'kind' | 'options'>): z.ZodType<CustomValue> {
  switch (field.kind) {
    case 'text':
      return optionalText(1000);
    case 'number':
      return z.number('Enter a number');
    case 'date':
      return calendarDateSchema;
    case 'choice':
      return z.enum(field.options, 'Pick one of the choices');
    case 'yes-no':
      return z.boolean('Choose yes or no');
  }
}

/** The rule for one field's value. A blank becomes null; "No" and 0 count as filled. */
export function valueSchemaFor(
  field: Pick<CustomField, 'kind' | 'options' | 'required' | 'label'>,
): z.ZodType<CustomValue> {
  return z.preprocess(
    (value) => (value === undefined || (typeof value === 'string' && !value.trim()) ? null : value),
    filledValue(field)
      .nullable()
      .refine((value) => !field.required || value !== null, `${field.label} is required`),
  );
}

/** The rule for a whole set of values, built from a portal's fields. */
export function valuesSchemaFor(fields: readonly CustomField[]): z.ZodType<CustomValues> {
  return z.object(Object.fromEntries(fields.map((field) => [field.key, valueSchemaFor(field)])));
}
