import { expect, it } from 'vitest';
import { z } from 'zod';
import { readAnswer } from './read-answer';

const rows = z.array(
  z.object({ kind: z.enum(['in', 'out']), flags: z.array(z.enum(['late'])) }),
);
const known = { kind: 'in', flags: ['late'] };
const newer = { kind: 'lunch', flags: [] };

it('leaves out the flags that it does not know', () => {
  const answer = { rows: [{ kind: 'in', flags: ['new', 'late', 'newer'] }] };
  expect(readAnswer(z.object({ rows }), answer).data).toEqual({
    rows: [known],
  });
});

it('leaves a row of an unknown kind out of a paged list', () => {
  const page = z.object({ rows, nextCursor: z.string().nullable() });
  expect(
    readAnswer(page, { rows: [newer, known], nextCursor: null }).data,
  ).toEqual({ rows: [known], nextCursor: null });
});

it.each([{ rows: [newer, known] }, { rows: 'none' }, '<html>', null])(
  'makes nothing up to accept %j',
  answer => {
    expect(readAnswer(z.object({ rows }), answer).success).toBe(false);
  },
);
