import { expect, it } from 'vitest';
import {
  baghdad,
  proposed,
  punchAt,
  REJECTED,
} from '../../test/support/punch-builder';
import { MINUTE, toIso, toMs } from '../time/units';
import { revise } from './revision';

const PENDING = proposed('01-30 00:00', 'pending');

it.each([
  ['rejected shifts', ['in', 'out'], MINUTE, REJECTED],
  ['rejected breaks', ['break_start', 'break_end'], MINUTE, REJECTED],
  ['proposals', ['in', 'out'], MINUTE, PENDING],
  ['punches at one instant', ['break_end'], 0, {}],
])('does work in proportion to a flood of %s', (_, kinds, gap, twist) => {
  function fieldsRead(length) {
    let reads = 0;
    const counting = {
      get(punch, field) {
        reads++;
        return punch[field];
      },
    };
    const flood = Array.from({ length }, (_each, index) => {
      const time = toIso(toMs(baghdad('08:00')) + index * gap);
      return new Proxy(
        punchAt(kinds[index % kinds.length], time, twist),
        counting,
      );
    });
    revise(flood, [punchAt('in', baghdad('07:00')), ...flood]);
    return reads;
  }
  expect(fieldsRead(800) / fieldsRead(200)).toBeLessThan(6);
});
