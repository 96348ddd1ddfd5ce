import { z } from 'zod';
import { withUser } from './database/address';

const count = z.coerce.number().int().min(1);
const port = z.coerce.number().int().min(0).max(65535);

function list(item: z.ZodType<string, string>) {
  return z
    .string()
    .default('')
    .transform(text => text.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(item));
}

const origin = z
  .url({
    protocol: /^https?$/,
    error: 'expected an address such as https://lerem.example.com',
  })
  .transform(url => new URL(url).origin);

const appSettings = z
  .object({
    PUBLIC_URL: origin,
    TRUSTED_PROXIES: list(
      z.union(
        [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
        'expected IP addresses or ranges such as 10.0.0.0/8',
      ),
    ),
    CALLS_AT_ONCE: count.default(256),
    CALLS_PER_EMPLOYEE: count.default(1200),
    RECORDS_PER_EMPLOYEE: count.default(2000),
    SIGN_IN_CALLS_PER_IP: count.default(6000),
    ANDROID_PACKAGE: z.string().default('app.lerem'),
    ANDROID_CERT_SHA256: list(
      z
        .string()
        .toUpperCase()
        .regex(
          /^([0-9A-F]{2}:){31}[0-9A-F]{2}$/,
          'expected 32 pairs of hex digits with colons between them',
        ),
    ),
    APPLE_APP_IDS: list(
      z
        .string()
        .regex(/^[A-Z0-9]{10}\.[\w.-]+$/, 'expected <team id>.<bundle id>'),
    ),
    PASSKEY_ORIGINS: list(origin),
  })
  .transform(env => ({
    publicUrl: env.PUBLIC_URL,
    trustedProxies: env.TRUSTED_PROXIES,
    callsAtOnce: env.CALLS_AT_ONCE,
    callsPerEmployee: env.CALLS_PER_EMPLOYEE,
    recordsPerEmployee: env.RECORDS_PER_EMPLOYEE,
    signInCallsPerIp: env.SIGN_IN_CALLS_PER_IP,
    androidPackage: env.ANDROID_PACKAGE,
    androidCertificates: env.ANDROID_CERT_SHA256,
    appleAppIds: env.APPLE_APP_IDS,
    passkeyOrigins: env.PASSKEY_ORIGINS,
  }));
export type AppSettings = z.output<typeof appSettings>;

const databaseSettings = z.object({
  DATABASE_URL: z
    .string()
    // psql takes a user with no host, which is not a valid URL.
    .overwrite(address => address.replace('@/', '@localhost/'))
    .check(
      z.url({
        protocol: /^postgres(ql)?$/,
        error:
          'expected an address such as postgres://user:password@host/lerem',
      }),
    )
    .transform(withUser),
});

const processSettings = databaseSettings.extend({
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    hostname: /./,
    error: 'expected an address such as smtps://user:password@host',
  }),
  MAIL_FROM: z
    .string()
    .regex(
      /^([^<>\n]*<[^\s<>@]+@[^\s<>@]+>|[^\s<>@]+@[^\s<>@]+)$/,
      'expected a sender such as Lerem <lerem@example.com>',
    ),
  HOST: z.string().default('127.0.0.1'),
  PORT: port.default(3000),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: port.optional(),
  DATABASE_CONNECTIONS: count.default(10),
  FACE_WORKERS: count.optional(),
  FACE_MODEL_DIR: z.string().optional(),
  LOG_LEVEL: z
    .string()
    .toLowerCase()
    .pipe(z.enum(['error', 'warn', 'info', 'debug']))
    .default('info'),
});

type Env = Record<string, string | undefined>;

/** Names each bad setting, and never repeats its value, which may be secret. */
function read<T>(schema: z.ZodType<T>, env: Env): T {
  const given = Object.fromEntries(
    Object.entries(env).map(([name, value]) => [
      name,
      value?.trim() || undefined,
    ]),
  );
  const result = schema.safeParse(given);
  if (result.success) {
    return result.data;
  }
  const faults = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return given[name] ? `${name}: ${message}` : `${name} is not set`;
  });
  throw new Error([...new Set(faults)].join('\n'));
}

/** The settings that routes and services read. */
export const readAppSettings = (env: Env) => read(appSettings, env);

export const readDatabaseUrl = (env: Env) =>
  read(databaseSettings, env).DATABASE_URL;

export const readSettings = (env: Env) =>
  read(processSettings.and(appSettings.transform(app => ({ app }))), env);
export type Settings = ReturnType<typeof readSettings>;
