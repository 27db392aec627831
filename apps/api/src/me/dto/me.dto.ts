import { meSchema, pageSchema, updateMeSchema, waitingInviteSchema } from '@toeboard/contracts';
import { createZodDto } from 'nestjs-zod';

export class MeDto extends createZodDto(meSchema) {}
export class UpdateMeDto extends createZodDto(updateMeSchema) {}
export class WaitingInvitePageDto extends createZodDto(pageSchema(waitingInviteSchema)) {}
