import { LOGINS } from '../../company/people';
import { goOffline, tap, tapWords, type Step, type View } from './view';

const openDay =
  (date: string): Step =>
  async ({ page }) => {
    const card = page.getByTestId(`day-${date}`);
    // The list draws only the cards near those in view.
    for (let tries = 0; tries < 20 && (await card.count()) === 0; tries++) {
      await page.mouse.move(160, 320);
      await page.mouse.wheel(0, 200);
      await page.waitForTimeout(200);
    }
    await card.click();
  };

const openMember =
  (name: string): Step =>
  async ({ page }) =>
    page.getByTestId('team-member').filter({ hasText: name }).click();

const HISTORY = tap('tabs.History');
const SCHEDULE = tap('today.tiles.Schedule');
const TEAM = tap('tabs.Team');
const CORRECT = tap('today.correct');
const PLAIN_DAY = [HISTORY, openDay('2027-03-17')];
const UNFINISHED_DAY = [HISTORY, openDay('2027-03-14')];
const MEMBER = [TEAM, tapWords('Sara')];
const { dara, karwan, lana } = LOGINS;

export const RECORD_VIEWS: View[] = [
  {
    name: 'history',
    steps: [HISTORY],
    calls: /api\/history/,
    canBeEmpty: true,
  },
  { name: 'history-months', steps: [HISTORY, tapWords('2027')] },
  { name: 'history-flagged', holder: karwan, steps: [HISTORY] },
  { name: 'day', steps: PLAIN_DAY },
  { name: 'day-disputed', steps: [HISTORY, openDay('2027-03-16')] },
  { name: 'day-unfinished', steps: UNFINISHED_DAY },
  {
    name: 'day-flagged',
    holder: karwan,
    steps: [HISTORY, openDay('2027-03-16')],
  },
  { name: 'day-night', holder: lana, steps: PLAIN_DAY },
  { name: 'correction', steps: [...UNFINISHED_DAY, CORRECT] },
  { name: 'correction-offline', steps: [...PLAIN_DAY, goOffline, CORRECT] },
  {
    name: 'sharing',
    steps: [...PLAIN_DAY, tap('settings.managerSaw')],
    calls: /api\/sharing/,
  },
  {
    name: 'sharing-empty',
    holder: company => company.hire(),
    steps: [tap('settings.title'), tap('settings.managerSaw')],
  },
  {
    name: 'schedule',
    steps: [SCHEDULE],
    calls: /api\/calendar/,
    canBeEmpty: true,
  },
  {
    name: 'schedule-nights',
    holder: lana,
    steps: [SCHEDULE, tap('schedule.next')],
  },
  {
    name: 'team',
    holder: dara,
    steps: [TEAM],
    calls: /api\/team/,
    canBeEmpty: true,
  },
  { name: 'team-no-map', holder: dara, phone: { map: false }, steps: [TEAM] },
  { name: 'member', holder: dara, steps: MEMBER, calls: /members\/.*\/today/ },
  { name: 'member-flagged', holder: dara, steps: [TEAM, openMember('Hemin')] },
  {
    name: 'member-month',
    holder: dara,
    steps: [...MEMBER, tap('team.openMonth')],
    calls: /members\/.*\/history/,
  },
  {
    name: 'notifications',
    steps: [tap('today.bell')],
    calls: /api\/notifications/,
    canBeEmpty: true,
  },
];
