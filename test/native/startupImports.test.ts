import { build } from 'esbuild';
import { PLATFORMS } from './support/appExport';
import { PROJECT_DIRECTORY } from './support/runCommand';

const ON_DEMAND_PACKAGES = [
  '@expo/vector-icons',
  '@gorhom/bottom-sheet',
  '@react-navigation',
  'expo-auth-session',
  'expo-camera',
  'firebase',
  'formik',
  'joi',
];

/** Returns the imports of each project file that index.ts reaches. Packages are leaves. */
async function buildImportGraph(platform: string) {
  const { metafile } = await build({
    absWorkingDir: PROJECT_DIRECTORY,
    entryPoints: ['index.ts'],
    resolveExtensions: [`.${platform}.ts`, '.ts', `.${platform}.tsx`, '.tsx'],
    loader: { '.png': 'empty' },
    packages: 'external',
    format: 'esm',
    bundle: true,
    metafile: true,
    write: false,
  });
  return metafile.inputs;
}

/** Lists the files that run at start-up: those that index.ts reaches without an `import()`. */
function listStartupFiles(graph) {
  const files = new Set(['index.ts']);
  for (const file of files) {
    for (const { path, kind, external } of graph[file].imports) {
      if (!external && kind !== 'dynamic-import') files.add(path);
    }
  }
  return [...files];
}

function listImporters(graph, packageName: string) {
  const isStaticImportOfPackage = ({ path, kind }) =>
    kind !== 'dynamic-import' && `${path}/`.startsWith(`${packageName}/`);
  return Object.keys(graph).filter((file) => graph[file].imports.some(isStaticImportOfPackage));
}

describe.each(PLATFORMS)('%s start-up', (platform) => {
  let graph;

  beforeAll(async () => {
    graph = await buildImportGraph(platform);
  });

  test.each(ON_DEMAND_PACKAGES)('%s loads only on demand', (packageName) => {
    const importers = listImporters(graph, packageName);

    expect(importers).not.toEqual([]);
    expect(listStartupFiles(graph).filter((file) => importers.includes(file))).toEqual([]);
  });
});
