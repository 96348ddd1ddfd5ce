import { z } from 'zod';
import { characterCount, tidyEmail, tidyText } from '../text/tidy';

// A refinement's message is a word that the app translates: `required`,
// `too_long`, `bad_characters` or `out_of_range`.

export const LANGUAGES = ['en', 'ar', 'ckb'] as const;
export const language = z.enum(LANGUAGES);
export type Language = z.infer<typeof language>;

/** A name that HR gave in one or more languages. */
export const localName = z.partialRecord(language, z.string());
export type LocalName = z.infer<typeof localName>;

const inEra = (value: string) => value >= '1970' && value < '2200';

export const id = z.guid().toLowerCase();
export const date = z.iso.date().refine(inEra, 'out_of_range');
export const month = z
  .string()
  .regex(/^\d{4}-(0[1-9]|1[0-2])$/, 'Expected YYYY-MM')
  .refine(inEra, 'out_of_range');
export const time = z.iso.time({ precision: -1 });
export const instant = z.iso.datetime({ offset: true }).refine(value => {
  // A day inside the era, so that its date in any zone is in the era too.
  const ms = Date.parse(value);
  return ms >= Date.UTC(1970, 0, 2) && ms < Date.UTC(2199, 11, 31);
}, 'out_of_range');
export const email = z.string().max(320).overwrite(tidyEmail).check(z.email());

export const place = {
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  accuracyM: z.number().min(0).max(10_000_000),
};

/** PostgreSQL can store neither NUL nor half of a surrogate pair. */
const isStorable = (value: string) => !/[\0\ud800-\udfff]/u.test(value);

/** Trimmed free text of at most `max` characters. */
export function text(max: number) {
  return z
    .string()
    .overwrite(tidyText)
    .refine(isStorable, 'bad_characters')
    .refine(value => characterCount(value) <= max, 'too_long');
}

export function requiredText(max: number) {
  return text(max).min(1, 'required');
}

export const PAGE_SIZE = 20;
/** A cursor is the id of the last row of the page before. */
export const pageQuery = z.object({ cursor: id.optional() });
export const nextCursor = id.nullable();

export const byId = z.object({ id });
export const byMonth = z.object({ month });
export const nothing = z.object({});

/** A `data:` address, so that no image cache keeps a private photo. */
export const photoDataUri = z.string();
