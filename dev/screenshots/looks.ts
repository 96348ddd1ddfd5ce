import type { Language } from '@lerem/core/api/fields';
import { isRightToLeft } from '../../src/i18n/languages';
import { heightFor } from '../../test/journeys/support/open-phone';
import type { Phone } from '../../test/journeys/support/phone';
import type { Options } from './options';

export interface Look {
  label: string;
  language: Language;
  theme: 'dark' | 'light';
  width: number;
  height: number;
  textScale: number;
}

/** In an order that seldom changes what is slow to change. */
export function looksOf(options: Options, strains: Options['strain']): Look[] {
  return options.language.flatMap(language =>
    options.theme.flatMap(theme =>
      strains.flatMap(strain =>
        options.width.map(width => ({
          label: [language, theme, width, strain].join('-'),
          language,
          theme,
          width,
          height: options.height ?? heightFor(width),
          textScale: strain === 'large-text' ? 2 : 1,
        })),
      ),
    ),
  );
}

/** Gives the open screen another look, or says that only a new launch can. */
export async function restyle(
  { page, set }: Phone,
  { language, theme, width, height, textScale }: Look,
  before: Look,
): Promise<boolean> {
  // A message that is already shown keeps its words.
  const needsLaunch =
    language !== before.language &&
    (isRightToLeft(language) !== isRightToLeft(before.language) ||
      (await page.locator('[role=alert], .banner').count()) > 0);
  if (needsLaunch) {
    return false;
  }
  const isRunning = await page.evaluate(change => inspector.prefer(change), {
    language,
    theme,
  });
  await set({ textScale });
  await page.setViewportSize({ width, height });
  await page.evaluate(() => inspector.stillness());
  return isRunning || language === before.language;
}
