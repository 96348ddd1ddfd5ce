import { android } from '../../test/phone/fakes/fake';
import { tap, tray } from '../../test/phone/fakes/notifications';
import { createNotifier } from './notifier';

const NOTICE = {
  id: 'leave',
  title: 'Leave approved',
  body: '3 days',
  channel: { id: 'news', name: 'Updates' },
  data: { refId: '7' },
} as const;
const onTap = jest.fn();
const settle = () => new Promise(resolve => setImmediate(resolve));

test('shows a notice that opens the app, and reports each tap', async () => {
  const notifier = createNotifier();
  const stop = notifier.onTap(onTap);
  for (const from of ['foreground', 'background'] as const) {
    await notifier.show(NOTICE);
    tap(tray.shown.get('leave'), from);
  }
  stop();

  expect(onTap.mock.calls).toEqual([[NOTICE.data], [NOTICE.data]]);
  expect(tray.shown.get('leave')).toMatchObject(
    android
      ? {
          android: {
            smallIcon: 'ic_notification',
            pressAction: { id: 'default' },
          },
        }
      : { ios: { sound: 'default' } },
  );
});

test('the tap that launched the app waits for a listener and comes once', async () => {
  tray.launchedBy = NOTICE;
  const notifier = createNotifier();
  tap(NOTICE, android ? 'background' : 'foreground');
  const stop = notifier.onTap(onTap);
  await settle();
  stop();
  notifier.onTap(onTap)();
  expect(onTap.mock.calls).toEqual([[NOTICE.data]]);
});

test("someone's words never become markup", async () => {
  await createNotifier().show({ ...NOTICE, title: '<b>R&D', body: '' });
  expect(tray.shown.get('leave').title).toBe(
    android ? '&lt;b>R&amp;D' : '<b>R&D',
  );
});

test('schedules and cancels, and rejects a time that has passed', async () => {
  const notifier = createNotifier();
  const later = Date.now() + 16 * 3_600_000;
  await notifier.schedule(NOTICE, later);
  await notifier.schedule({ ...NOTICE, id: 'shift' }, later);
  await notifier.cancel('leave');
  expect([...tray.scheduled]).toEqual([['shift', later]]);

  await notifier.cancelAll();
  await expect(notifier.schedule(NOTICE, 1)).rejects.toThrow('future');
  expect(await notifier.scheduledIds()).toEqual([]);
});
