/** Picks the legible token for an icon on `background`, a user-chosen `#RRGGBB` colour. */
export function getForegroundColor(background: string): 'ink' | 'paper' {
  const parseChannel = (offset: number): number =>
    parseInt(background.slice(offset, offset + 2), 16);
  const luma = 0.299 * parseChannel(1) + 0.587 * parseChannel(3) + 0.114 * parseChannel(5);
  return luma >= 128 ? 'ink' : 'paper';
}
