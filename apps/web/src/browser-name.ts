import Bowser from 'bowser';

/** `Chrome on Windows`. */
export function getBrowserName(userAgent: string): string {
  const { browser, os } = Bowser.parse(userAgent);
  return [browser.name || 'Browser', os.name].filter(Boolean).join(' on ');
}
