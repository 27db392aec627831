import { onboardingSchema } from '@toeboard/contracts';
import { createZodDto } from 'nestjs-zod';

export class OnboardingDto extends createZodDto(onboardingSchema) {}
