import { MINUTE } from '@lerem/core/time/units';
import { i18n } from '../../i18n/i18n';
import type { LocalNotice, Unsubscribe } from '../../types/device';
import type { SharingStatus } from '../../types/live-sharing';
import type { Phone } from '../phone';
import { createTimer, inTurn } from '../timing';
import { stopAll, whenOn, type Watched } from '../watched';

export const STOP_NOTICE_ID = 'sharing-stopped';

const SHOWN_AFTER_MS = 10 * MINUTE;
const PUT_OFF_EVERY_MS = 4 * MINUTE;

/**
 * Tells the employee when the system has ended the app on shift, since only
 * opening it can resume sharing. An app that is killed gets no last word, so
 * the notice is always scheduled, and put off for as long as the app runs.
 */
export function keepStopNotice(
  { device: { clock, notifier }, foreground, report }: Phone,
  status: Watched<SharingStatus>,
): Unsubscribe {
  const timer = createTimer(clock);
  const turn = inTurn();

  async function reschedule() {
    // It may be showing already, after a spell in which the app was frozen.
    await notifier.cancel(STOP_NOTICE_ID);
    if (status.get() === 'on') {
      timer.set(PUT_OFF_EVERY_MS, update);
      await notifier.schedule(stopNotice(), clock.now() + SHOWN_AFTER_MS);
    }
  }

  function update() {
    turn(reschedule).catch(report);
  }

  update();
  return stopAll([
    status.subscribe(update),
    whenOn(foreground, update),
    timer.cancel,
  ]);
}

function stopNotice(): LocalNotice {
  return {
    id: STOP_NOTICE_ID,
    title: i18n.t('notices.sharing_stopped.title'),
    body: i18n.t('notices.sharing_stopped.body'),
    channel: { id: 'reminders', name: i18n.t('notices.channels.reminders') },
    data: {},
  };
}
