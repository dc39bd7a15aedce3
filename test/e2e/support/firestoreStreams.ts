import type { Page } from '@playwright/test';

/** Runs in the page. An unloading page would reconnect, and leave a stream with an unknown id. */
function blockRequestsOnUnload() {
  window.addEventListener('beforeunload', () => {
    window.fetch = () => new Promise(() => {});
    XMLHttpRequest.prototype.send = () => {};
  });
}

/**
 * Ends the page's Firestore streams after each relaunch, and returns a function that does so on
 * demand. The emulator would otherwise run a closed page's queries again after every later write.
 */
export async function trackFirestoreStreams(page: Page): Promise<() => Promise<unknown>> {
  const terminationUrls = new Set<string>();
  page.on('request', (request) => {
    const { origin, pathname, searchParams } = new URL(request.url());
    if (!pathname.endsWith('/Listen/channel') || !searchParams.has('SID')) return;
    const query = new URLSearchParams({
      VER: '8',
      SID: searchParams.get('SID'),
      RID: '1',
      TYPE: 'terminate',
    });
    terminationUrls.add(`${origin}${pathname}?${query}`);
  });

  function endStreams() {
    const requests = [...terminationUrls].map((url) => fetch(url, { method: 'POST' }));
    terminationUrls.clear();
    return Promise.allSettled(requests);
  }

  await page.addInitScript(blockRequestsOnUnload);
  // The new page loads Firebase later, so it has no stream yet.
  page.on('domcontentloaded', endStreams);
  return endStreams;
}
