import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import express from 'express';
import { HOST } from '../addresses';

export interface RunningService {
  close: () => Promise<void>;
}

export async function listenOnLoopback(
  listener: RequestListener,
  port: number,
): Promise<RunningService> {
  const server = createServer(listener).listen(port, HOST);
  await once(server, 'listening');
  return {
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

export function serveDirectory(directory: string, port: number): Promise<RunningService> {
  return listenOnLoopback(express().use(express.static(directory)), port);
}
