import { requestCode, verifyCode } from '@lerem/core/api/auth';
import { getMe } from '@lerem/core/api/me';
import { DAY, MINUTE } from '@lerem/core/time/units';
import { expect, it } from 'vitest';
import { createClient } from '../support/client';
import { describeContract } from '../support/contract';

describeContract('signing in with a code', world => {
  const ask = (email: string) =>
    world.nobody.send(requestCode, { body: { email } });
  const enter = (email: string, code: string) =>
    world.nobody.send(verifyCode, { body: { email, code } });
  const otherThan = (code: string) => (code === '000000' ? '000001' : '000000');

  async function codeFor(email: string) {
    await world.nobody.call(requestCode, { body: { email } });
    return world.inbox.waitForCode(email);
  }

  async function askTimes(email: string, times: number) {
    const replies = await Promise.all(
      Array.from({ length: times }, () => ask(email)),
    );
    return replies.filter(reply => reply.status === 200).length;
  }

  it('gives tokens that resolve to the employee', async () => {
    const email = 'first.day@acme.example';
    const id = await world.hr.addEmployee({
      name: 'Dilan',
      email,
      timezone: 'Asia/Baghdad',
    });

    const { body } = await enter(email, await codeFor(email));

    const me = createClient(world.url, body.accessToken);
    expect(await me.call(getMe)).toMatchObject({ id });
  });

  it('ignores letter case, spaces and pasted direction marks in the address', async () => {
    const { email } = await world.hire();
    const code = await codeFor(`\u200f ${email.toUpperCase()}\u202c `);

    expect((await enter(` \u200e${email}`, code)).status).toBe(200);
  });

  it.each(['٠١٢٣٤٥٦٧٨٩', '۰۱۲۳۴۵۶۷۸۹'])(
    'reads a code typed in the digits %s',
    async digits => {
      const { email } = await world.hire();
      const code = await codeFor(email);
      const typed = code.replace(/\d/g, digit => digits.charAt(Number(digit)));

      expect((await enter(email, typed)).status).toBe(200);
    },
  );

  it('lets a code work once, even when it is entered three times at once', async () => {
    const { email } = await world.hire();
    const code = await codeFor(email);

    const replies = await Promise.all([1, 2, 3].map(() => enter(email, code)));

    expect(replies.map(reply => reply.status).sort()).toEqual([200, 400, 400]);
    expect((await enter(email, code)).code).toBe('code_expired');
  });

  it.each([
    [10 * MINUTE - 1, undefined],
    [10 * MINUTE, 'code_expired'],
  ])('answers a code that is %i ms old with %s', async (age, refusal) => {
    const { email } = await world.hire();
    const code = await codeFor(email);
    world.clock.advance(age);

    expect((await enter(email, code)).code).toBe(refusal);
  });

  it.each([
    [4, undefined],
    [5, 'code_expired'],
  ])(
    'answers the right code after %i wrong ones with %s',
    async (tries, refusal) => {
      const { email } = await world.hire();
      const code = await codeFor(email);
      for (let done = 0; done < tries; done++) {
        expect((await enter(email, otherThan(code))).code).toBe('code_wrong');
      }

      expect((await enter(email, code)).code).toBe(refusal);
    },
  );

  it('judges only five of many guesses made at once', async () => {
    const { email } = await world.hire();
    const wrong = otherThan(await codeFor(email));

    const replies = await Promise.all(
      Array.from({ length: 20 }, () => enter(email, wrong)),
    );

    expect(replies.filter(reply => reply.code === 'code_wrong')).toHaveLength(
      5,
    );
  });

  it('does not take one person’s code for another', async () => {
    const [owner, other] = [await world.hire(), await world.hire()];

    expect((await enter(other.email, await codeFor(owner.email))).status).toBe(
      400,
    );
  });

  it('answers every address alike, and mails only the domains of employees', async () => {
    const { email } = await world.hire();
    const addresses = [email, 'unknown@acme.example', 'someone@acme.exam'];

    for (const address of addresses) {
      expect(await ask(address)).toMatchObject({ status: 200, body: {} });
    }

    const mailed = addresses.map(to => world.inbox.messagesTo(to).length);
    expect(mailed).toEqual([1, 1, 0]);
  });

  it.each([
    ['en', 'ltr', 'Your Lerem sign-in code'],
    ['ar', 'rtl', 'رمز الدخول إلى حسابك في ليرم'],
    ['ckb', 'rtl', 'کۆدی چوونەژوورەوەت بۆ لێرەم'],
  ] as const)(
    'writes to an employee in %s, %s',
    async (language, direction, subject) => {
      const { email } = await world.hire({ language });
      await world.nobody.call(requestCode, { body: { email, language: 'en' } });

      const [mail] = world.inbox.messagesTo(email);
      expect(mail.subject).toBe(subject);
      expect(mail.html).toContain(`lang="${language}" dir="${direction}"`);
      expect(mail.html).toMatch(new RegExp(`dir="ltr"[^>]*>${mail.code}<`));
    },
  );

  it('writes in the phone’s language to a new hire whose profile has only the default', async () => {
    const email = 'new.hire@acme.example';
    await world.hr.addEmployee({
      name: 'Hawre',
      email,
      timezone: 'Asia/Baghdad',
    });

    await world.nobody.call(requestCode, { body: { email, language: 'ckb' } });

    expect(world.inbox.messagesTo(email)[0].html).toContain('lang="ckb"');
  });

  it('limits one account, and not the colleague on the same network', async () => {
    const [eager, colleague] = [await world.hire(), await world.hire()];

    expect(await askTimes(eager.email, 7)).toBe(5);

    const refused = await ask(eager.email);
    expect(refused.code).toBe('rate_limited');
    expect(refused.headers.get('retry-after')).toBe('900');
    expect((await ask(colleague.email)).status).toBe(200);
  });

  it('sends at most twenty unused codes in a day', async () => {
    const { email } = await world.hire();
    const sent = [];
    for (const wait of [...Array(5).fill(15 * MINUTE), DAY]) {
      world.clock.advance(wait);
      sent.push(await askTimes(email, 5));
    }

    expect(sent).toEqual([5, 5, 5, 5, 0, 5]);
  });

  it('starts the count again after a sign-in', async () => {
    const { email } = await world.hire();
    await askTimes(email, 4);
    await enter(email, await codeFor(email));

    expect(await askTimes(email, 5)).toBe(5);
  });

  it('answers a mail outage alike for every address, loses nothing, and heals', async () => {
    const { email } = await world.hire();
    const earlierCode = await codeFor(email);
    const addresses = ['ghost@acme.example', 'ghost@other.example'];

    await world.inbox.stop();
    const answers = new Set();
    for (const address of [...addresses, ...Array(8).fill(email)]) {
      const { status, body } = await ask(address);
      answers.add(`${status} ${body.message}`);
    }
    await world.inbox.restart();

    expect([...answers]).toEqual(['503 Mail cannot be sent just now.']);
    expect((await enter(email, earlierCode)).status).toBe(200);
    expect(await codeFor(email)).toMatch(/^\d{6}$/);
  });
});
