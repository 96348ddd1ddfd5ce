import { describe, expect, it } from 'vitest';
import {
  baghdad,
  proposed,
  punch,
  REJECTED,
} from '../../test/support/punch-builder';
import { nextState } from './state-machine';
import { shiftStatus } from './status';

const at = (time, ...punches) =>
  shiftStatus(punches, Date.parse(baghdad(time)));

describe('the state machine', () => {
  it.each([
    ['off', ['on_shift', null, null, null]],
    ['on_shift', [null, 'off', 'on_break', null]],
    ['on_break', [null, 'off', null, 'on_shift']],
  ])('moves from %s only as allowed', (state, expected) => {
    expect(
      ['in', 'out', 'break_start', 'break_end'].map(kind =>
        nextState(state, kind),
      ),
    ).toEqual(expected);
  });
});

describe('an employee’s status', () => {
  it('is off, with the reason, when the running in is rejected', () => {
    const rejected = punch('in', '08:00', REJECTED);
    expect(at('09:00', rejected)).toMatchObject({
      state: 'off',
      voidedIn: rejected,
    });
  });

  it('is on shift again once the rejected in is proposed anew, after a break too', () => {
    expect(
      at(
        '11:00',
        punch('in', '08:00', REJECTED),
        punch('break_start', '10:00'),
        punch('break_end', '10:15'),
        punch('in', '08:00', proposed('11:00', 'pending')),
      ),
    ).toMatchObject({ state: 'on_shift', since: baghdad('10:15') });
  });

  it.each([
    ['out', 'off'],
    ['break_start', 'on_break'],
  ])('follows a rejected %s', (kind, state) => {
    expect(
      at('10:00', punch('in', '08:00'), punch(kind, '09:00', REJECTED)),
    ).toMatchObject({ state, since: baghdad('09:00') });
  });

  it('follows a rejected break end', () => {
    expect(
      at(
        '10:00',
        punch('in', '08:00'),
        punch('break_start', '09:00'),
        punch('break_end', '09:10', REJECTED),
      ).state,
    ).toBe('on_shift');
  });

  it('calls a shift forgotten only after 16 hours', () => {
    expect(at('01-11 00:00', punch('in', '08:00'))).toMatchObject({
      forgotten: false,
    });
    expect(at('01-11 00:01', punch('in', '08:00'))).toMatchObject({
      forgotten: true,
    });
  });

  it.each(['pending', 'declined', 'approved'])(
    'is off after a proposed out that is %s',
    status => {
      expect(
        at(
          '21:00',
          punch('in', '08:00'),
          punch('out', '17:00', proposed('20:00', status)),
        ).state,
      ).toBe('off');
    },
  );

  it('is not stuck behind a punch dated in the future', () => {
    expect(at('10:00', punch('in', '01-12 08:00')).state).toBe('off');
  });
});
