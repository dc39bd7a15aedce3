import * as v from 'valibot';
import type { SyncFailureCause } from '../../../src/types/sync';
import { PortalError } from './portalError';
import { assertFeedLimit, MAX_REDIRECTS, REQUEST_TIMEOUT_MS } from './portalLimits';

type CausesByStatus = Partial<Record<number, SyncFailureCause>>;

interface DownloadRequest {
  url: URL;
  accept: string;
  /** Sent to the origin of `url` only. */
  secretHeaders: Record<string, string>;
  /** The origins that a redirect may target, in addition to the origin of `url`. */
  redirectOrigins: readonly string[];
  /** Takes precedence over `DEFAULT_CAUSES_BY_STATUS`. */
  causesByStatus?: CausesByStatus;
}

const REDIRECT_STATUSES = [301, 302, 303, 307, 308];

const DEFAULT_CAUSES_BY_STATUS: CausesByStatus = {
  401: 'access_denied',
  403: 'access_denied',
  408: 'portal_timeout',
  429: 'portal_busy',
  503: 'portal_busy',
  504: 'portal_timeout',
};

const networkErrorSchema = v.object({ cause: v.object({ code: v.string() }) });

/** Returns a code such as ECONNREFUSED. The message of a fetch error can quote a URL or header. */
function getErrorCode(error: unknown): string {
  return v.is(networkErrorSchema, error) ? error.cause.code : 'no error code';
}

/** Returns null unless `text` is a URL without credentials on one of `origins`. */
export function parseAllowedUrl(text: string, origins: readonly string[], base?: URL): URL | null {
  if (!URL.canParse(text, base?.href)) return null;
  const url = new URL(text, base);
  const isAllowed = origins.includes(`${url.protocol}//${url.host}`);
  return isAllowed && !url.username && !url.password ? url : null;
}

/** Follows redirects manually, because fetch would contact any host and forward custom headers. */
async function followRedirects(request: DownloadRequest, signal: AbortSignal): Promise<Response> {
  const origins = [request.url.origin, ...request.redirectOrigins];
  let { url, secretHeaders } = request;

  for (let redirectCount = 0; redirectCount <= MAX_REDIRECTS; redirectCount += 1) {
    const headers = { Accept: request.accept, 'User-Agent': 'Quadtime', ...secretHeaders };
    const response = await fetch(url, { headers, redirect: 'manual', signal });
    const location = response.headers.get('Location');
    if (!REDIRECT_STATUSES.includes(response.status) || location === null) return response;

    await response.body?.cancel();
    const target = parseAllowedUrl(location, origins, url);
    if (!target) throw new PortalError('redirect_refused', 'A redirect targets an unlisted host.');
    if (target.origin !== url.origin) secretHeaders = {};
    url = target;
  }
  throw new PortalError('redirect_refused', `The request exceeds ${MAX_REDIRECTS} redirects.`);
}

async function readBody(body: AsyncIterable<Uint8Array> | null): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of body ?? []) {
    byteCount += chunk.length;
    assertFeedLimit('bytes', byteCount);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/**
 * Returns the decompressed body of a GET request, or rejects with a `PortalError`.
 * Pass `signal` to share one timeout between several requests.
 */
export async function downloadBody(
  request: DownloadRequest,
  signal: AbortSignal = AbortSignal.timeout(REQUEST_TIMEOUT_MS),
): Promise<Buffer> {
  let response: Response | undefined;
  try {
    response = await followRedirects(request, signal);
    if (response.ok) return await readBody(response.body);
    await response.body?.cancel();
  } catch (error) {
    if (error instanceof PortalError) throw error;
    if (signal.aborted) {
      throw new PortalError('portal_timeout', `The request exceeds ${REQUEST_TIMEOUT_MS} ms.`);
    }
    throw response?.ok
      ? new PortalError('feed_truncated', `The body is incomplete (${getErrorCode(error)}).`)
      : new PortalError('portal_unreachable', `The request failed (${getErrorCode(error)}).`);
  }

  const { status } = response;
  const cause = request.causesByStatus?.[status] ?? DEFAULT_CAUSES_BY_STATUS[status];
  throw new PortalError(cause ?? 'portal_error', `The portal responded with HTTP ${status}.`);
}
