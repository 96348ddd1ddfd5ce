import { SECOND } from '@lerem/core/time/units';
import type { LocalNotice, Notifier } from '../../../src/types/device';
import { surroundings, system } from '../this-phone';
import { clock } from './clock';

const tapListeners = new Set<Parameters<Notifier['onTap']>[0]>();

export const notifier: Notifier = {
  show: async notice => show(notice),
  async schedule(notice, at) {
    if (at <= clock.now()) {
      throw new Error('A notice can only be scheduled for the future');
    }
    const { scheduled } = without(notice.id);
    system.update({ scheduled: [...scheduled, { notice, at }] });
  },
  scheduledIds: async () =>
    system.get().scheduled.map(({ notice }) => notice.id),
  cancel: async id => dismissNotice(id),
  cancelAll: async () => system.update({ scheduled: [], shown: [] }),
  onTap(listener) {
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },
};

export function dismissNotice(id: string) {
  system.update(without(id));
}

export function tapNotice({ id, data }: LocalNotice) {
  dismissNotice(id);
  tapListeners.forEach(listener => listener(data));
}

/** Shows each scheduled notice when its time comes. */
export function deliverScheduledNotices() {
  const deliver = () =>
    system
      .get()
      .scheduled.filter(({ at }) => at <= clock.now())
      .sort((a, b) => a.at - b.at)
      .forEach(({ notice }) => show(notice));
  setInterval(deliver, SECOND);
  surroundings.subscribe(deliver);
  deliver();
}

function show(notice: LocalNotice) {
  const { scheduled, shown } = without(notice.id);
  const blocked = surroundings.get().permissions.notifications === 'blocked';
  system.update({ scheduled, shown: blocked ? shown : [...shown, notice] });
}

function without(id: string) {
  const { scheduled, shown } = system.get();
  return {
    scheduled: scheduled.filter(({ notice }) => notice.id !== id),
    shown: shown.filter(notice => notice.id !== id),
  };
}
