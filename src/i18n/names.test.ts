import { expect, test } from 'vitest';
import { firstNameOf, initialsOf } from './names';

test.each([
  ['Shilan Aziz', 'Shilan', 'SA'],
  ['  omar  bin   salim ', 'omar', 'OS'],
  ['Dara', 'Dara', 'D'],
  ['شیلان عەزیز', 'شیلان', 'ش'],
  ['', '', ''],
])('%j is called %j, with the initials %j', (name, first, initials) => {
  expect([firstNameOf(name), initialsOf(name)]).toEqual([first, initials]);
});
