import { spawnSync } from 'node:child_process';
import { listenOnLoopback } from './listen';

export function requireJava(): void {
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new Error('Java is not on PATH. The Firestore emulator needs Java 17 or later.');
  }
}

export async function requireFreePorts(ports: readonly number[]): Promise<void> {
  for (const port of ports) {
    const server = await listenOnLoopback((request) => request.destroy(), port).catch(
      (cause: unknown) => {
        const message = `Port ${port} is in use. Stop the process that listens on it and retry.`;
        throw new Error(message, { cause });
      },
    );
    await server.close();
  }
}
