import type { Route } from 'playwright-core';
import { LOGINS } from '../company/people';
import { CLOCKING_VIEWS } from './views/clocking';
import { ENTRANCE_VIEWS } from './views/entrance';
import { MISHAP_VIEWS } from './views/mishaps';
import { RECORD_VIEWS } from './views/records';
import { REFUSAL_VIEWS } from './views/refusals';
import { SELF_SERVICE_VIEWS } from './views/self-service';
import { failWith, goOffline, type View } from './views/view';

/** A view in one of its states. */
export interface Shot extends View {
  /** Takes the server's place for the view's calls. */
  answer?(route: Route, now: number): unknown;
}

export const VIEWS = [
  ...ENTRANCE_VIEWS,
  ...CLOCKING_VIEWS,
  ...REFUSAL_VIEWS,
  ...RECORD_VIEWS,
  ...SELF_SERVICE_VIEWS,
  ...MISHAP_VIEWS,
];

function statesOf(view: View): Shot[] {
  const as = (state: string, change: Partial<Shot>): Shot => ({
    ...view,
    name: `${view.name}-${state}`,
    ...change,
  });
  const empty = as('empty', {
    holder: company =>
      company.hire({
        name: 'Roza Jalal',
        isManager: view.holder === LOGINS.dara,
      }),
  });
  const unloaded = [
    as('loading', { answer() {} }),
    as('error', {
      logs: /status of 500/,
      answer: failWith(500, 'internal'),
    }),
    as('offline', { answer() {}, steps: [...view.steps, goOffline] }),
    as('offline-cached', { steps: [...view.steps, goOffline] }),
  ];
  return [
    view,
    ...(view.canBeEmpty ? [empty] : []),
    ...(view.calls ? unloaded : []),
  ];
}

export const SHOTS = VIEWS.flatMap(statesOf);
