export type SearchRoutes = {
  Search: undefined;
};

export const searchPaths: Record<keyof SearchRoutes, string> = {
  Search: 'search',
};
