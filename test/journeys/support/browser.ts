import { chromium, type Browser } from 'playwright-core';
import { findChromium } from '../../support/chromium';

export function launchBrowser(): Promise<Browser> {
  return chromium.launch({
    executablePath: findChromium(),
    args: ['--disable-background-networking', '--disable-gpu'],
  });
}
