import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { sendFault } from './portalFaults';
import { PORTAL_SECRET, type PortalStudent } from './portalProtocol';

// A stand-in for a university portal. Student IDs are case-insensitive.
//
//   GET   /feeds/ID                    the student's feed
//   GET   /protected-feeds/ID          the same, requiring PORTAL_SECRET
//   GET   /links/TOKEN                 the same, by secret link
//   GET   /api/persons                 Open Education API v5, requiring PORTAL_SECRET
//   GET   /unfiltered-api/persons      the same, ignoring the primaryCode filter
//   PATCH /students/ID                 updates a PortalStudent

type Students = Map<string, PortalStudent>;

const PROTECTED_ROUTES = ['protected-feeds', 'api', 'unfiltered-api'];
const DEFAULT_PAGE_SIZE = 10;

function sendFeed(response: ServerResponse, { feed, fault }: PortalStudent = {}): void {
  if (fault) sendFault(response, fault, feed ?? '');
  else if (typeof feed !== 'string') response.writeHead(404).end();
  else response.writeHead(200, { 'Content-Type': 'text/calendar; charset=utf-8' }).end(feed);
}

function sendPersons(
  response: ServerResponse,
  students: Students,
  query: URLSearchParams,
  { ignoresFilter }: { ignoresFilter: boolean },
): void {
  const primaryCode = query.get('primaryCode')?.toUpperCase() ?? '';
  const pageSize = Number(query.get('pageSize') ?? DEFAULT_PAGE_SIZE);
  const pageNumber = Number(query.get('pageNumber') ?? 1);
  const persons = [...students]
    .filter(([code, { person }]) => person && (ignoresFilter || code === primaryCode))
    .map(([code, { person }]) => ({ primaryCode: { codeType: 'studentNumber', code }, ...person }));
  const body = JSON.stringify({
    pageSize,
    pageNumber,
    hasPreviousPage: pageNumber > 1,
    hasNextPage: pageNumber * pageSize < persons.length,
    items: persons.slice((pageNumber - 1) * pageSize, pageNumber * pageSize),
  });

  const fault = students.get(primaryCode)?.fault;
  if (fault) sendFault(response, fault, body);
  else response.writeHead(200, { 'Content-Type': 'application/json' }).end(body);
}

async function handleRequest(
  students: Students,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const { pathname, searchParams } = new URL(request.url ?? '/', 'http://127.0.0.1');
  const [, route = '', parameter = ''] = pathname.split('/').map(decodeURIComponent);
  const studentId = parameter.toUpperCase();

  if (PROTECTED_ROUTES.includes(route) && request.headers.authorization !== PORTAL_SECRET) {
    response.writeHead(401).end();
  } else if (route === 'feeds' || route === 'protected-feeds') {
    sendFeed(response, students.get(studentId));
  } else if (route === 'links') {
    const owner = [...students.values()].find(({ linkToken }) => linkToken === parameter);
    sendFeed(response, owner);
  } else if ((route === 'api' || route === 'unfiltered-api') && parameter === 'persons') {
    sendPersons(response, students, searchParams, { ignoresFilter: route === 'unfiltered-api' });
  } else if (route === 'students' && request.method === 'PATCH') {
    const changes = (await json(request)) as PortalStudent;
    students.set(studentId, { ...students.get(studentId), ...changes });
    response.writeHead(204).end();
  } else {
    response.writeHead(404).end();
  }
}

/** Starts an empty stand-in portal on 127.0.0.1. Port 0 selects a free port. */
export async function startPortalServer(
  port: number,
): Promise<{ url: string; close(): Promise<void> }> {
  const students: Students = new Map();
  const server = createServer((request, response) => {
    handleRequest(students, request, response).catch((error: unknown) => {
      response.writeHead(400).end(String(error));
    });
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
