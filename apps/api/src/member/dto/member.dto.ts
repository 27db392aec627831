import {
  createInviteSchema,
  handOverQuerySchema,
  invitableUserSchema,
  inviteSchema,
  memberCountSchema,
  pageSchema,
  portalMemberSchema,
  updateMemberSchema,
} from '@toeboard/contracts';
import { createZodDto } from 'nestjs-zod';

export class PortalMemberDto extends createZodDto(portalMemberSchema) {}
export class PortalMemberPageDto extends createZodDto(pageSchema(portalMemberSchema)) {}
export class MemberCountDto extends createZodDto(memberCountSchema) {}
export class UpdateMemberDto extends createZodDto(updateMemberSchema) {}
export class HandOverQueryDto extends createZodDto(handOverQuerySchema) {}
export class InviteDto extends createZodDto(inviteSchema) {}
export class InvitePageDto extends createZodDto(pageSchema(inviteSchema)) {}
export class CreateInviteDto extends createZodDto(createInviteSchema) {}
export class InvitableUserPageDto extends createZodDto(pageSchema(invitableUserSchema)) {}
