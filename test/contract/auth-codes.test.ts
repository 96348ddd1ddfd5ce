import { requestCode, verifyCode } from '@lerem/core/api/auth';
import { getMe } from '@lerem/core/api/me';
import { DAY, MINUTE } from '@lerem/core/time/units';
import { signInWithCode } from '@lerem/server/auth/codes';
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

  it('says that codes are locked, not to wait a moment, after a day’s wrong guesses', async () => {
    const { email } = await world.hire();
    const guess = () =>
      world.nobody.refusal(verifyCode, { body: { email, code: '000000' } });
    for (let round = 0; round < 4; round++) {
      await ask(email);
      for (let tries = 0; tries < 5; tries++) {
        await guess();
      }
    }
    await ask(email);

    expect(await guess()).toBe('code_locked');
  });

  it('limits one account, and not the colleague on the same network', async () => {
    const [eager, colleague] = [await world.hire(), await world.hire()];

    await ask(eager.email);
    expect(await askTimes(eager.email, 6)).toBe(4);

    expect(await ask(eager.email)).toMatchObject({
      status: 429,
      code: 'code_already_sent',
    });
    expect((await ask(colleague.email)).status).toBe(200);
  });

  it('mails one code at a time once twenty have gone unused in a day', async () => {
    const { email } = await world.hire();
    const sent = [];
    for (const wait of [...Array(6).fill(15 * MINUTE), DAY]) {
      world.clock.advance(wait);
      sent.push(await askTimes(email, 5));
    }

    expect(sent).toEqual([5, 5, 5, 5, 1, 1, 5]);
  });

  it.each([0, 10 * MINUTE])(
    'leaves a working code in the newest mail, %i ms after a stranger’s many requests',
    async wait => {
      const { email } = await world.hire();
      for (let asked = 0; asked < 7; asked++) {
        await ask(email);
      }
      world.clock.advance(wait);

      await ask(email);

      const code = await world.inbox.waitForCode(email);
      expect((await enter(email, code)).status).toBe(200);
    },
  );

  it('judges 20 guesses a day from one network, and 100 from all of them', async () => {
    const { email } = await world.hire();
    const guess = { email, code: '000000' };
    async function guessesJudgedFrom(ip: string) {
      let judged = 0;
      for (let round = 0; round < 5; round++) {
        world.clock.advance(15 * MINUTE);
        await world.deps.db.auth.saveCode(email, 'hash', '2099-01-01');
        for (let tries = 0; tries < 5; tries++) {
          await signInWithCode(world.deps, guess, ip).catch(error => {
            judged += Number(error.code === 'code_wrong');
          });
        }
      }
      return judged;
    }

    const judged = [];
    for (const network of [1, 2, 3, 4, 5, 6]) {
      judged.push(await guessesJudgedFrom(`192.0.2.${network}`));
    }

    expect(judged).toEqual([20, 20, 20, 20, 20, 0]);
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
