const RIGHT_TO_LEFT_ISOLATE = '\u2067';
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_ISOLATE = '\u2069';

export function hasArabicScript(text: string): boolean {
  return /[\u0600-\u06ff\u0750-\u077f\ufb50-\ufdff\ufe70-\ufefc]/.test(text);
}

/** Keeps a name in its own order, and from disturbing the sentence around it. */
export function isolate(text: string, rightToLeft: boolean): string {
  return rightToLeft || hasArabicScript(text)
    ? FIRST_STRONG_ISOLATE + text + POP_ISOLATE
    : text;
}

/** Joins parts in reading order, even when they hold nothing but digits. */
export function joinInOrder(
  parts: readonly string[],
  separator: string,
  rightToLeft: boolean,
): string {
  const joined = parts.map(part => isolate(part, rightToLeft)).join(separator);
  return rightToLeft ? RIGHT_TO_LEFT_ISOLATE + joined + POP_ISOLATE : joined;
}
