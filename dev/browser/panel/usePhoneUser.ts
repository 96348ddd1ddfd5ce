import { useEffect, useRef, useSyncExternalStore } from 'react';
import type { DemoLogin, DemoState } from './demo-state';
import { atWork, type DemoPhone } from './phones';

/** Whoever last asked for a code on this phone. It moves to their site and faces them. */
export function usePhoneUser(
  { owner, user, surroundings }: DemoPhone,
  { people, mail: [latest] }: DemoState,
): DemoLogin {
  const seenCode = useRef(latest?.code);
  useEffect(() => {
    const asker = people.find(({ email }) => email === latest?.to);
    if (
      asker &&
      latest?.code !== seenCode.current &&
      asker.id !== user.get().id
    ) {
      user.update({ id: asker.id });
      surroundings.update(atWork(asker));
    }
    seenCode.current = latest?.code;
  }, [latest, people, surroundings, user]);

  const { id } = useSyncExternalStore(user.subscribe, user.get);
  return people.find(person => person.id === id) ?? owner;
}
