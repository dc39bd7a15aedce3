import type { ConsoleMessage, Page } from '@playwright/test';
import { EMULATOR_PORTS, HOST } from '../../../dev/addresses';

const NON_LOOPBACK_URL = /^(http|ws)s?:\/\/(?!(127\.0\.0\.1|localhost)(:\d+)?\/)/;
const FUNCTIONS_ORIGIN = `http://${HOST}:${EMULATOR_PORTS.functions}/`;
/** The statuses of a callable's refusal. 500, an uncaught server error, is not one of them. */
const REFUSAL_MESSAGE = /^Failed to load resource: .* status of (400|401|403|429|503) /;
const DISCONNECTION_MESSAGE =
  /^Failed to load resource: net::ERR_|Could not reach Cloud Firestore backend/;
/** In a browser, Firestore's transport requests this image after a connection failure. */
const CONNECTIVITY_PROBE_URL = 'https://www.google.com/images/cleardot.gif?';

function isCallableRefusal(message: ConsoleMessage) {
  return (
    message.location().url.startsWith(FUNCTIONS_ORIGIN) && REFUSAL_MESSAGE.test(message.text())
  );
}

/** The emulator answers 400 to a request that was in flight when the SDK closed its stream. */
function isClosedStreamReply(message: ConsoleMessage) {
  return (
    /Firestore\/\w+\/channel\?.*SID=/.test(message.location().url) &&
    message.text().includes('status of 400')
  );
}

/** Records console errors and uncaught errors. Aborts and records requests that leave loopback. */
export async function watchViolations(page: Page, wasNetworkInterrupted: () => boolean) {
  const violations: string[] = [];
  const allowedPatterns: RegExp[] = [];

  page.on('pageerror', (error) => violations.push(`Uncaught error: ${error.stack ?? error}`));
  page.on('console', (message) => {
    if (message.type() !== 'error' || isCallableRefusal(message) || isClosedStreamReply(message))
      return;
    if (wasNetworkInterrupted() && DISCONNECTION_MESSAGE.test(message.text())) return;
    const description = `${message.text()} (${message.location().url})`;
    if (allowedPatterns.some((pattern) => pattern.test(description))) return;
    violations.push(`Console error: ${description}`);
  });
  await page.context().route(NON_LOOPBACK_URL, (route) => {
    const url = route.request().url();
    const isExpected = wasNetworkInterrupted() && url.startsWith(CONNECTIVITY_PROBE_URL);
    if (!isExpected) violations.push(`Non-loopback request: ${url}`);
    return route.abort();
  });

  return {
    /** Ignores later console errors whose text or source URL matches `pattern`. */
    allowConsoleError: (pattern: RegExp) => void allowedPatterns.push(pattern),
    /** Returns the distinct recorded violations and clears them. */
    takeViolations: () => [...new Set(violations.splice(0))],
  };
}
