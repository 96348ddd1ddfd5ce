import type { Page } from 'playwright-core';

const NOT_OURS = [
  // Chromium logs every refusal by the API.
  /^Failed to load resource: the server responded with a status of 4\d\d/,
  // A development build logs this on import, before its logger can be configured.
  /^\[Reanimated\] Reduced motion setting is enabled/,
];

/** A list that fills with the page's errors and warnings. */
export function collectComplaints(page: Page): string[] {
  const complaints: string[] = [];
  page.on('pageerror', error => complaints.push(error.stack ?? error.message));
  page.on('console', message => {
    const text = message.text();
    const isComplaint = ['error', 'warning'].includes(message.type());
    if (isComplaint && !NOT_OURS.some(pattern => pattern.test(text))) {
      complaints.push(text);
    }
  });
  return complaints;
}
