import { MINUTE } from '@lerem/core/time/units';
import { expect, it } from 'vitest';
import { employeeWithPhone } from '../../../test/fakes/test-phone';
import { describeOn } from '../../../test/support/contract';
import { STOP_NOTICE_ID } from './stop-notice';

describeOn('memory', 'the notice that sharing has stopped', world => {
  async function onShift() {
    const { phone, handset } = await employeeWithPhone(world);
    await phone.punch('in');
    const dueInMinutes = () => {
      const notice = handset.scheduled.get(STOP_NOTICE_ID);
      return notice && (notice.at - handset.clock.now()) / MINUTE;
    };
    return { phone, handset, dueInMinutes };
  }

  it('is put off while the app runs in a pocket, and falls due once it is killed', async () => {
    const { phone, handset, dueInMinutes } = await onShift();
    handset.foreground.set(false);
    await phone.wait(23 * MINUTE);
    expect(dueInMinutes()).toBe(7);

    phone.app.kill();
    await phone.sleep(7 * MINUTE);
    expect(dueInMinutes()).toBe(0);

    await phone.relaunch();
    expect([phone.sharing(), dueInMinutes()]).toEqual(['on', 10]);
  });

  it('never comes on a break or off shift', async () => {
    const { phone, dueInMinutes } = await onShift();
    await phone.punch('break_start');
    expect(dueInMinutes()).toBeUndefined();
    await phone.punch('break_end');
    expect(dueInMinutes()).toBe(10);
    await phone.punch('out');
    expect(dueInMinutes()).toBeUndefined();
  });
});
