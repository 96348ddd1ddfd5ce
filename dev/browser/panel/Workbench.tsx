import { useEffect, useState } from 'react';
import mark from '../../../assets/mark.svg';
import type { DemoLogin, DemoState } from './demo-state';
import { MailInbox } from './MailInbox';
import { People } from './People';
import { discardPhonesOfOthers, phoneOf } from './phones';
import { SurroundingsControls } from './SurroundingsControls';
import { useDemoState } from './useDemoState';
import { usePhoneUser } from './usePhoneUser';

const STORAGE_NOTES: Record<DemoState['storage'], string> = {
  postgres: 'The real server, on PostgreSQL.',
  memory:
    'The in-memory fake server: all is lost when it stops. Set DATABASE_URL to use PostgreSQL.',
};

/** The app in a phone frame, beside the controls for its surroundings. */
export function Workbench() {
  const demo = useDemoState();
  if (demo?.people.length === 0) {
    return (
      <main>No demo person is left. Name a new database in DATABASE_URL.</main>
    );
  }
  return demo && <PhoneAndPanel demo={demo} />;
}

function PhoneAndPanel({ demo }: { demo: DemoState }) {
  const { storage, people, mail } = demo;
  const [phones] = useState(() => people.map(phoneOf));
  const [email, setEmail] = useState(location.hash.slice(1));
  const phone = phones.find(({ owner }) => owner.email === email) ?? phones[0]!;
  const user = usePhoneUser(phone, demo);
  const { id } = phone.owner;

  useEffect(() => discardPhonesOfOthers(people), [people]);

  function choose(person: DemoLogin) {
    history.replaceState(null, '', `#${person.email}`);
    setEmail(person.email);
  }

  return (
    <main>
      <div className="frame">
        <iframe key={id} title="Phone" src={`phone.html?name=${id}`} />
      </div>
      <aside>
        <header>
          <img alt="" src={mark} />
          <h1>Lerem demo</h1>
          <p className={storage}>{STORAGE_NOTES[storage]}</p>
        </header>
        <People people={people} holder={phone.owner} onChoose={choose} />
        <MailInbox mail={mail} />
        <SurroundingsControls person={user} phone={phone.surroundings} />
      </aside>
    </main>
  );
}
