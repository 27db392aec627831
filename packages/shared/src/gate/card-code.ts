const CARD_CODE_PREFIX = 'TOEBOARD:';

/** The text of a card's QR code. Upper case selects QR's alphanumeric mode, which has larger modules. */
export function formatCardCode(cardId: string): string {
  return CARD_CODE_PREFIX + cardId.toUpperCase();
}

/** Returns the card id in `code`, or null if it is some other QR code. */
export function parseCardCode(code: string): string | null {
  if (!code.startsWith(CARD_CODE_PREFIX)) return null;
  return code.slice(CARD_CODE_PREFIX.length).toLowerCase();
}

/** A short label such as `3F9A-01C7`, printed on a card to distinguish it from the worker's earlier ones. */
export function formatCardNumber(cardId: string): string {
  return `${cardId.slice(0, 4)}-${cardId.slice(4, 8)}`.toUpperCase();
}
