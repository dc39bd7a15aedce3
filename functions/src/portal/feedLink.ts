import { parseAllowedUrl } from './download';

/** The protocols that each link scheme may be fetched with, in order of preference. */
const PROTOCOLS_BY_SCHEME = new Map([
  ['https', ['https']],
  ['webcals', ['https']],
  ['http', ['https', 'http']],
  ['webcal', ['https', 'http']],
]);

/** Returns the URL to fetch for a pasted `link`, or null unless it is on one of `origins`. */
export function parseFeedLink(link: string, origins: readonly string[]): URL | null {
  const [, scheme = '', address = ''] = /^(\w+):\/\/([^#]+)/.exec(link.trim()) ?? [];
  for (const protocol of PROTOCOLS_BY_SCHEME.get(scheme.toLowerCase()) ?? []) {
    const url = parseAllowedUrl(`${protocol}://${address}`, origins);
    if (url) return url;
  }
  return null;
}
