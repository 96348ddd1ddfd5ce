import { expect, test } from 'vitest';
import { matchesSearch } from './search';

test.each([
  ['Shilan Aziz', '  aziz SHI ', true],
  ['Shilan Aziz', '', true],
  ['Shilan Aziz', 'shilan omar', false],
  ['کاروان علی', 'كاروان علي', true],
  ['أحمد', 'احمد', true],
])('searching %s for "%s" gives %s', (name, search, found) => {
  expect(matchesSearch(name, search)).toBe(found);
});
