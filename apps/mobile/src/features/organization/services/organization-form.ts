import { createOrganizationSchema } from '@toeboard/contracts';
import { z } from 'zod';

/** Only the server validates `timeZone`: a phone's `Intl` rejects some names that the picker lists. */
export const organizationFormSchema = createOrganizationSchema.extend({ timeZone: z.string() });
