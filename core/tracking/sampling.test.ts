import { expect, it } from 'vitest';
import { isPointDue } from './sampling';

const last = { lat: 36, lng: 44, accuracyM: 10, at: 1_000_000 };

it.each([
  { seconds: 59, metres: 49, accuracyM: 10, due: false },
  { seconds: 60, metres: 0, accuracyM: 10, due: true },
  { seconds: 5, metres: 51, accuracyM: 10, due: true },
  { seconds: 5, metres: 70, accuracyM: 80, due: false },
  { seconds: -600, metres: 0, accuracyM: 10, due: true },
])(
  '$seconds s and $metres m on, to within $accuracyM m, a point is due: $due',
  ({ seconds, metres, accuracyM, due }) => {
    const next = {
      ...last,
      lat: 36 + metres / 111_195,
      accuracyM,
      at: last.at + seconds * 1000,
    };
    expect(isPointDue(last, next)).toBe(due);
  },
);
