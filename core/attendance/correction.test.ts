import { expect, it } from 'vitest';
import { baghdad, punch } from '../../test/support/punch-builder';
import { applyCorrection } from './correction';
import { deriveDays } from './days';

it.each([
  ['pending', 420],
  ['approved', 480],
])(
  'previews an earlier clock-in that is %s as %i minutes',
  (status, totalMinutes) => {
    const punches = [punch('in', '09:00'), punch('out', '16:00')];
    const correction = {
      add: [{ kind: 'in', time: '2027-01-10T08:00:00+03:00' }],
      setAside: [punches[0].id],
    };
    const proposal = {
      requestId: 'request',
      proposedAt: baghdad('18:00'),
      status,
    };
    expect(
      deriveDays(
        applyCorrection(punches, correction, proposal, 'Asia/Baghdad'),
      ),
    ).toMatchObject([{ totalMinutes, corrected: status === 'approved' }]);
  },
);
