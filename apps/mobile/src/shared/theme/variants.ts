import { makeStyles } from './theme';

/** Builds one style for each token, so that a component picks a style instead of allocating one. */
export function createVariants<Name extends string, Token, Style>(
  tokens: Record<Name, Token>,
  buildStyle: (token: Token) => Style,
): Record<Name, Style> {
  const entries = Object.entries<Token>(tokens).map(([name, token]) => [name, buildStyle(token)]);
  return Object.fromEntries(entries);
}

export const useTextColors = makeStyles(({ colors }) =>
  createVariants(colors, (color) => ({ color })),
);

export const useBackgroundColors = makeStyles(({ colors }) =>
  createVariants(colors, (backgroundColor) => ({ backgroundColor })),
);
