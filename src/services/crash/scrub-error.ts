const HIDDEN = '<hidden>';
const MAX_MESSAGE_LENGTH = 300;

/** Whatever is not plainly the wording of an error is taken out. */
const PRIVATE_PARTS = [
  // Structured data, from its first bracket on, and quoted values.
  /[{[][^]*/g,
  /"[^"]*("|$)/g,
  /\b(bearer|token|secret|password|authorization)\b.*/gi,
  // Web, file, data and e-mail addresses.
  /\S*([@/\\]|%40)\S*/g,
  // Coordinates, codes, ids and IP addresses; a status or a count can stay.
  /\S*(\d[.,:]\d|\d{4}|[a-z]\d+[a-z])\S*/gi,
  /\S{32,}/g,
  // Errors are worded in ASCII, so anything else is a person's own text.
  /[^\s -~]+/g,
];

/** A line of a stack that names a place in the code, in any engine's style. */
const FRAME = /^(\s+at .*(:\d+:\d+\)?|\(native\))|[\w$.<>]*@\S+:\d+:\d+)$/;

/**
 * A copy of an error that is safe to send away: its kind, its wording and
 * where it was thrown. Its properties and cause, which can hold a whole
 * request, stay behind.
 */
export function scrubError(thrown: unknown): Error {
  if (!(thrown instanceof Error)) {
    return new Error(
      typeof thrown === 'string'
        ? scrubText(thrown)
        : `A thrown ${typeof thrown}`,
    );
  }
  const error = new Error(scrubText(String(thrown.message)));
  error.name = scrubText(String(thrown.name));
  const frames = (thrown.stack ?? '')
    .replace(thrown.message, '')
    .split('\n')
    .filter(line => FRAME.test(line));
  error.stack = [`${error.name}: ${error.message}`, ...frames].join('\n');
  return error;
}

function scrubText(text: string): string {
  // A word that is cut short might no longer be recognised as private.
  const start =
    text.length > MAX_MESSAGE_LENGTH
      ? text.slice(0, MAX_MESSAGE_LENGTH).replace(/\S*$/, HIDDEN)
      : text;
  return PRIVATE_PARTS.reduce(
    (rest, part) => rest.replace(part, HIDDEN),
    start,
  );
}
