import { parseFeedLink } from '../../../functions/src/portal/feedLink';

const ORIGINS = ['https://portal.example', 'http://legacy.example'];

test.each([
  ['https://portal.example/a.ics?key=Ab', 'https://portal.example/a.ics?key=Ab'],
  [' WEBCAL://Portal.Example/Ab#top\n', 'https://portal.example/Ab'],
  ['webcals://portal.example:443/a', 'https://portal.example/a'],
  ['http://portal.example/a', 'https://portal.example/a'],
  ['webcal://legacy.example/a', 'http://legacy.example/a'],
])('%j becomes %s', (link, expectedUrl) => {
  expect(parseFeedLink(link, ORIGINS)?.href).toBe(expectedUrl);
});

test.each([
  'https://other.example/a',
  'https://sub.portal.example/a',
  'https://portal.example.other.example/a',
  'https://portal.example@other.example/a',
  'https://user:password@portal.example/a',
  'https://portal.example:8443/a',
  'https://legacy.example/a',
  'ftp://portal.example/a',
  '',
])('%j is not accepted', (link) => {
  expect(parseFeedLink(link, ORIGINS)).toBeNull();
});
