import { documentFieldsSchema, getAudienceError, LIMITS } from '@toeboard/contracts';
import { truncateText } from '@toeboard/shared';
import { z } from 'zod';

function splitTags(text: string): string[] {
  return text.split(',').filter((tag) => tag.trim());
}

/** One title for each file, and the fields that the files share. */
export const documentFormSchema = documentFieldsSchema
  .omit({ title: true })
  .extend({
    titles: z.array(documentFieldsSchema.shape.title),
    tags: z.string().transform(splitTags).pipe(documentFieldsSchema.shape.tags),
  })
  .superRefine((fields, context) => {
    const message = getAudienceError(fields);
    if (message) context.addIssue({ code: 'custom', path: ['subcontractorId'], message });
  });
export type DocumentFormValues = z.input<typeof documentFormSchema>;
export type DocumentFormOutput = z.output<typeof documentFormSchema>;

/** `Lift_plan rev-C.pdf` becomes `Lift plan rev-C`. */
export function suggestTitle(fileName: string): string {
  const baseName = fileName.replace(/\.\w+$/, '');
  return truncateText(baseName.replaceAll('_', ' ').trim(), LIMITS.titleLength);
}
