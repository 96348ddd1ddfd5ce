import { describe, expect, it } from 'vitest';
import { signInCode } from './auth';
import { date, email, instant, requiredText } from './fields';

const complaint = (schema, value) =>
  schema.safeParse(value).error?.issues[0].message;

describe('input as people type it', () => {
  it('reads an address without case, spaces or direction marks', () => {
    expect(email.parse('\u200f Shilan@Example.COM\u202c\u00a0')).toBe(
      'shilan@example.com',
    );
  });

  it.each(['٠٤٧١٩٣', '۰۴۷۱۹۳', '047 193'])('reads the code %s', typed => {
    expect(signInCode.parse(typed)).toBe('047193');
  });

  it('counts characters, not bytes', () => {
    expect(complaint(requiredText(3), '😀ڕێ')).toBeUndefined();
    expect(complaint(requiredText(3), 'abcd')).toBe('too_long');
  });

  it('takes text with nothing visible as no text', () => {
    expect(complaint(requiredText(9), ' \u200f\n')).toBe('required');
  });

  it.each(['a\0b', 'a\ud83d'])('refuses %j, which cannot be stored', value => {
    expect(complaint(requiredText(9), value)).toBe('bad_characters');
  });

  it.each(['2027-02-29', '0000-01-01', '9999-12-31'])(
    'refuses the date %s',
    value => {
      expect(date.safeParse(value).success).toBe(false);
      expect(instant.safeParse(`${value}T08:00:00Z`).success).toBe(false);
    },
  );

  it.each(['1970-01-01T00:00:00+23:59', '2199-12-31T23:00:00-12:00'])(
    'refuses %s, whose date in some zone is out of range',
    value => {
      expect(complaint(instant, value)).toBe('out_of_range');
    },
  );
});
