import { expect } from '@playwright/test';

// The push feed is always waiting.
const ORDINARY_CALL = /\/api\/(?!push\/messages)/;

/** Returns a function that waits until each of the app's calls has had its answer. */
export function watchCalls(page) {
  const inFlight = new Set();
  page.on('request', request => {
    if (ORDINARY_CALL.test(request.url())) {
      inFlight.add(request);
    }
  });
  page.on('requestfinished', request => inFlight.delete(request));
  page.on('requestfailed', request => inFlight.delete(request));
  page.on('framenavigated', () => inFlight.clear());

  async function unanswered() {
    // A turn in the page lets a call that it has just made be reported.
    await page.evaluate(() => {});
    return [...inFlight].map(request => request.url());
  }
  return () => expect.poll(unanswered).toEqual([]);
}
