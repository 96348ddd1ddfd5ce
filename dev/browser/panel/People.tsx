import { portraitUrl } from '../portrait-url';
import type { DemoLogin } from './demo-state';
import { autofill } from './phones';

interface PeopleProps {
  people: DemoLogin[];
  holder: DemoLogin;
  onChoose(person: DemoLogin): void;
}

export function People({ people, holder, onChoose }: PeopleProps) {
  return (
    <section>
      <h2>Whose phone</h2>
      <small>
        Each stays signed in. Only the one on show runs and shares its location.
      </small>
      <div className="people">
        {people.map(person => (
          <button
            key={person.id}
            aria-pressed={person.id === holder.id}
            onClick={() => onChoose(person)}
          >
            <img alt="" src={portraitUrl(person.portrait)} />
            <b>{person.name}</b>
            <small>{person.about}</small>
          </button>
        ))}
      </div>
      <p className="row">
        <span>
          Sign in with <b>{holder.email}</b>
        </span>
        <button onClick={() => autofill('email', holder.email)}>
          Type the address
        </button>
      </p>
    </section>
  );
}
