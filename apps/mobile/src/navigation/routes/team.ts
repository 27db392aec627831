export type TeamRoutes = {
  Teams: undefined;
  TeamForm: { teamId?: string } | undefined;
};

export const teamPaths: Record<keyof TeamRoutes, string> = {
  Teams: 'teams',
  TeamForm: 'team-form',
};
