import { z } from 'zod';
import { optionalText } from './fields';
import { LIMITS } from './limits';

export const pageQuerySchema = z.object({
  limit: z.coerce
    .number()
    .int()
    .min(1)
    .max(LIMITS.pageRows, `A page holds at most ${LIMITS.pageRows} rows`)
    .default(50),
  cursor: z.string().max(2000).optional(),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export const searchPageQuerySchema = pageQuerySchema.extend({ q: optionalText(200).optional() });
export type SearchPageQuery = z.infer<typeof searchPageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageSchema<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
