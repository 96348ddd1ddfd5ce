import { randomBytes } from 'node:crypto';
import { inspect } from 'node:util';
import { AxiosError } from 'axios';
import { expect, it } from 'vitest';
import { FailureError } from '../failure';
import { reportError } from './report-error';

function reported(thrown: unknown): Error[] {
  const errors: Error[] = [];
  reportError(
    {
      crashReports: { setEmployeeId() {}, record: error => errors.push(error) },
    },
    thrown,
  );
  return errors;
}

const TOKEN = 'Zq7rX-vKp_LmNwTyHdGsBcJfRaEuOiQnVxYzAbCdEfG';

it.each([
  [
    'a photo',
    `data:image/jpeg;base64,/9j/4AAQSkZJRg${randomBytes(60_000).toString('base64')}`,
    /4AAQ/,
  ],
  ['a photo’s file', 'file:///data/user/0/app/files/selfie.jpg', /selfie/],
  ['coordinates', 'lat=36.191113, lng=-44.009167', /36\.19|44\.00|191113/],
  [
    'coordinates in words',
    'Location[fused 36,191113 44,009167] near 36.2 44.1',
    /36[.,]\d|44[.,]\d/,
  ],
  ['a token', TOKEN, /Zq7rX|CdEfG/],
  ['a header', 'Authorization: Bearer shorttoken', /shorttoken/],
  ['a sign-in code', 'code 047193', /047193/],
  ['an e-mail address', 'shilan.aziz@acme.example', /shilan|acme/],
  [
    'a web address',
    'https://api.acme.example/me?email=shilan%40acme.example',
    /shilan|acme/,
  ],
  ['an IP address', 'failed to connect to 192.168.1.20:443', /192\.168/],
  [
    'a body',
    JSON.stringify({ name: 'Shilan Aziz', lat: 36 }, null, 2),
    /Shilan|"lat/,
  ],
  ['a name', 'no such employee: شیلان', /شیلان/],
])('never lets %s through, wherever it is', (_, secret, trace) => {
  const thrown = [
    secret,
    { secret },
    new Error(`It failed with ${secret} at last`),
    new Error(`${'long '.repeat(58)}${secret}`),
    new Error(`Two lines\n    at ${secret} (file.js:1:1)`),
    new Error('Wrapped', { cause: new Error(secret) }),
    Object.assign(new Error('Named'), { name: secret, userInfo: { secret } }),
    new AxiosError('Network Error', 'ERR_NETWORK', {
      data: secret,
      headers: { secret },
    }),
  ];
  const errors = thrown.flatMap(reported);
  expect(errors).toHaveLength(thrown.length);
  expect(inspect(errors, { depth: null, showHidden: true })).not.toMatch(trace);
});

it('keeps what a developer needs', () => {
  const [error] = reported(
    new TypeError("Cannot read property 'days' of undefined"),
  );
  expect(error).toMatchObject({
    name: 'TypeError',
    message: "Cannot read property 'days' of undefined",
  });
  expect(error.stack).toContain('report-error.test.ts');
});

it('does not report a lack of signal', () => {
  expect(reported(new FailureError('offline'))).toEqual([]);
});
