import { expect, it } from 'vitest';
import { proposed, punch, REJECTED } from '../../test/support/punch-builder';
import { deriveDays } from '../attendance/days';
import { segmentState } from './segment-state';

const OUT = punch('out', '12:00');

it.each([
  ['open', [punch('in', '08:00')]],
  ['counted', [punch('in', '08:00', proposed('08:00', 'approved')), OUT]],
  ['unverified', [punch('in', '08:00', { faceStatus: 'pending' })]],
  ['awaiting_approval', [punch('in', '08:00', proposed('08:00', 'pending'))]],
  ['held', [punch('in', '08:00', { flags: ['mocked_position'] }), OUT]],
  ['excluded', [punch('in', '08:00', REJECTED), OUT]],
])('shows a segment as %s', (state, punches) => {
  const [day] = deriveDays(punches);
  expect(segmentState(day.segments[0], day)).toBe(state);
});
