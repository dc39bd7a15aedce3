import { buildSync } from 'esbuild';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import firebaseConfig from '../firebase.json';
import functionsPackage from '../functions/package.json';

// `firebase deploy` uploads one directory, so the code and settings that the functions share with
// the app are bundled into it. Only the Firebase SDKs are left for Cloud Build to install.

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, firebaseConfig.functions.source);

const deployedPackage = {
  name: functionsPackage.name,
  version: functionsPackage.version,
  private: true,
  main: 'index.js',
  engines: { node: '22' },
  dependencies: {
    'firebase-admin': functionsPackage.dependencies['firebase-admin'],
    'firebase-functions': functionsPackage.dependencies['firebase-functions'],
  },
};

buildSync({
  absWorkingDir: PROJECT_DIRECTORY,
  entryPoints: ['functions/src/index.ts'],
  outfile: path.join(OUTPUT_DIRECTORY, deployedPackage.main),
  bundle: true,
  platform: 'node',
  format: 'cjs',
  target: `node${deployedPackage.engines.node}`,
  external: Object.keys(deployedPackage.dependencies),
  sourcemap: true,
  logLevel: 'info',
});
writeFileSync(
  path.join(OUTPUT_DIRECTORY, 'package.json'),
  `${JSON.stringify(deployedPackage, null, 2)}\n`,
);
