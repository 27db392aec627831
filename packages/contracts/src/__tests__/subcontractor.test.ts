import { expect, it } from 'vitest';
import { toDialString, updateSubcontractorSchema } from '../subcontractor';

it.each([
  ['020 7946 0958', '02079460958'],
  ['(555) 010-0199 x204', '5550100199,204'],
  ['+1 555.010.0199, ext. 12', '+15550100199,12'],
  ['+44 (0)20 7946 0958', '+442079460958'],
  ['(+65) 6555 0100', '+6565550100'],
])('keeps the phone number %s as typed, and dials %s', (phone, dialString) => {
  expect(updateSubcontractorSchema.parse({ phone })).toEqual({ phone });
  expect(toDialString(phone)).toBe(dialString);
});

it.each(['call the office', '12', '555-CALL-NOW', '020+79460958', '------', 'x204'])(
  'refuses "%s" as a phone number',
  (phone) => {
    expect(updateSubcontractorSchema.safeParse({ phone }).error?.issues[0].path).toEqual(['phone']);
  },
);

it('takes blank contact details as none, and leaves absent ones alone', () => {
  expect(updateSubcontractorSchema.parse({ contactEmail: ' ', phone: null })).toStrictEqual({
    contactEmail: null,
    phone: null,
  });
});
