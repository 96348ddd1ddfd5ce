import type { Browser, Page } from 'playwright-core';
import type { Language } from '@lerem/core/api/fields';
import { MINUTE } from '@lerem/core/time/units';
import {
  ALLOWED,
  phoneKey,
  type Surroundings,
} from '../../../dev/browser/surroundings';
import type { World } from '../../support/world';
import { installedState } from './installed-state';
import { drivePhone, type AssertEqual, type Phone } from './phone';

export interface PhoneOptions extends Partial<
  Omit<Surroundings, 'permissions'>
> {
  language?: Language;
  theme?: 'dark' | 'light';
  width?: number;
  height?: number;
  signedIn?: boolean;
  /** The phone's own language tag, if it is not `language` in Iraq. */
  locale?: string;
  permissions?: Partial<Surroundings['permissions']>;
  beforeLaunch?(page: Page): Promise<unknown>;
}

interface Stage {
  browser: Browser;
  origin: string;
  world: World;
  assertEqual: AssertEqual;
}

const SAFE_AREA = { top: 24, bottom: 16 };

export const heightFor = (width: number) => Math.round(width * 2.1);

export async function openPhone(
  { browser, origin, world, assertEqual }: Stage,
  holder: { email: string } | null,
  {
    language = 'en',
    theme = 'dark',
    width = 390,
    height = heightFor(width),
    signedIn = true,
    locale = `${language}-IQ`,
    permissions,
    beforeLaunch,
    ...surroundings
  }: PhoneOptions,
): Promise<Phone> {
  const saved = {
    surroundings: JSON.stringify({
      ...surroundings,
      permissions: { ...ALLOWED, ...permissions },
    }),
    ...(await installedState(
      world,
      signedIn ? holder?.email : undefined,
      language,
      theme,
    )),
  };
  const context = await browser.newContext({
    baseURL: origin,
    viewport: { width, height },
    isMobile: true,
    locale,
    // Far from the company's, so that a time shown in the phone's zone is noticed.
    timezoneId: 'America/Los_Angeles',
    reducedMotion: 'reduce',
    storageState: {
      cookies: [],
      origins: [
        {
          origin,
          localStorage: Object.entries(saved).map(([key, value]) => ({
            name: phoneKey('phone', key),
            value,
          })),
        },
      ],
    },
  });
  context.setDefaultTimeout(Number(process.env.PATIENCE_MS ?? MINUTE));
  context.setDefaultNavigationTimeout(MINUTE);
  const page = await context.newPage();
  const devTools = await context.newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', {
    insets: SAFE_AREA,
  });
  await beforeLaunch?.(page);
  return drivePhone(page, devTools, language, assertEqual);
}
