import { afterAll, beforeAll, beforeEach, describe } from 'vitest';
import { START } from './clock';
import { startWorld, type ServerKind, type World } from './world';

type Suite = (world: World) => void;

/**
 * The suite's tests share one world, which is there from `beforeAll` on. Its
 * clock returns to `START` before each test.
 */
export function describeOn(
  kind: ServerKind,
  name: string,
  suite: Suite,
  settings?: Record<string, string>,
): void {
  describe(`${name} (${kind})`, () => {
    const world = { kind } as World;
    beforeAll(async () => {
      Object.assign(world, await startWorld(kind, settings));
    });
    beforeEach(() => world.clock.set(START));
    afterAll(() => world.close());
    suite(world);
  });
}

/** Runs a suite on the real server and on the fake one. */
export function describeContract(
  name: string,
  suite: Suite,
  settings?: Record<string, string>,
): void {
  describeOn('postgres', name, suite, settings);
  describeOn('memory', name, suite, settings);
}
