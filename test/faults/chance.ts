import { hash } from 'node:crypto';

export type Chance = ReturnType<typeof seededChance>;

/** The same seed gives the same draws. */
export function seededChance(seed: string) {
  let draws = 0;
  const next = () =>
    hash('sha256', `${seed} ${draws++}`, 'buffer').readUInt32BE() / 2 ** 32;
  return {
    oneIn: (count: number) => next() < 1 / count,
    /** A whole number; both ends are included. */
    between: (least: number, most: number) =>
      least + Math.floor(next() * (most - least + 1)),
  };
}
