import { LOGINS } from '../../company/people';
import { holdToasts, see, tap, tapWords, type Step, type View } from './view';

const pick =
  (date: string): Step =>
  phone =>
    phone.pick(date);

const leaveUntil = (date: string) => [
  tap('tabs.Leave'),
  tap('leave.new'),
  tap('leave.startDate'),
  pick('2027-04-11'),
  tap('leave.endDate'),
  pick(date),
];

const REQUESTS = tap('today.tiles.Requests');
const NEW_REQUEST = [REQUESTS, tap('requests.new')];
const NEW_EXPENSE = [
  ...NEW_REQUEST,
  tap('requests.type'),
  tap('requestType.expense'),
];
const APPROVALS = [tap('tabs.Team'), tap('team.approvals')];
const SETTINGS = tap('settings.title');

export const SELF_SERVICE_VIEWS: View[] = [
  {
    name: 'leave',
    steps: [tap('tabs.Leave')],
    calls: /api\/(leave|balances)/,
    canBeEmpty: true,
  },
  {
    name: 'leave-detail',
    steps: [tap('tabs.Leave'), tap('requestStatus.rejected')],
    calls: /api\/leave\//,
  },
  {
    name: 'leave-cancel',
    steps: [
      tap('tabs.Leave'),
      tap('requestStatus.pending'),
      tap('cancelRequest.action'),
    ],
  },
  {
    name: 'new-leave',
    steps: [tap('tabs.Leave'), tap('leave.new')],
  },
  { name: 'new-leave-filled', steps: leaveUntil('2027-04-13') },
  { name: 'new-leave-too-long', steps: leaveUntil('2027-05-20') },
  {
    name: 'requests',
    steps: [REQUESTS],
    calls: /api\/requests/,
    canBeEmpty: true,
  },
  {
    name: 'request-detail',
    steps: [REQUESTS, tapWords('Taxi')],
    calls: /api\/(requests|attachments)\//,
  },
  {
    name: 'request-photo',
    steps: [REQUESTS, tapWords('Taxi'), tap('attachment.open')],
  },
  { name: 'new-request', steps: NEW_REQUEST },
  { name: 'new-request-types', steps: [...NEW_REQUEST, tap('requests.type')] },
  {
    name: 'new-request-invalid',
    steps: [...NEW_REQUEST, tap('requestForm.send')],
  },
  {
    name: 'new-request-camera',
    steps: [...NEW_EXPENSE, tap('attachment.add')],
  },
  {
    name: 'new-request-receipt',
    steps: [...NEW_EXPENSE, tap('attachment.add'), tap('camera.takePhoto')],
  },
  {
    name: 'new-request-discard',
    steps: [
      ...NEW_REQUEST,
      phone => phone.type(phone.t('requests.titleField'), 'Taxi'),
      tap('common.close'),
    ],
  },
  {
    name: 'payslips',
    steps: [tap('today.tiles.Payslips')],
    calls: /api\/payslips/,
    canBeEmpty: true,
  },
  {
    name: 'approvals',
    holder: LOGINS.dara,
    steps: APPROVALS,
    calls: /api\/approvals/,
    canBeEmpty: true,
  },
  {
    name: 'approval-leave',
    holder: LOGINS.dara,
    steps: [...APPROVALS, tapWords('Lana')],
  },
  {
    name: 'approval-correction',
    holder: LOGINS.dara,
    steps: [...APPROVALS, tapWords('Face check failed')],
    calls: /evidence/,
  },
  {
    name: 'approval-reject',
    holder: LOGINS.dara,
    steps: [
      ...APPROVALS,
      tapWords('Lana'),
      tap('approvals.action.rejected'),
      tap('approvals.confirm.rejected'),
    ],
  },
  { name: 'settings', steps: [SETTINGS] },
  { name: 'settings-language', steps: [SETTINGS, tap('settings.language')] },
  { name: 'settings-sign-out', steps: [SETTINGS, tap('settings.signOut')] },
  {
    name: 'passkeys',
    steps: [SETTINGS, tap('passkeys.title')],
    calls: /passkeys/,
  },
  {
    name: 'passkeys-added',
    holder: company => company.hire(),
    steps: [
      phone => phone.addAuthenticator(),
      SETTINGS,
      tap('passkeys.title'),
      holdToasts,
      tap('passkeys.add'),
      see('passkeys.added'),
    ],
  },
];
