import { expect } from 'vitest';
import { SECOND } from '@lerem/core/time/units';
import { punch, storedPunches } from './punch-steps';
import type { Company } from './support/company';
import { journey } from './support/journey';
import type { Phone } from './support/phone';

async function askForCode(company: Company, phone: Phone, email: string) {
  await phone.type('Work e-mail', `\u200f ${email.toUpperCase()} `);
  await phone.tap('Send code');
  return company.inbox.waitForCode(email);
}

async function signOut(phone: Phone, ...warnings: string[]) {
  await phone.tap('Sign out');
  await phone.see('Sign out of Lerem?', ...warnings);
  await phone.tap('Sign out');
  await phone.see('Welcome');
}

journey(
  'a mistyped address or code is explained, and a code in Arabic digits signs in',
  async ({ company }) => {
    const shilan = await company.hire({ name: 'Shilan Aziz' });
    const phone = await company.open(shilan, { signedIn: false });
    await phone.type('Work e-mail', 'shilan');
    await phone.tap('Send code');
    await phone.see(phone.t('signIn.emailInvalid'));
    await phone.expectAccessible();

    const first = await askForCode(company, phone, shilan.email);
    await phone.see(shilan.email, 'Send a new code in 0:');
    await phone.type('6-digit code', first === '111111' ? '222222' : '111111');
    await phone.see(phone.t('errors.code_wrong'));
    await phone.expectAccessible();

    await company.advance(35 * SECOND);
    await phone.tap('Send a new code');
    await phone.see('A new code is on its way.');
    const second = await company.inbox.waitForCode(shilan.email);
    await phone.type(
      '6-digit code',
      second.replace(/\d/g, digit => ` ${'٠١٢٣٤٥٦٧٨٩'[digit]}`),
    );
    await phone.see('Hello, Shilan');
  },
);

journey(
  'an address with no profile is told so, and gets in once HR adds it',
  async ({ company }) => {
    const colleague = await company.hire({ enrolled: false });
    const email = `new.${colleague.email}`;
    const phone = await company.open(null);
    await phone.type('6-digit code', await askForCode(company, phone, email));
    await phone.see('Your account is not set up by HR yet', email);
    await phone.tap('Check again');
    await phone.see('HR hasn’t added you yet.');
    await phone.expectAccessible();

    await company.hire({ email, enrolled: false });
    await phone.tap('Check again');
    await phone.see('What Lerem keeps');
  },
);

journey(
  'signing in with no connection says so and keeps the address',
  async ({ company }) => {
    const phone = await company.open(null, { network: 'airplane' });
    await phone.type('Work e-mail', 'shilan@example.com');
    await phone.tap('Send code');
    await phone.see(phone.t('errors.offline'));
    expect(await phone.field('Work e-mail').inputValue()).toBe(
      'shilan@example.com',
    );
  },
);

journey('a passkey signs in until it is removed', async ({ company }) => {
  const phone = await company.open(await company.hire());
  await phone.addAuthenticator();
  await phone.tap('Settings');
  await phone.tap('Passkeys');
  await phone.see('No passkeys yet');
  await phone.tap('Add a passkey');
  await phone.see('Added 7 Mar 2027');
  await phone.expectAccessible();
  await phone.tap('Back');
  await signOut(phone);

  await phone.tap('Use a passkey');
  await phone.tap('Settings');
  await phone.tap('Passkeys');
  await phone.see('Last used 7 Mar 2027');
  await phone.tap('Remove');
  await phone.see('Remove this passkey?');
  await phone.tap('Remove');
  await phone.see('No passkeys yet');
  await phone.tap('Back');
  await signOut(phone);

  await phone.tap('Use a passkey');
  await phone.see(phone.t('errors.passkey_refused'));
});

journey(
  'signing out says that a punch waits, and signing in again sends it',
  async ({ company }) => {
    const shilan = await company.hire();
    await company.punch(shilan, 'in');
    await company.setTime('16:00');
    const phone = await company.open(shilan);
    await phone.see('On shift');
    await phone.set({ network: 'airplane' });
    await punch(phone, 'out');
    await phone.tap('Settings');
    await signOut(phone, '1 item hasn’t synced yet');

    await phone.set({ network: 'online' });
    await phone.type(
      '6-digit code',
      await askForCode(company, phone, shilan.email),
    );
    await phone.see('Off shift', '0 to sync');
    expect(await storedPunches(company)).toMatchObject([
      { kind: 'in' },
      { kind: 'out', face_status: 'matched' },
    ]);
  },
);
