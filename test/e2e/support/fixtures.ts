import path from 'node:path';
import { test as base, expect, type Locator } from '@playwright/test';
import { getLaunchOptions } from './browser';
import { getFakeCameraArgs, writeCameraVideo } from './camera';
import { createDevice, type Device, type DeviceOptions } from './device';

interface TestFixtures {
  /** Launches the app on a new device. The test fails if that device records a violation. */
  openDevice: (options?: DeviceOptions) => Promise<Device>;
  /** Shows an element or a PNG screenshot to the camera of every device in this test. */
  showToCamera: (image: Locator | Buffer) => Promise<void>;
}

export const test = base.extend<TestFixtures, { cameraVideoPath: string }>({
  cameraVideoPath: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    ({}, provide, { project, workerIndex }) =>
      provide(path.join(project.outputDir, `camera-${workerIndex}.y4m`)),
    { scope: 'worker' },
  ],

  launchOptions: ({ cameraVideoPath }, provide) =>
    provide(getLaunchOptions(getFakeCameraArgs(cameraVideoPath))),

  showToCamera: [
    async ({ cameraVideoPath }, provide) => {
      writeCameraVideo(cameraVideoPath, null);
      await provide(async (image) => {
        writeCameraVideo(
          cameraVideoPath,
          Buffer.isBuffer(image) ? image : await image.screenshot(),
        );
      });
    },
    // Automatic, so that no test sees the previous test's image.
    { auto: true },
  ],

  async openDevice({ browser }, provide) {
    const devices: Device[] = [];
    await provide(async ({ student, link, ...options } = {}) => {
      const device = await createDevice(browser, options);
      devices.push(device);
      await device.launch(link);
      if (student) await device.signIn(student);
      return device;
    });
    const violations = devices.flatMap((device) => device.takeViolations());
    await Promise.all(devices.map((device) => device.close()));
    expect(violations, 'console errors, uncaught errors and non-loopback requests').toEqual([]);
  },
});
