import { planReminders, type Reminder } from '@lerem/core/reminders/plan';
import { toMs } from '@lerem/core/time/units';
import { createFormat, type Format } from '../../i18n/format';
import { i18n } from '../../i18n/i18n';
import type { LocalNotice, Unsubscribe } from '../../types/device';
import type { Ledger } from '../attendance/ledger';
import type { SignedIn } from '../session/signed-in';
import { inTurn } from '../timing';
import { STOP_NOTICE_ID } from '../tracking/stop-notice';
import { stopAll, whenOn } from '../watched';

/** Keeps the system's scheduled notifications equal to the plan. */
export function startReminders(
  employee: SignedIn,
  ledger: Ledger,
): Unsubscribe {
  const { language, shiftReminders, profile } = employee;
  const { notifier, clock } = employee.device;
  const turn = inTurn();
  /** What this launch last scheduled under each id. */
  const wordings = new Map<string, string>();
  let stopped = false;

  async function reconcile() {
    const scheduled = await notifier.scheduledIds();
    const status = ledger.status.get();
    if (!status || stopped) {
      return;
    }
    const format = createFormat(language.get(), profile.get().timezone);
    const plan = planReminders(
      {
        clockedInAt: status.state === 'off' ? null : toMs(status.in.deviceTime),
        calendar: ledger.calendar.get(),
        shiftReminders: shiftReminders.get(),
      },
      clock.now(),
    ).map(reminder => ({
      at: reminder.at,
      notice: toNotice(reminder, format),
    }));

    for (const id of scheduled) {
      if (
        id !== STOP_NOTICE_ID &&
        !plan.some(({ notice }) => notice.id === id)
      ) {
        await notifier.cancel(id);
      }
    }
    for (const { at, notice } of plan) {
      const isSet =
        scheduled.includes(notice.id) &&
        wordings.get(notice.id) === notice.body;
      if (!isSet && !stopped && at > clock.now()) {
        await notifier.schedule(notice, at);
        wordings.set(notice.id, notice.body);
        if (stopped) {
          await notifier.cancel(notice.id);
        }
      }
    }
  }

  const update = () => turn(reconcile).catch(employee.report);
  return stopAll([
    ...[
      ledger.status,
      ledger.calendar,
      ledger.date,
      language,
      shiftReminders,
    ].map(fact => fact.subscribe(update)),
    whenOn(employee.foreground, update),
    () => {
      stopped = true;
    },
  ]);
}

function toNotice(reminder: Reminder, format: Format): LocalNotice {
  return {
    id: `${reminder.kind}-${reminder.at}`,
    title: i18n.t(`notices.${reminder.kind}.title`),
    body: bodyOf(reminder, format),
    channel: { id: 'reminders', name: i18n.t('notices.channels.reminders') },
    data: { reminder: reminder.kind },
  };
}

function bodyOf(reminder: Reminder, format: Format): string {
  switch (reminder.kind) {
    case 'long_segment':
      return i18n.t('notices.long_segment.body', {
        time: format.time(reminder.clockedInAt),
      });
    case 'shift_start':
      return i18n.t('notices.shift_start.body', {
        time: reminder.shift.startTime,
        site: format.isolate(reminder.shift.siteName),
      });
    case 'shift_end':
      return i18n.t('notices.shift_end.body', { time: reminder.shift.endTime });
  }
}
