import type { ServerResponse } from 'node:http';
import { gzipSync } from 'node:zlib';
import { MAX_RESPONSE_BYTES } from '../../functions/src/portal/portalLimits';
import type { PortalFault } from './portalProtocol';

const LOGIN_PAGE = '<!doctype html><title>Sign in</title><form><input name="username"></form>';
const SLOW_BODY_INTERVAL_MS = 1000;

/** Sends `fault` instead of `body`, the response that the request would otherwise get. */
export function sendFault(response: ServerResponse, fault: PortalFault, body: string): void {
  const halfBody = body.slice(0, body.length / 2);
  switch (fault.type) {
    case 'loginPage':
      response.writeHead(200, { 'Content-Type': 'text/html' }).end(LOGIN_PAGE);
      break;
    case 'emptyBody':
      response.end();
      break;
    case 'cutOff':
      response.end(halfBody);
      break;
    case 'disconnect':
      response.write(halfBody, () => response.socket?.end());
      break;
    case 'status':
      response.writeHead(fault.status).end();
      break;
    case 'hang':
      break;
    case 'slowBody': {
      const timer = setInterval(() => response.write('\n'), SLOW_BODY_INTERVAL_MS);
      response.on('close', () => clearInterval(timer));
      break;
    }
    case 'redirectLoop':
      response.writeHead(302, { Location: response.req.url }).end();
      break;
    case 'redirect':
      if (new URL(fault.url).hostname !== '127.0.0.1') {
        throw new Error('fault.url must be on 127.0.0.1');
      }
      response.writeHead(302, { Location: fault.url }).end();
      break;
    case 'oversize':
      response.end(body.padEnd(MAX_RESPONSE_BYTES + 1, '\n'));
      break;
    case 'oversizeCompressed':
      response
        .writeHead(200, { 'Content-Encoding': 'gzip' })
        .end(gzipSync(body.padEnd(MAX_RESPONSE_BYTES + 1, '\n')));
      break;
  }
}
