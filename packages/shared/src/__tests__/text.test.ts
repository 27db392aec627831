import { describe, expect, it } from 'vitest';
import { collapseWhitespace } from '../text';

describe('collapseWhitespace', () => {
  it.each([' ', '  ', '\t', '\n', '\u00a0', ' \r\n\t'])('turns %j into one space', (whitespace) => {
    expect(collapseWhitespace(`Apex${whitespace}Lifting`)).toBe('Apex Lifting');
  });
});
