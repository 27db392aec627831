/** A scaffold bay with its toeboard. The app's icons are made from this drawing too. */
export const LOGO = {
  side: 52,
  cornerRadius: 13,
  /** Posts and rails, drawn as round-ended lines. */
  frame: 'M15.5 11V40M36.5 11V40M11 16.5H41M15.5 26H36.5',
  frameWidth: 3.4,
  /** The plank, filled. */
  board: 'M11.5 32.5H40.5a2 2 0 0 1 2 2V39.7a2 2 0 0 1-2 2H11.5a2 2 0 0 1-2-2V34.5a2 2 0 0 1 2-2Z',
} as const;
