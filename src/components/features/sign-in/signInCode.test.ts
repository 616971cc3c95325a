import { parseSignInCode } from './signInCode';

test.each([
  ['48', '48'],
  ['048 193', '048193'],
  [' 048-193\n', '048193'],
  ['0481937', '048193'],
  ['Vale por 10 minutos: 048193.', '048193'],
  ['código', ''],
])('parses %j as %j', (text, expected) => {
  expect(parseSignInCode(text)).toBe(expected);
});
