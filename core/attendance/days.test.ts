import { describe, expect, it } from 'vitest';
import {
  baghdad,
  proposed,
  punch,
  punchAt,
  REJECTED,
} from '../../test/support/punch-builder';
import { deriveDays, liveTotal } from './days';

const totals = punches =>
  Object.fromEntries(
    deriveDays(punches).map(day => [day.date, day.totalMinutes]),
  );
const segments = punches =>
  deriveDays(punches).flatMap(day =>
    day.segments.map(segment => [segment.status, segment.minutes]),
  );

describe('a day’s total', () => {
  it('sums split shifts less their breaks', () => {
    const [day] = deriveDays([
      punch('in', '08:00'),
      punch('out', '12:00'),
      punch('in', '13:00'),
      punch('break_start', '14:30'),
      punch('break_end', '14:45'),
      punch('out', '17:00'),
    ]);
    expect(
      day.segments.map(({ minutes, breakMinutes }) => [minutes, breakMinutes]),
    ).toEqual([
      [240, 0],
      [225, 15],
    ]);
    expect(day.totalMinutes).toBe(465);
  });

  it('gives a night shift to the day of its in', () => {
    const punches = [
      punch('in', '01-31 22:00'),
      punch('out', '02-01 06:10'),
      punch('in', '02-01 14:00'),
      punch('out', '02-01 20:00'),
    ];
    expect(totals(punches)).toEqual({ '2027-01-31': 490, '2027-02-01': 360 });
    expect(deriveDays(punches)[0].punches).toEqual(punches.slice(0, 2));
  });

  it('stands still during a break, which an out ends', () => {
    const punches = [
      punch('in', '07:00'),
      punch('out', '10:00'),
      punch('in', '13:00'),
      punch('break_start', '14:00'),
    ];
    const [running] = deriveDays(punches);
    expect(running.totalMinutes).toBe(180);
    expect(liveTotal(running, Date.parse(baghdad('14:20')))).toBe(240);
    expect(totals([...punches, punch('out', '14:30')])).toEqual({
      '2027-01-10': 240,
    });
  });

  it('cuts each punch to its minute before subtracting', () => {
    expect(
      segments([
        punch('in', '08:00:00'),
        punch('out', '10:00:40'),
        punch('in', '11:00:59'),
        punch('out', '13:00:01'),
      ]),
    ).toEqual([
      ['counted', 120],
      ['counted', 120],
    ]);
  });

  it('counts elapsed time across a clock change', () => {
    const berlin = { timezone: 'Europe/Berlin' };
    expect(
      totals([
        punchAt('in', '2027-03-27T22:00:00+01:00', berlin),
        punchAt('out', '2027-03-28T06:00:00+02:00', berlin),
      ]),
    ).toEqual({ '2027-03-27': 420 });
  });

  it('counts a punch whose face check is pending', () => {
    expect(
      segments([
        punch('in', '08:00', { faceStatus: 'pending', syncStatus: 'queued' }),
        punch('out', '09:00'),
      ]),
    ).toEqual([['counted', 60]]);
  });

  it('joins two segments that share an instant', () => {
    expect(
      segments([
        punch('in', '12:00'),
        punch('in', '08:00'),
        punch('out', '12:00'),
        punch('out', '13:00'),
      ]),
    ).toEqual([
      ['counted', 240],
      ['counted', 60],
    ]);
  });
});

describe('a rejected punch', () => {
  it.each([REJECTED, { syncStatus: 'failed' }, { review: 'set_aside' }])(
    'does not stretch its segment to the next out (%j)',
    fault => {
      expect(
        segments([
          punch('in', '08:00'),
          punch('out', '12:00', fault),
          punch('in', '13:00', fault),
          punch('out', '17:00'),
        ]),
      ).toEqual([
        ['excluded', 0],
        ['excluded', 0],
      ]);
    },
  );

  it('still starts a break', () => {
    expect(
      segments([
        punch('in', '08:00'),
        punch('break_start', '09:00', REJECTED),
        punch('break_end', '09:30'),
        punch('out', '10:00'),
      ]),
    ).toEqual([['counted', 90]]);
  });

  it('leaves time unpaid until the next accepted break end', () => {
    expect(
      segments([
        punch('in', '08:00'),
        punch('break_start', '09:00'),
        punch('break_end', '09:10', REJECTED),
        punch('break_start', '10:00'),
        punch('break_end', '10:10'),
        punch('out', '11:00'),
      ]),
    ).toEqual([['counted', 110]]);
  });

  it('earns once HR accepts it', () => {
    expect(
      segments([
        punch('in', '08:00', { ...REJECTED, review: 'accepted' }),
        punch('out', '09:00'),
      ]),
    ).toEqual([['counted', 60]]);
  });
});

describe('punches that do not pair', () => {
  it('leaves the first of two ins unfinished', () => {
    expect(
      segments([
        punch('in', '08:00'),
        punch('in', '09:00'),
        punch('out', '10:00'),
        punch('in', '11:00'),
      ]),
    ).toEqual([
      ['unfinished', 0],
      ['counted', 60],
      ['open', 0],
    ]);
  });

  it('keeps an out with no in as a stray until the in arrives', () => {
    const out = punch('out', '17:00');
    expect(deriveDays([out])).toMatchObject([
      { totalMinutes: 0, strayPunchIds: [out.id] },
    ]);
    expect(deriveDays([out, punch('in', '16:00')])).toMatchObject([
      { totalMinutes: 60, strayPunchIds: [] },
    ]);
  });
});

