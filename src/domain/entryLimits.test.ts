import { findQuantityLimitError } from './entryLimits';
import { parseListEntry } from './listEntry';

test.each([
  ['100000 arroz', 'tooLarge'],
  ['100.000 g de queijo', 'tooLarge'],
  ['leite x100000', 'tooLarge'],
  ['1,23456 kg de tomate', 'tooPrecise'],
  ['99999 arroz', null],
  ['3 corações', null],
  ['7890000000017', null],
])('"%s" gives %s', (text, expectedError) => {
  expect(findQuantityLimitError(parseListEntry(text).name)).toBe(expectedError);
});
