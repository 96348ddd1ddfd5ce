import {
  SERVER_TIME_HEADER,
  fillPath,
  type Endpoint,
} from '@lerem/core/api/endpoint';
import { ERROR_STATUS } from '@lerem/core/api/errors';
import { enrollFace } from '@lerem/core/api/face';
import { getMe } from '@lerem/core/api/me';
import { MINUTE, toIso } from '@lerem/core/time/units';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { portrait } from '../../dev/portraits/portraits';
import { createClient, readReply, type Client } from '../support/client';
import { describeContract } from '../support/contract';
import { startLiveServer, type LiveServer } from '../support/live-server';
import { readRouteTable } from '../support/route-table';
import {
  fieldsOf,
  PARTS,
  sampleInput,
  schemaOf,
  withField,
} from '../support/sample-input';
import { hireTeam } from '../support/self-service';

const MIB = 2 ** 20;
const nested = (depth: number) => `${'['.repeat(depth)}${']'.repeat(depth)}`;

const BAD_VALUES = [
  ...[undefined, null, true, [], {}, JSON.parse(nested(8)), { length: 1e9 }],
  ...[-1, 1e308, -1e308, 5e-324, 2 ** 53],
  ...[
    '',
    ' ',
    'a\0b',
    '\ud800',
    '\u202e',
    '😀'.repeat(300),
    "'); --\r\nBcc: a",
  ],
  ...[
    '2027-02-30',
    '2027-13',
    '0000-01-01',
    '1970-01-01',
    '2199-12-31',
    '2199-12',
  ],
  ...[
    '2027-03-07T24:61:00Z',
    '1970-01-01T00:00:00+23:59',
    '1970-01-02T00:00:00Z',
    '2199-12-30T23:59:59Z',
    '2199-12-31T23:59:59.999999999-23:59',
  ],
];

const BAD_BODIES = [
  ['{"a":', 'application/json', 'invalid_input', /JSON/],
  ['', 'application/json', 'invalid_input', /empty/],
  ['{"__proto__":{"a":1}}', 'application/json', 'invalid_input', /JSON/],
  [`{"a":${nested(30_000)}}`, 'application/json', 'invalid_input', /nested/],
  [`"${'a'.repeat(MIB)}"`, 'application/json', 'too_large', /(64 KiB|1 MiB)/],
  ['a=1', 'text/plain', 'unsupported_type', /JSON/],
  ['--b--', 'multipart/form-data; boundary=b', 'unsupported_type', /JSON/],
] as const;

const PART =
  '--b\r\nContent-Disposition: form-data; name="photo"; filename="a"\r\n\r\nabc\r\n';
const BAD_FORMS = [
  ['{}', 'application/json', 'unsupported_type', /multipart/],
  ['abc', 'multipart/form-data', 'invalid_input', /malformed/],
  [PART, 'multipart/form-data; boundary=b', 'invalid_input', /malformed/],
  [
    `${PART}${PART}--b--`,
    'multipart/form-data; boundary=b',
    'invalid_input',
    /one file/,
  ],
  ['--b--', 'multipart/form-data; boundary=b', 'invalid_input', /photo/],
] as const;

/** A small JPEG whose header promises 60,000 × 60,000 pixels: 10 GB. */
async function jpegBomb() {
  const jpeg = await sharp(photo).resize(8, 8).jpeg().toBuffer();
  const frame = jpeg.indexOf(Buffer.of(0xff, 0xc0));
  jpeg.writeUInt16BE(60_000, frame + 5);
  jpeg.writeUInt16BE(60_000, frame + 7);
  return jpeg;
}

const photo = await portrait(1);
const BAD_PHOTOS = [
  [Buffer.alloc(0), 'photo_unreadable'],
  [
    Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'),
    'photo_unreadable',
  ],
  [photo.subarray(0, photo.length / 2), 'photo_unreadable'],
  [await jpegBomb(), 'too_large'],
  [Buffer.alloc(9 * MIB), 'too_large'],
] as const;

/** Every bad value that the schema lets through to the services, and a few that it stops. */
function spoil(endpoint: Endpoint, path: string[], known: object) {
  const [part] = path;
  // No address can hold half a character.
  const cases = BAD_VALUES.filter(
    value => part === 'body' || value !== '\ud800',
  ).map(value => {
    const input = withField(sampleInput(endpoint, known), path, value);
    return {
      value,
      input,
      passes: schemaOf(endpoint, part).safeParse(input[part]).success,
    };
  });
  return [
    ...cases.filter(({ passes }) => passes),
    ...cases
      .filter(({ passes }) => !passes)
      .filter((_, index) => index % 7 === 0),
  ];
}

