import { z } from 'zod';
import { idSchema, requiredText } from './fields';

const MAX_TEAM_MEMBERS = 500;

export const teamMemberSchema = z.object({ id: idSchema, displayName: z.string() });
export type TeamMember = z.infer<typeof teamMemberSchema>;

export const teamSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  name: z.string(),
  memberIds: z.array(idSchema),
  members: z.array(teamMemberSchema),
});
export type Team = z.infer<typeof teamSchema>;

const teamFieldsSchema = z.object({
  name: requiredText(80, 'Enter a name'),
  memberIds: z
    .array(idSchema, 'Choose the members')
    .max(MAX_TEAM_MEMBERS, `A team has at most ${MAX_TEAM_MEMBERS} members`),
});

export const createTeamSchema = teamFieldsSchema.extend({ id: idSchema.optional() });
export type CreateTeam = z.infer<typeof createTeamSchema>;

export const updateTeamSchema = teamFieldsSchema.partial();
export type UpdateTeam = z.infer<typeof updateTeamSchema>;
