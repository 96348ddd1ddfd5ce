import type { Locator, Page } from 'playwright-core';

export type Words = string | RegExp;

const INVISIBLE_MARKS = '[\\u200b\\u200e\\u200f\\u2060\\u2066-\\u2069]*';
const TAB_BEHIND = '[aria-hidden=true][style*="z-index: -1"]';
const CONTROL_ROLES = [
  'button',
  'tab',
  'link',
  'radio',
  'switch',
  'checkbox',
] as const;

/** Matches the words whatever invisible marks stand among them. */
function pattern(words: Words, whole: boolean): RegExp {
  if (words instanceof RegExp) {
    return words;
  }
  const letters = Array.from(
    words.replace(new RegExp(INVISIBLE_MARKS, 'g'), ''),
    letter => letter.replace(/[.*+?^${}()|[\]\\]/, '\\$&').replace(/\s/, '\\s'),
  );
  return new RegExp(
    (whole ? ['^', ...letters, '$'] : letters).join(INVISIBLE_MARKS),
  );
}

/** Finds what is on the screen, leaving out the screens and tabs behind it. */
export function locators(page: Page) {
  const shown = (locator: Locator) =>
    locator
      .filter({ visible: true })
      .and(page.locator(`:not(${TAB_BEHIND} *)`));
  const control = (name: Words, whole = false) =>
    shown(
      CONTROL_ROLES.map(role =>
        page.getByRole(role, { name: pattern(name, whole) }),
      ).reduce((any, next) => any.or(next)),
    );
  return {
    control,
    text: (words: Words) => shown(page.getByText(pattern(words, false))),
    field: (label: Words) =>
      shown(page.getByRole('textbox', { name: pattern(label, false) })),
  };
}
