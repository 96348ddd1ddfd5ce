import type { BoardMember } from '@lerem/core/api/team';
import type { SITES } from './places';

/** How many drawn faces there are. */
export const PORTRAITS = 6;

type SiteName = keyof typeof SITES;

interface Person {
  name: string;
  email: string;
  /** They work at the first. */
  sites: [SiteName, ...SiteName[]];
  /** Which of the drawn faces is theirs. */
  portrait?: number;
}

/** Someone to sign in as. The demo leaves their present shift to whoever does. */
export interface Login extends Person {
  portrait: number;
  about: string;
  /** Sunday to Thursday. */
  hours: [start: string, end: string][];
  /** Each month, in dinars. A new hire has had none yet. */
  pay: number | null;
}

/** One of the round-the-clock crew, whose day the demo plays out by itself. */
export interface Colleague extends Person {
  /** Hours from when the demo opens, so that the board is full at any hour. */
  startsIn: number;
  plays: BoardMember['situation'];
}

function named(name: string) {
  return { name, email: `${name.split(' ')[0]}@example.com`.toLowerCase() };
}

export const LOGINS = {
  shilan: {
    ...named('Shilan Aziz'),
    about: 'Split shifts, ready to clock in',
    portrait: 3,
    sites: ['office', 'warehouse'],
    hours: [
      ['08:00', '12:00'],
      ['13:00', '17:00'],
    ],
    pay: 1_250_000,
  },
  dara: {
    ...named('Dara Karim'),
    about: 'Manager: map and approvals',
    portrait: 2,
    sites: ['office', 'warehouse'],
    hours: [['08:30', '16:30']],
    pay: 2_100_000,
  },
  roza: {
    ...named('Roza Jalal'),
    about: 'New hire, not yet enrolled',
    portrait: 5,
    sites: ['office'],
    hours: [['09:00', '17:00']],
    pay: null,
  },
  omar: {
    ...named('Omar Salih'),
    about: 'Forgot to clock out',
    portrait: 4,
    sites: ['warehouse'],
    hours: [['07:00', '15:00']],
    pay: 980_000,
  },
  lana: {
    ...named('Lana Mustafa'),
    about: 'Night shifts',
    portrait: 1,
    sites: ['warehouse'],
    hours: [['22:00', '06:00']],
    pay: 1_120_000,
  },
  karwan: {
    ...named('Karwan Hama'),
    about: 'Punches flagged for review',
    portrait: 6,
    sites: ['office'],
    hours: [['09:00', '17:00']],
    pay: 1_040_000,
  },
} satisfies Record<string, Login>;

function colleague(
  name: string,
  site: SiteName,
  startsIn: number,
  plays: Colleague['plays'],
): Colleague {
  return { ...named(name), sites: [site], startsIn, plays };
}

export const ON_LEAVE = colleague('Nazdar Othman', 'office', 0, 'on_leave');

export const CREW: Colleague[] = [
  colleague('Avan Rashid', 'office', -2, 'on_site'),
  colleague('Yusuf Abdulrahman al-Mashhadani', 'warehouse', -1, 'late'),
  colleague('Sara Hussein', 'office', -4, 'on_break'),
  colleague('Rebin Faraj', 'warehouse', -3, 'away'),
  colleague('Zainab Ali', 'warehouse', -2, 'not_seen'),
  colleague('Aram Qadir', 'warehouse', -8, 'finished'),
  colleague('Maryam Yousif', 'office', 3, 'due_later'),
  ON_LEAVE,
  // Enrolled with Karwan's face, which the server finds out.
  { ...colleague('Hemin Hama', 'warehouse', -1, 'no_punch'), portrait: 6 },
];

export const PEOPLE: (Login | Colleague)[] = [
  ...Object.values(LOGINS),
  ...CREW,
];