const { endpoints } = await readRouteTable();
const taking = (...parts: string[]) =>
  endpoints.filter(([, endpoint]) => parts.some(part => part in endpoint));

describeContract('bad input', world => {
  let server: LiveServer | undefined;
  let url: string;
  let token: string;
  let me: Client;
  let manager: Client;
  let known: object;

  beforeAll(async () => {
    const team = await hireTeam(world);
    await world.hr.updateEmployee(team.me.id, { isManager: true });
    if (world.kind === 'postgres') {
      server = await startLiveServer(world, {
        NODE_OPTIONS: '--max-old-space-size=192',
        CALLS_PER_EMPLOYEE: '1000000',
        RECORDS_PER_EMPLOYEE: '1000000',
      });
    }
    const tokens = server
      ? (await server.signIn(team.me)).tokens
      : await world.tokensFor(team.me.email);
    url = (server ?? world).url;
    token = tokens.accessToken;
    me = createClient(url, token);
    manager = (await server?.signIn(team.manager)) ?? team.manager;
    known = {
      leaveTypeId: (await team.balances())[0].leaveTypeId,
      'date-time': toIso((server ? Date.now() : world.clock.now()) - MINUTE),
      lat: 36.19,
      lng: 44.01,
    };
    await me.call(enrollFace, { photo });
  });
  afterAll(() => server?.stop());

  it.each(taking(...PARTS))(
    'in any field of %s is never a failure',
    async (_, endpoint) => {
      const sample = sampleInput(endpoint, known);
      for (const part of PARTS) {
        expect(
          schemaOf(endpoint, part)?.safeParse(sample[part]).error,
        ).toBeUndefined();
      }
      const paths = fieldsOf(sample)
        .map(([path]) => path)
        .filter(([part, field]) => field || part === 'body');

      for (const path of paths) {
        for (const { value, input } of spoil(endpoint, path, known)) {
          const { status, code, body, headers } = await me.send(endpoint, {
            ...input,
            photo,
          });

          const what = `${path.join('.')} = ${JSON.stringify(value)}`;
          expect.soft(status, what).toBeLessThan(500);
          expect.soft(status, what).toBe(code ? ERROR_STATUS[code] : 200);
          expect.soft(headers.has(SERVER_TIME_HEADER), what).toBe(true);
          if (path[1] && endpoint.body?.safeParse(input.body).error) {
            expect.soft(body.message, what).toContain(path[1]);
          }
        }
      }
    },
  );

  it.each(taking('body', 'photoForm'))(
    'as the whole body of %s is refused with its cause',
    async (_, endpoint) => {
      const address =
        url + fillPath(endpoint.path, sampleInput(endpoint).params);

      for (const [body, type, code, cause] of endpoint.body
        ? BAD_BODIES
        : BAD_FORMS) {
        const headers = {
          authorization: `Bearer ${token}`,
          'content-type': type,
        };
        const reply = await readReply(
          await fetch(address, { method: endpoint.method, headers, body }),
        );

        expect(reply.body).toEqual({
          code,
          message: expect.stringMatching(cause),
        });
      }
    },
  );

  describe.each(taking('photoForm'))('as the photo of %s', (_, endpoint) => {
    it('is refused with its cause', async () => {
      const newHire = await world.hire();
      const sender =
        endpoint === enrollFace
          ? ((await server?.signIn(newHire)) ?? newHire)
          : me;

      for (const [bytes, code] of BAD_PHOTOS) {
        const input = { ...sampleInput(endpoint), photo: bytes };
        expect(await sender.refusal(endpoint, input)).toBe(code);
      }
    });
  });

  it('leaves every route readable, for the sender and their manager', async () => {
    for (const [, endpoint] of endpoints.filter(
      ([, { method }]) => method === 'GET',
    )) {
      const { params, query } = sampleInput(endpoint);
      for (const reader of [me, manager]) {
        const { status } = await reader.send(endpoint, {
          params,
          query: { ...query, cursor: undefined },
        });
        expect(status, endpoint.path).toBe(params ? 404 : 200);
      }
    }
    expect(await me.call(getMe)).toMatchObject({ faceEnrolled: true });
  });
});
