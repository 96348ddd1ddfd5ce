import type { Page, Request } from 'playwright-core';

const QUIET_MS = 400;
const MOST_ROUNDS = 100;

/** Call it before the app starts. The result waits until no call is under way and the screen is still. */
export function settler(page: Page, neverAnswered?: RegExp) {
  const calls = new Set<Request>();
  page.on('request', call => {
    if (!neverAnswered?.test(call.url())) {
      calls.add(call);
    }
  });
  page.on('requestfinished', call => calls.delete(call));
  page.on('requestfailed', call => calls.delete(call));

  return async () => {
    let before: string | null = null;
    for (let round = 0; round < MOST_ROUNDS; round++) {
      const words = calls.size === 0 ? await page.innerText('body') : null;
      if (words !== null && words === before) {
        return;
      }
      before = words;
      await page.waitForTimeout(QUIET_MS);
    }
    throw new Error('The screen never came to rest');
  };
}
