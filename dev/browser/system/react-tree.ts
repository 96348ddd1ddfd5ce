/** As much of React's record of an element as is needed here. */
interface Fiber<Props> {
  return: Fiber<Props> | null;
  stateNode: unknown;
  memoizedProps: Partial<Props> | null;
}

/** What React holds above an element, from the nearest outwards. */
export function* fibersAbove<Props>(element: Element) {
  const [, own] =
    (Object.entries(element) as [string, Fiber<Props>][]).find(([key]) =>
      key.startsWith('__reactFiber'),
    ) ?? [];
  for (let fiber = own?.return; fiber; fiber = fiber.return) {
    yield fiber;
  }
}
