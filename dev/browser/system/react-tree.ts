/** As much of React's record of an element as is needed here. */
interface Fiber<Props> {
  return: Fiber<Props> | null;
  alternate: Fiber<Props> | null;
  stateNode: unknown;
  memoizedProps: Partial<Props> | null;
}

/** What React holds above an element, from the nearest outwards. */
export function* fibersAbove<Props>(element: Element) {
  const kept = (prefix: string): unknown =>
    Object.entries(element).find(([key]) => key.startsWith(prefix))?.[1];
  const first = kept('__reactFiber') as Fiber<Props> | undefined;
  // React keeps two records, and draws from each in turn.
  const own =
    first?.alternate?.memoizedProps === kept('__reactProps')
      ? first?.alternate
      : first;
  for (let fiber = own?.return; fiber; fiber = fiber.return) {
    yield fiber;
  }
}
