import { hasArabicScript } from './bidi';

export function firstNameOf(name: string): string {
  return wordsOf(name)[0] ?? '';
}

/** In Arabic script two initials would join into a word, so there is one. */
export function initialsOf(name: string): string {
  const [first = '', ...others] = wordsOf(name).map(
    word => Array.from(word)[0],
  );
  return hasArabicScript(name)
    ? first
    : (first + (others.at(-1) ?? '')).toUpperCase();
}

function wordsOf(name: string): string[] {
  return name.trim().split(/\s+/);
}
