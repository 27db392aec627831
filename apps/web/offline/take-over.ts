/** What a page sends to a waiting service worker once no older page needs the last version. */
export const TAKE_OVER = 'take-over';
