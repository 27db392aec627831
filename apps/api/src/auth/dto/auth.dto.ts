import {
  pageSchema,
  pushTokenSchema,
  requestCodeSchema,
  sessionSchema,
  signedInSchema,
  verifyCodeSchema,
  verifyLinkSchema,
} from '@toeboard/contracts';
import { createZodDto } from 'nestjs-zod';

export class RequestCodeDto extends createZodDto(requestCodeSchema) {}
export class VerifyCodeDto extends createZodDto(verifyCodeSchema) {}
export class VerifyLinkDto extends createZodDto(verifyLinkSchema) {}
export class SignedInDto extends createZodDto(signedInSchema) {}
export class PushTokenDto extends createZodDto(pushTokenSchema) {}
export class SessionPageDto extends createZodDto(pageSchema(sessionSchema)) {}
