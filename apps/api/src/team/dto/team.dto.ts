import { createTeamSchema, pageSchema, teamSchema, updateTeamSchema } from '@toeboard/contracts';
import { createZodDto } from 'nestjs-zod';

export class TeamDto extends createZodDto(teamSchema) {}
export class TeamPageDto extends createZodDto(pageSchema(teamSchema)) {}
export class CreateTeamDto extends createZodDto(createTeamSchema) {}
export class UpdateTeamDto extends createZodDto(updateTeamSchema) {}
