import { renameSync, writeFileSync } from 'node:fs';
import cors from 'cors';
import express, { type Response } from 'express';
import * as v from 'valibot';
import { toCampusTime } from '../../src/domain/campusTime';
import type { CampusDate } from '../../src/types/time';
import { CONTROL_PORT, getFunctionUrl } from '../addresses';
import { DEV_CAMPUS } from '../campus';
import type { ControlEvents, SentPush } from '../controlProtocol';
import { CLOCK_OFFSET_PATH } from '../paths';
import { postJson, requireSuccess } from './http';
import { listenOnLoopback, type RunningService } from './listen';

const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

const clockRequestSchema = v.object({ now: v.pipe(v.number(), v.safeInteger()) });
const pushSchema = v.object({ token: v.string(), title: v.string(), body: v.string() });

/** Function workers read the time synchronously, so they get the offset through a file. */
function writeClockOffset(offset: number): void {
  const temporaryPath = `${CLOCK_OFFSET_PATH}.tmp`;
  writeFileSync(temporaryPath, String(offset));
  renameSync(temporaryPath, CLOCK_OFFSET_PATH);
}

function getCampusDate(offset: number): CampusDate {
  return toCampusTime(Date.now() + offset, DEV_CAMPUS.timezone).date;
}

async function requestOutlookRoll(): Promise<void> {
  const url = getFunctionUrl(DEV_CAMPUS.functionsRegion, 'rollOutlooksOnRequest');
  await postJson(url, {}).then(requireSuccess);
}

function sendEvent<Name extends keyof ControlEvents>(
  stream: Response,
  name: Name,
  payload: ControlEvents[Name],
): void {
  stream.write(`event: ${name}\ndata: ${JSON.stringify(payload)}\n\n`);
}

/** Serves the shared clock, the push relay and the browser scanner's WebAssembly binary. */
export function startControlServer(): Promise<RunningService> {
  const streams = new Set<Response>();
  const pushes: SentPush[] = [];
  let offset = 0;
  writeClockOffset(offset);

  const app = express().use(cors({ origin: LOOPBACK_ORIGIN }), express.json());

  app.get('/events', (_request, stream) => {
    stream.writeHead(200, { 'Content-Type': 'text/event-stream', 'Cache-Control': 'no-store' });
    streams.add(stream);
    stream.on('close', () => streams.delete(stream));
    sendEvent(stream, 'clock', { offset });
  });

  app.get('/clock', (_request, response) => {
    response.json({ offset });
  });

  app.post('/clock', async (request, response) => {
    const nextOffset = v.parse(clockRequestSchema, request.body).now - Date.now();
    const hasDateChanged = getCampusDate(nextOffset) !== getCampusDate(offset);
    offset = nextOffset;
    writeClockOffset(offset);
    for (const stream of streams) sendEvent(stream, 'clock', { offset });
    if (hasDateChanged) await requestOutlookRoll();
    response.json({ offset });
  });

  app.post('/pushes', (request, response) => {
    const push = v.parse(pushSchema, request.body);
    pushes.push(push);
    for (const stream of streams) sendEvent(stream, 'push', push);
    response.sendStatus(204);
  });

  app.get('/pushes/:token', (request, response) => {
    response.json(pushes.filter(({ token }) => token === request.params.token));
  });

  app.get('/zxing_reader.wasm', (_request, response) => {
    // The project may be checked out under a directory whose name starts with a dot.
    response.sendFile(require.resolve('zxing-wasm/reader/zxing_reader.wasm'), {
      dotfiles: 'allow',
    });
  });

  return listenOnLoopback(app, CONTROL_PORT);
}
