import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { PNG } from 'pngjs';

const FRAME_SIZE = 960;
const WHITE_LUMA = 255;
const NEUTRAL_CHROMA = 128;

/** Returns the luma plane of a white frame with `screenshot` at its centre. */
function buildLumaPlane(screenshot: Buffer | null): Buffer {
  const plane = Buffer.alloc(FRAME_SIZE ** 2, WHITE_LUMA);
  if (!screenshot) return plane;

  const { width, height, data } = PNG.sync.read(screenshot);
  if (Math.max(width, height) > FRAME_SIZE) {
    throw new Error(`A ${width}x${height} screenshot exceeds the ${FRAME_SIZE}-pixel frame.`);
  }
  const left = Math.floor((FRAME_SIZE - width) / 2);
  const top = Math.floor((FRAME_SIZE - height) / 2);
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      // The green channel of an RGBA pixel approximates its luma.
      plane[(top + row) * FRAME_SIZE + left + column] = data[(row * width + column) * 4 + 1];
    }
  }
  return plane;
}

/** Writes a one-frame .y4m video of a PNG `screenshot`, or of a blank frame when it is null. */
export function writeCameraVideo(videoPath: string, screenshot: Buffer | null) {
  const header = `YUV4MPEG2 W${FRAME_SIZE} H${FRAME_SIZE} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
  const chromaPlanes = Buffer.alloc(FRAME_SIZE ** 2 / 2, NEUTRAL_CHROMA);
  const video = Buffer.concat([Buffer.from(header), buildLumaPlane(screenshot), chromaPlanes]);
  mkdirSync(path.dirname(videoPath), { recursive: true });
  // Chromium memory-maps the file. Overwriting it without truncation also updates an open camera.
  writeFileSync(videoPath, video, { flag: existsSync(videoPath) ? 'r+' : 'w' });
}

export function getFakeCameraArgs(videoPath: string) {
  return ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${videoPath}`];
}
