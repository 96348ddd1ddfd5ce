import {
  goOffline,
  holdToasts,
  refuse,
  run,
  see,
  tap,
  type Step,
  type View,
} from './view';

const FAULT = `() => { throw new Error('A staged fault'); }`;
const logs = /A staged fault|^Crash report/;

const restart: Step = phone => phone.restart();

const FILLED_REQUEST: Step[] = [
  tap('today.tiles.Requests'),
  tap('requests.new'),
  tap('requests.type'),
  tap('requestType.equipment'),
  phone => phone.type(phone.t('requests.titleField'), 'Boots, size 42'),
];
const SEND = tap('requestForm.send');

export const MISHAP_VIEWS: View[] = [
  {
    name: 'crash-starting',
    logs,
    steps: [
      ({ page }) =>
        page.addInitScript(`Storage.prototype.removeItem = ${FAULT}`),
      restart,
      see('crash.starting.title'),
    ],
  },
  {
    name: 'crash-running',
    logs,
    steps: [
      run(`window.pad = ''.padStart; String.prototype.padStart = ${FAULT}`),
      tap('tabs.History'),
      see('crash.running.title'),
      run('String.prototype.padStart = pad'),
    ],
  },
  {
    name: 'sign-in-expired',
    steps: [
      refuse(/api\//, 401, 'unauthorized'),
      restart,
      see('signIn.expiredTitle'),
    ],
  },
  {
    name: 'form-conflict',
    steps: [
      ...FILLED_REQUEST,
      refuse(/api\/requests$/, 409, 'id_taken'),
      SEND,
      see('requestForm.conflictTitle'),
    ],
  },
  {
    name: 'form-unsent',
    steps: [
      ...FILLED_REQUEST,
      goOffline,
      holdToasts,
      SEND,
      see('errors.offline'),
    ],
  },
  {
    name: 'form-sent',
    holder: company => company.hire(),
    steps: [...FILLED_REQUEST, holdToasts, SEND, see('requestForm.sent')],
  },
];
