import { preferred, type Preferences } from '../../../src/redux/preferences';
import type { Store } from '../../../src/redux/store';
import { fibersAbove } from '../system/react-tree';
import { layoutFaults } from './layout-faults';
import { shown, wording } from './shown';

const STILL_FRAMES = 4;

/** What the open screen, or a provider around it, was given under this name. */
function propAbove<Value>(name: string): Value | undefined {
  return Array.from(
    fibersAbove<Record<string, Value>>(shown('[role=button]')[0]!),
    fiber => fiber.memoizedProps?.[name],
  ).find(Boolean);
}

/** Does what Settings does, from any screen. False once the app has crashed. */
function prefer(change: Partial<Preferences>): boolean {
  const store = propAbove<Store>('store');
  store?.dispatch(preferred(change));
  return store !== undefined;
}

/** Lists measure their rows and draw again, a frame at a time. */
async function stillness() {
  let stillFrames = 0;
  const changes = new MutationObserver(() => (stillFrames = 0));
  changes.observe(document.body, {
    subtree: true,
    childList: true,
    attributes: true,
  });
  while (stillFrames++ < STILL_FRAMES) {
    await new Promise(requestAnimationFrame);
  }
  changes.disconnect();
}

export const pageInspector = {
  propAbove,
  prefer,
  stillness,
  layoutFaults,
  wording,
};

declare global {
  /** How the screenshots restyle and measure the open screen. */
  var inspector: typeof pageInspector;
}
