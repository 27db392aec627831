import {
  createGateCheckSchema,
  gateCheckQuerySchema,
  gateCheckSchema,
  pageSchema,
  rosterQuerySchema,
  rosterResponseSchema,
} from '@toeboard/contracts';
import { createZodDto } from 'nestjs-zod';

export class RosterQueryDto extends createZodDto(rosterQuerySchema) {}
export class RosterResponseDto extends createZodDto(rosterResponseSchema) {}
export class GateCheckDto extends createZodDto(gateCheckSchema) {}
export class GateCheckPageDto extends createZodDto(pageSchema(gateCheckSchema)) {}
export class GateCheckQueryDto extends createZodDto(gateCheckQuerySchema) {}
export class CreateGateCheckDto extends createZodDto(createGateCheckSchema) {}
