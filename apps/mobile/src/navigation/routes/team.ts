export type TeamRoutes = {
  Teams: undefined;
};

export const teamPaths: Record<keyof TeamRoutes, string> = {
  Teams: 'teams',
};
