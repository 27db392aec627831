import {
  createOrganizationSchema,
  organizationSchema,
  pageSchema,
  updateOrganizationSchema,
  updateUserSchema,
  userSchema,
} from '@toeboard/contracts';
import { createZodDto } from 'nestjs-zod';

export class OrganizationDto extends createZodDto(organizationSchema) {}
export class CreateOrganizationDto extends createZodDto(createOrganizationSchema) {}
export class UpdateOrganizationDto extends createZodDto(updateOrganizationSchema) {}
export class UserDto extends createZodDto(userSchema) {}
export class UserPageDto extends createZodDto(pageSchema(userSchema)) {}
export class UpdateUserDto extends createZodDto(updateUserSchema) {}
