import { readFileSync } from 'node:fs';
import { isBuiltin } from 'node:module';
import path from 'node:path';
import firebaseConfig from '../../firebase.json';
import { getBundlePath, PLATFORMS } from './support/appExport';
import { PROJECT_DIRECTORY, runCommand } from './support/runCommand';

const BUILD_TIMEOUT_MS = 15 * 60_000;
const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';
const FUNCTIONS_DIRECTORY = path.join(PROJECT_DIRECTORY, firebaseConfig.functions.source);
const UNSHIPPED_SOURCE_PATTERN = /^(dev|test|bench)\//;

function readJson(filePath: string) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

/** Lists the source files of a bundle, relative to the project. */
function listSources(bundlePath: string): string[] {
  return readJson(`${bundlePath}.map`).sources.map((source) => source.replace(/^(\.\.\/|\/)+/, ''));
}

beforeAll(() => runCommand(['npm', 'run', 'build']), BUILD_TIMEOUT_MS);

describe.each(PLATFORMS)('%s bundle', (platform) => {
  test('it is Hermes bytecode', () => {
    expect(readFileSync(getBundlePath(platform)).toString('hex', 0, 8)).toBe(HERMES_MAGIC_NUMBER);
  });

  test('it holds the real adapters', () => {
    expect(listSources(getBundlePath(platform))).toEqual(
      expect.arrayContaining([
        'src/platform/backgroundRefresh.ts',
        'src/platform/expoLocalAlerts.ts',
        'src/platform/googleSignIn.ts',
        'src/repositories/firebaseConnection.ts',
      ]),
    );
  });

  test('it holds nothing from dev/, test/ or bench/', () => {
    const sources = listSources(getBundlePath(platform));

    expect(sources.filter((source) => UNSHIPPED_SOURCE_PATTERN.test(source))).toEqual([]);
  });

  test("it holds neither the server's code nor the portal settings", () => {
    const sources = listSources(getBundlePath(platform));

    expect(sources.filter((source) => /^(functions\/|config\/portal)/.test(source))).toEqual([]);
  });
});

test.each([
  ['ios', ['src/widget/IosWidgetLayout.tsx', 'src/widget/nativeWidgetHost.ios.ts']],
  ['android', ['src/widget/AndroidWidgetLayout.tsx', 'src/widget/nativeWidgetHost.android.ts']],
])("the %s bundle holds its own widget and not the other platform's", (platform, expected) => {
  const widgetSources = listSources(getBundlePath(platform)).filter((source) =>
    /^src\/widget\/(\w+WidgetLayout|nativeWidgetHost)\./.test(source),
  );

  expect(widgetSources.sort()).toEqual(expected);
});

describe('functions directory', () => {
  const bundlePath = path.join(FUNCTIONS_DIRECTORY, 'index.js');
  const packagePath = path.join(FUNCTIONS_DIRECTORY, 'package.json');

  test('it holds the production entry and nothing from dev/, test/ or bench/', () => {
    const sources = listSources(bundlePath);

    expect(sources).toContain('functions/src/index.ts');
    expect(sources.filter((source) => UNSHIPPED_SOURCE_PATTERN.test(source))).toEqual([]);
  });

  test('it loads, and exports the callables and jobs', async () => {
    const script = "JSON.stringify(Object.keys(require('./')))";
    const variables = { GCLOUD_PROJECT: 'demo-quadtime', METADATA_SERVER_DETECTION: 'none' };

    const output = await runCommand(['node', '--print', script], {
      cwd: FUNCTIONS_DIRECTORY,
      variables,
    });

    expect(JSON.parse(output)).toEqual(expect.arrayContaining(['verifyStudentId', 'enqueueSyncs']));
  });

  test('it targets Node 22', () => {
    expect(readJson(packagePath).engines).toEqual({ node: '22' });
  });

  test('it requires exactly the packages that it declares', () => {
    const requiredPackages = [...readFileSync(bundlePath, 'utf8').matchAll(/\brequire\("(.+?)"\)/g)]
      .map(([, specifier]) => specifier)
      .filter((specifier) => !isBuiltin(specifier))
      .map((specifier) => specifier.split('/')[0]);

    expect(new Set(requiredPackages)).toEqual(
      new Set(Object.keys(readJson(packagePath).dependencies)),
    );
  });
});
