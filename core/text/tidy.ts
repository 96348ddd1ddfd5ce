import { toLatinDigits } from './digits';

/** Direction marks and zero-width characters, which come along with a paste. */
const INVISIBLE =
  /[\u061c\u200b-\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;

export function tidyEmail(typed: string): string {
  return toLatinDigits(typed).replace(INVISIBLE, '').trim().toLowerCase();
}

export function tidyCode(typed: string): string {
  return toLatinDigits(typed).replace(INVISIBLE, '').replace(/[\s-]/g, '');
}

/** Trims free text. Text with nothing visible in it becomes empty. */
export function tidyText(typed: string): string {
  return typed.replace(INVISIBLE, '').trim() === '' ? '' : typed.trim();
}

/** Counts code points, as PostgreSQL's `char_length` does. */
export function characterCount(text: string): number {
  return Array.from(text).length;
}