describe('held minutes', () => {
  it.each([
    ['01-11 00:00', false],
    ['01-11 00:01', true],
  ])('a segment closed at %s is overlong: %s', (end, overlong) => {
    expect(
      deriveDays([punch('in', '08:00'), punch('out', end)])[0].segments,
    ).toMatchObject([{ status: 'counted', overlong, held: overlong }]);
  });

  it.each([
    [null, true],
    ['accepted', false],
  ])('a flagged punch with review %s is held: %s', (review, held) => {
    expect(
      deriveDays([
        punch('in', '08:00', { flags: ['late_upload'], review }),
        punch('out', '09:00'),
      ])[0].segments,
    ).toMatchObject([{ minutes: 60, held }]);
  });
});

describe('a proposed punch', () => {
  it.each([
    ['pending', 'awaiting_approval', 0],
    ['declined', 'excluded', 0],
    ['approved', 'counted', 540],
  ])(
    'that ends a forgotten shift, when %s, leaves it %s',
    (status, outcome, minutes) => {
      expect(
        segments([
          punch('in', '08:00'),
          punch('out', '17:00', proposed('01-11 07:50', status)),
          punch('in', '01-11 08:00'),
          punch('out', '01-11 09:00'),
        ]),
      ).toEqual([
        [outcome, minutes],
        ['counted', 60],
      ]);
    },
  );

  it.each(['pending', 'declined'])(
    'costs a finished day nothing while %s',
    status => {
      const edit = proposed('20:00', status);
      expect(
        totals([
          punch('in', '08:00'),
          punch('in', '09:00', edit),
          punch('break_start', '12:00', edit),
          punch('out', '16:00', edit),
          punch('out', '17:00'),
        ]),
      ).toEqual({ '2027-01-10': 540 });
    },
  );

  it.each(['pending', 'declined'])(
    'does not restart a running shift while %s',
    status => {
      expect(
        segments([
          punch('in', '08:00'),
          punch('in', '08:30', proposed('09:00', status)),
          punch('out', '17:00'),
        ]),
      ).toEqual([['counted', 540]]);
    },
  );

  it.each(['pending', 'declined'])(
    'never joins two days into one segment while %s',
    status => {
      expect(
        totals([
          punch('in', '08:00'),
          punch('out', '17:00', proposed('01-11 07:58', status)),
          punch('in', '01-11 08:00', proposed('01-11 08:01', status)),
          punch('out', '01-11 17:00'),
        ]),
      ).toEqual({ '2027-01-10': 0, '2027-01-11': 0 });
    },
  );

  it.each([
    ['pending', 225],
    ['approved', 225],
    ['declined', 240],
  ])('for a whole break, when %s, leaves %i minutes', (status, minutes) => {
    const edit = proposed('11:00', status);
    expect(
      segments([
        punch('in', '08:00'),
        punch('break_start', '10:00', edit),
        punch('break_end', '10:15', edit),
        punch('out', '12:00'),
      ]),
    ).toEqual([['counted', minutes]]);
  });

  it.each(['pending', 'approved', 'declined'])(
    'never pays a break whose ends were proposed as it was taken, when %s',
    status => {
      expect(
        segments([
          punch('in', '08:00'),
          punch('break_start', '11:00', proposed('11:00', status)),
          punch('break_end', '14:00', proposed('14:00', status)),
          punch('out', '17:00'),
        ]),
      ).toEqual([['counted', 360]]);
    },
  );

  it('replaces a withdrawn punch once approved, and marks the day', () => {
    const [day] = deriveDays([
      punch('in', '08:00:20', { ...REJECTED, withdrawn: true }),
      punch('in', '08:00', proposed('18:00', 'approved')),
      punch('out', '12:00'),
    ]);
    expect(day).toMatchObject({ totalMinutes: 240, corrected: true });
    expect(day.punches).toHaveLength(3);
  });
});

describe('a proposal beside a void punch', () => {
  const approved = proposed('20:00', 'approved');

  it('replaces a rejected in or out that was not set aside', () => {
    expect(
      segments([
        punch('in', '08:00', approved),
        punch('in', '08:00:23', REJECTED),
        punch('out', '16:00:20', REJECTED),
        punch('out', '16:05', approved),
      ]),
    ).toEqual([['counted', 485]]);
  });

  it('replaces a declined out', () => {
    expect(
      segments([
        punch('in', '08:00'),
        punch('out', '17:00', proposed('17:05', 'declined')),
        punch('out', '17:30', approved),
      ]),
    ).toEqual([['counted', 570]]);
  });

  it('reopens the shift while it waits, so that the employee can clock out', () => {
    expect(
      segments([
        punch('in', '08:00', proposed('08:10', 'pending')),
        punch('in', '08:00:23', REJECTED),
      ]),
    ).toEqual([['open', 0]]);
  });
});

it('keeps a shift running when an earlier punch was dated in the future', () => {
  const [today] = deriveDays([
    punch('in', '01-11 08:00', {
      flags: ['future_time'],
      receivedAt: baghdad('07:00'),
    }),
    punch('in', '08:00'),
  ]);
  expect(liveTotal(today, Date.parse(baghdad('10:00')))).toBe(120);
});
