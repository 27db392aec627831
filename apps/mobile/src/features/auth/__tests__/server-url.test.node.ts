import { serverUrlSchema } from '../services/server-url';

test.each([
  ['hse.northline.example', 'https://hse.northline.example'],
  [' HSE.Northline.example/ ', 'https://hse.northline.example'],
  ['https://hse.northline.example/portals/1?tab=tasks', 'https://hse.northline.example'],
  ['http://192.0.2.10:3000', 'http://192.0.2.10:3000'],
])('normalizes %j to %s', (address, expected) => {
  expect(serverUrlSchema.parse(address)).toBe(expected);
});

test.each(['', 'north line', 'ftp://hse.northline.example', 'https://'])(
  'rejects %j',
  (address) => {
    expect(serverUrlSchema.safeParse(address).success).toBe(false);
  },
);
