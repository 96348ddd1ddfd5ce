import { listRequests } from '@lerem/core/api/requests';
import { HOUR, MINUTE, toMs } from '@lerem/core/time/units';
import { expect, it } from 'vitest';
import { employeeWithPhone } from '../../../test/fakes/test-phone';
import { START } from '../../../test/support/clock';
import { describeOn } from '../../../test/support/contract';
import { proposeClockOut } from './forgotten-clock-out';

const LEFT_AT = toMs(START) + 8 * HOUR;

describeOn('memory', 'a forgotten clock-out', world => {
  it('ends the shift at once offline, and goes for approval once', async () => {
    const { person, phone, handset } = await employeeWithPhone(world);
    await phone.punch('in');
    await phone.setConnected(false);
    await phone.sleep(17 * HOUR);
    expect(phone.account().ledger.status.get()).toMatchObject({
      forgotten: true,
    });

    proposeClockOut(phone.account(), LEFT_AT, ' Flat battery ');
    proposeClockOut(phone.account(), LEFT_AT, ' Flat battery ');
    expect([phone.state(), handset.watchers.size]).toEqual(['off', 0]);

    await phone.setConnected(true);
    expect((await person.call(listRequests)).requests).toMatchObject([
      {
        type: 'attendance_correction',
        status: 'pending',
        details: 'Flat battery',
      },
    ]);
    expect(phone.account().ledger.serverDays.get()).toMatchObject([
      { totalMinutes: 0, segments: [{ status: 'awaiting_approval' }] },
    ]);
  });

  it('sends none of the waiting points from after the time of leaving', async () => {
    const { phone, network } = await employeeWithPhone(world);
    await phone.punch('in');
    await phone.setConnected(false);
    await phone.sendFix();
    await phone.sleep(12 * HOUR);
    await phone.sendFix();
    proposeClockOut(phone.account(), LEFT_AT, '');
    await phone.setConnected(true);
    expect(
      network
        .callsTo('POST /sync/locations')
        .flatMap(call => JSON.parse(String(call.body)).points)
        .map(point => toMs(point.recordedAt) < LEFT_AT),
    ).toEqual([true]);
  });

  it('refuses a time before the last punch or after now', async () => {
    const { phone } = await employeeWithPhone(world);
    await phone.punch('in');
    expect(() =>
      proposeClockOut(phone.account(), toMs(START) - MINUTE, ''),
    ).toThrow('invalid_input');
    expect(() => proposeClockOut(phone.account(), LEFT_AT, '')).toThrow(
      'correction_in_future',
    );
    expect(phone.state()).toBe('on_shift');
  });
});
