import { storedFileSchema } from '@toeboard/contracts';
import { z } from 'zod';

const REQUIRED_MESSAGE = 'Choose a file';

export const pickedFileSchema = z.object(
  { ...storedFileSchema.omit({ fileKey: true }).shape, uri: z.string() },
  REQUIRED_MESSAGE,
);

export const attachmentSchema = z.union([pickedFileSchema, storedFileSchema], REQUIRED_MESSAGE);
