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

/** Too long for its line, an address breaks before the @ and not inside a word. */
export function wrappableAddress(email: string): string {
  return email.replace('@', '\u200b@');
}

function wordsOf(name: string): string[] {
  return name.trim().split(/\s+/);
}
