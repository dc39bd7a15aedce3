import type { Page } from '@playwright/test';

/**
 * Returns a function that ends the page's Firestore streams, as the SDK does when it shuts down.
 * The emulator would otherwise run a closed page's queries again after every later write.
 */
export function trackFirestoreStreams(page: Page): () => Promise<unknown> {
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
  return () =>
    Promise.allSettled([...terminationUrls].map((url) => fetch(url, { method: 'POST' })));
}
