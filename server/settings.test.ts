import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { expect, it } from 'vitest';
import { readSettings } from './settings';

const example = parseEnv(
  readFileSync(new URL('../.env.example', import.meta.url), 'utf8'),
);

it('starts from the example file with nothing exposed or trusted', () => {
  const settings = readSettings(example);

  expect(settings).toMatchObject({
    HOST: '127.0.0.1',
    app: { trustedProxies: [] },
  });
  expect(settings.METRICS_PORT).toBeUndefined();
});

it('names every missing setting at once', () => {
  expect(() => readSettings({ SMTP_URL: ' ' })).toThrow(
    ['DATABASE_URL', 'SMTP_URL', 'MAIL_FROM', 'PUBLIC_URL']
      .map(name => `${name} is not set`)
      .join('\n'),
  );
});

it.each([
  ['DATABASE_URL', 'mysql://user:hunter2@host/lerem'],
  ['SMTP_URL', 'user:hunter2@mail.example.com'],
  ['MAIL_FROM', 'Lerem'],
  ['PUBLIC_URL', 'lerem.example.com'],
  ['PORT', '70000'],
  ['FACE_WORKERS', '0'],
  ['CALLS_AT_ONCE', 'many'],
  ['TRUSTED_PROXIES', 'true'],
  ['ANDROID_CERT_SHA256', 'FA:C6'],
  ['APPLE_APP_IDS', 'app.lerem'],
  ['LOG_LEVEL', 'loud'],
])('names a bad %s, and repeats no password', (name, value) => {
  expect(() => readSettings({ ...example, [name]: value })).toThrow(
    new RegExp(`^${name}: (?!.*hunter2).*$`),
  );
});

it('takes settings as people type them', () => {
  const settings = readSettings({
    ...example,
    PUBLIC_URL: ' https://Lerem.Example.com/ ',
    TRUSTED_PROXIES: '127.0.0.1, ::1,',
    LOG_LEVEL: 'WARN',
    PORT: '',
  });

  expect(settings).toMatchObject({
    LOG_LEVEL: 'warn',
    PORT: 3000,
    app: {
      publicUrl: 'https://lerem.example.com',
      trustedProxies: ['127.0.0.1', '::1'],
    },
  });
});

it('takes a user with a socket folder, as psql does', () => {
  const DATABASE_URL = 'postgres://lerem@/lerem?host=/var/run/postgresql';

  const url = new URL(readSettings({ ...example, DATABASE_URL }).DATABASE_URL);

  expect(url.username).toBe('lerem');
  expect(url.searchParams.get('host')).toBe('/var/run/postgresql');
});
