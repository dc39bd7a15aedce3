import path from 'node:path';
import { expect, type Page, type Route } from '@playwright/test';
import { EXPORTED_APP_URL, HOST } from '../../../dev/addresses';
import { EXPORTED_APP_DIRECTORY } from '../../../dev/paths';

const APP_FILE_URLS = `${EXPORTED_APP_URL}/**`;

function isBackendUrl({ hostname, origin }: URL) {
  return hostname === HOST && origin !== EXPORTED_APP_URL;
}

/** A phone has the app's files installed, so they must load without a network. */
function serveAppFile(route: Route) {
  const { pathname } = new URL(route.request().url());
  const fileName = pathname === '/' ? 'index.html' : decodeURIComponent(pathname);
  return route.fulfill({ path: path.join(EXPORTED_APP_DIRECTORY, fileName) });
}

/** Returns a function that counts the app files that `page` is still downloading. */
function trackAppDownloads(page: Page) {
  const requests = new Set();
  page.on('request', (request) => {
    if (request.isNavigationRequest()) requests.clear();
    if (request.url().startsWith(EXPORTED_APP_URL)) requests.add(request);
  });
  page.on('requestfinished', (request) => requests.delete(request));
  page.on('requestfailed', (request) => requests.delete(request));
  return () => requests.size;
}

/** Runs in the page. A route cannot affect a response that is already streaming. */
function installStreamAbort() {
  const nativeFetch = window.fetch;
  let controller = new AbortController();
  window.addEventListener('abortstreams', () => {
    controller.abort();
    controller = new AbortController();
  });
  window.fetch = (input, init) => {
    const isFirestoreStream = input instanceof Request && input.url.includes('/channel?');
    return nativeFetch(input, isFirestoreStream ? { ...init, signal: controller.signal } : init);
  };
}

/** Controls one device's network. Each state persists across a reload. */
export async function createNetworkControl(page: Page) {
  const context = page.context();
  const heldRoutes: Route[] = [];
  const countAppDownloads = trackAppDownloads(page);
  let wasInterrupted = false;

  await page.addInitScript(installStreamAbort);
  const abortOpenStreams = () => page.evaluate(() => dispatchEvent(new Event('abortstreams')));

  return {
    wasNetworkInterrupted: () => wasInterrupted,

    /** Airplane mode. */
    async goOffline() {
      wasInterrupted = true;
      await context.route(APP_FILE_URLS, serveAppFile);
      // A download that started before the route was added would fail once offline.
      await expect.poll(countAppDownloads, 'app files in flight').toBe(0);
      await context.setOffline(true);
      await abortOpenStreams();
    },

    /** The device reports a connection, but no request to the backend is sent or answered. */
    async hangRequests() {
      wasInterrupted = true;
      await context.route(isBackendUrl, (route) => void heldRoutes.push(route));
      await context.setOffline(false);
      await abortOpenStreams();
    },

    /** Restores the network. Hanging requests fail without having reached the server. */
    async goOnline() {
      while (heldRoutes.length > 0) await heldRoutes.shift().abort('connectionreset');
      await context.unroute(isBackendUrl);
      await context.setOffline(false);
    },
  };
}
