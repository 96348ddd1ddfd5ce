import { useEffect, useState } from 'react';
import mark from '../../../assets/mark.svg';
import type { DemoLogin, DemoState } from './demo-state';
import { MailInbox } from './MailInbox';
import { People } from './People';
import { discardPhonesOfOthers, phoneOf } from './phones';
import { SurroundingsControls } from './SurroundingsControls';
import { useDemoState } from './useDemoState';

const STORAGE_NOTES: Record<DemoState['storage'], string> = {
  postgres: 'The real server, on PostgreSQL.',
  memory:
    'The in-memory fake server: all is lost when it stops. Set DATABASE_URL to use PostgreSQL.',
};

/** The app in a phone frame, beside the controls for its surroundings. */
export function Workbench() {
  const demo = useDemoState();
  return demo && <PhoneAndPanel {...demo} />;
}

function PhoneAndPanel({ storage, people, mail }: DemoState) {
  const [phones] = useState(() =>
    people.map(person => ({ person, phone: phoneOf(person) })),
  );
  const [email, setEmail] = useState(location.hash.slice(1));
  const held = phones.find(({ person }) => person.email === email) ?? phones[0];

  useEffect(() => discardPhonesOfOthers(people), [people]);

  function choose(person: DemoLogin) {
    history.replaceState(null, '', `#${person.email}`);
    setEmail(person.email);
  }

  const name = held?.person.id ?? 'spare';
  return (
    <main>
      <div className="frame">
        <iframe key={name} title="Phone" src={`phone.html?name=${name}`} />
      </div>
      <aside>
        <header>
          <img alt="" src={mark} />
          <h1>Lerem demo</h1>
          <p className={storage}>{STORAGE_NOTES[storage]}</p>
        </header>
        {held && (
          <People people={people} holder={held.person} onChoose={choose} />
        )}
        <MailInbox mail={mail} />
        {held && <SurroundingsControls {...held} />}
      </aside>
    </main>
  );
}
