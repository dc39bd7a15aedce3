import { copyFile, mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';
import functionsPackage from '../../functions/package.json';
import firebaseConfig from '../../test/firebase.json';
import { BACKEND_DIRECTORY, DEV_DIRECTORY, PROJECT_DIRECTORY } from '../paths';

/** The Firebase CLI reads no file outside the directory of firebase.json, so both are copied. */
export async function createEmulatorProject(): Promise<void> {
  await rm(BACKEND_DIRECTORY, { recursive: true, force: true });
  await mkdir(BACKEND_DIRECTORY, { recursive: true });
  for (const sourcePath of ['test/firebase.json', 'firestore.rules']) {
    await copyFile(
      path.join(PROJECT_DIRECTORY, sourcePath),
      path.join(BACKEND_DIRECTORY, path.basename(sourcePath)),
    );
  }
}

/** Bundles dev/functions/{source}.ts for each codebase in test/firebase.json. */
export async function bundleDevFunctions(): Promise<void> {
  const manifest = {
    main: 'index.js',
    engines: { node: '22' },
    dependencies: functionsPackage.dependencies,
  };
  for (const { source } of firebaseConfig.functions) {
    const outputDirectory = path.join(BACKEND_DIRECTORY, source);
    await build({
      entryPoints: [path.join(DEV_DIRECTORY, 'functions', `${source}.ts`)],
      outfile: path.join(outputDirectory, manifest.main),
      bundle: true,
      platform: 'node',
      external: ['firebase-admin', 'firebase-functions'],
      logLevel: 'silent',
    });
    await writeFile(path.join(outputDirectory, 'package.json'), JSON.stringify(manifest));
  }
}
