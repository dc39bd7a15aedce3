import { readFileSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_DIRECTORY } from './runCommand';

export const PLATFORMS = ['ios', 'android'];

/** Returns the path of the Hermes bundle that `npm run build:app` wrote for `platform`. */
export function getBundlePath(platform: string) {
  const exportDirectory = path.join(PROJECT_DIRECTORY, 'build/app');
  const metadata = JSON.parse(readFileSync(path.join(exportDirectory, 'metadata.json'), 'utf8'));
  return path.join(exportDirectory, metadata.fileMetadata[platform].bundle);
}
