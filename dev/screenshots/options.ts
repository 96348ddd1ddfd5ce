import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { language, LANGUAGES } from '@lerem/core/api/fields';
import { SHOTS } from './shots';

const DEFAULTS = {
  language: LANGUAGES.join(),
  theme: 'dark,light',
  width: '320,430',
  strain: 'plain,large-text,long-names',
  jobs: String(availableParallelism()),
  sheets: 'sheets',
  build: 'release',
};

export const USAGE = `Usage: npm run screenshots -- [name…] [options]

A name may hold *, as in 'today*' or '*-empty'. With none, all are taken.
It fails on text that is cut off, split, overlapping or untranslated, on a
small target, on a serious finding by axe and on an error in the console.

  --language ${DEFAULTS.language}
  --theme    ${DEFAULTS.theme}
  --width    ${DEFAULTS.width}
  --strain   ${DEFAULTS.strain}
  --height   in pixels, to see the whole of a long screen
  --build    release, or debug to hear React's warnings too
  --jobs     how many phones run at once
  --sheets   the folder under screenshots/ for the contact sheets

Names: ${SHOTS.map(shot => shot.name).join(' ')}`;

const listOf = <T>(item: z.ZodType<T, string>) =>
  z
    .string()
    .transform(text =>
      text
        .toLowerCase()
        .split(/[\s,]+/)
        .filter(Boolean),
    )
    .pipe(z.array(item).min(1));

const pixels = z.coerce.number<string>().int().min(200).max(4000);

const options = z.object({
  language: listOf(language),
  theme: listOf(z.enum(['dark', 'light'])),
  width: listOf(pixels),
  strain: listOf(z.enum(['plain', 'large-text', 'long-names'])),
  height: pixels.optional(),
  build: z.enum(['release', 'debug']),
  jobs: z.coerce.number().int().min(1),
  sheets: z
    .string()
    .regex(/^sheets[\w-]*$/, 'Expected a name that starts with "sheets"'),
});

export type Options = z.infer<typeof options>;

export function readOptions() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: Object.fromEntries(
      Object.keys(options.shape).map(
        name => [name, { type: 'string' }] as const,
      ),
    ),
  });
  const given = options.safeParse({ ...DEFAULTS, ...values });
  if (!given.success) {
    throw new Error(z.prettifyError(given.error));
  }
  const names = positionals.length > 0 ? positionals : ['*'];
  return { ...given.data, shots: [...new Set(names.flatMap(shotsNamed))] };
}

function shotsNamed(name: string) {
  const pattern = new RegExp(
    `^${name.replace(/[^\w*]/g, '-').replaceAll('*', '.*')}$`,
    'i',
  );
  const shots = SHOTS.filter(shot => pattern.test(shot.name));
  if (shots.length === 0) {
    throw new Error(`No screen is named ${name}.`);
  }
  return shots;
}
