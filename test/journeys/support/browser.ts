import { chromium, type Browser, type LaunchOptions } from 'playwright-core';
import { findChromium } from '../../support/chromium';

export function launchBrowser(options?: LaunchOptions): Promise<Browser> {
  return chromium.launch({
    executablePath: findChromium(),
    args: ['--disable-background-networking', '--disable-gpu'],
    ...options,
  });
}
