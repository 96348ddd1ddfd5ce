import { SERVER_TIME_HEADER } from '@lerem/core/api/endpoint';
import { CALL_TIMEOUT_MS } from '../../src/services/api/transport';
import type { FakeClock } from '../fakes/clock';
import {
  asksToSignInToWifi,
  isDead,
  losesReply,
  works,
  type NetworkCall,
  type Route,
} from '../fakes/network';
import type { Chance } from './chance';

/** Spoils one call in six, until it is mended. */
export function badNetwork(
  clock: FakeClock,
  chance: Chance,
  count: (fault: string) => void,
) {
  const stragglers: NetworkCall[] = [];
  let mended = false;

  const faults = Object.entries<Route>({
    'calls dropped': isDead,
    'replies dropped': losesReply,
    'Wi-Fi sign-in pages': asksToSignInToWifi,
    'calls doubled': async call =>
      (await Promise.all([call.deliver(), call.deliver()]))[0],
    'calls delayed past the time limit, and reordered': call => {
      stragglers.push(call);
      clock.jump(CALL_TIMEOUT_MS);
      return null;
    },
  });

  const deliver = (late: NetworkCall[]) =>
    Promise.allSettled(late.map(call => call.deliver()));

  const route: Route = async call => {
    if (chance.oneIn(20)) {
      await deliver(stragglers.splice(-1));
    }
    const fault =
      !mended && chance.oneIn(6)
        ? faults[chance.between(0, faults.length - 1)]
        : null;
    if (fault) {
      count(fault[0]);
    }
    const reply = await (fault?.[1] ?? works)(call);
    // The phone lives through past weeks, so it is told the time of its own day.
    if (reply?.headers.has(SERVER_TIME_HEADER)) {
      reply.headers.set(SERVER_TIME_HEADER, String(clock.now()));
    }
    return reply;
  };

  return {
    route,
    async mend() {
      mended = true;
      await deliver(stragglers.splice(0));
    },
  };
}
