import { transformFileSync } from '@babel/core';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import vm from 'node:vm';
import { PROJECT_DIRECTORY, runCommand } from './runCommand';

// Stands in for WidgetKit and the App Group. The layout runs in the extension's real JS bundle.

const LAYOUT_PATH = path.join(PROJECT_DIRECTORY, 'src/widget/IosWidgetLayout.tsx');
const RUNTIME_PATH = path.join(PROJECT_DIRECTORY, 'build/widget-runtime/ExpoWidgets.bundle');

const runtime = vm.createContext({});
export const storedTimelines = new Map();

/** Replaces `createWidget` of expo-widgets. */
export function createWidget(name: string) {
  return { updateTimeline: (entries) => storedTimelines.set(name, entries) };
}

/** Returns the layout string of a release build, which Jest's own Babel settings would alter. */
function compileLayout() {
  const { code } = transformFileSync(LAYOUT_PATH, {
    envName: 'production',
    caller: { name: 'metro', bundler: 'metro', platform: 'ios', engine: 'hermes', isDev: false },
  });
  const moduleExports = {};
  vm.runInNewContext(code, { exports: moduleExports, require: () => ({}) });
  return moduleExports.IosWidgetLayout;
}

export async function loadWidgetRuntime() {
  const buildScript = 'node_modules/expo-widgets/scripts/build-bundle.mjs';
  await runCommand(['node', buildScript, PROJECT_DIRECTORY, '--bundle-output', RUNTIME_PATH]);
  vm.runInContext(readFileSync(RUNTIME_PATH, 'utf8'), runtime);
  runtime.__expoWidgetLayout = vm.runInContext(`(${compileLayout()})`, runtime);
}

function listNodes(node) {
  return [node, ...[node.props.children].flat().filter(Boolean).flatMap(listNodes)];
}

function findModifier(node, type: string) {
  return node.props.modifiers?.find(({ $type }) => $type === type);
}

export function renderProps(props: object, environment: object = {}) {
  const root = runtime.__expoWidgetRender(props, {
    widgetFamily: 'systemMedium',
    widgetRenderingMode: 'fullColor',
    ...environment,
  });
  const nodes = listNodes(JSON.parse(JSON.stringify(root)));
  return {
    texts: nodes.flatMap((node) => node.props.text ?? []),
    link: findModifier(root, 'widgetURL')?.url,
    rowLinks: nodes.flatMap((node) => node.props.destination ?? []),
    labels: nodes.flatMap((node) => findModifier(node, 'accessibilityLabel')?.label ?? []),
    backgroundColor: findModifier(root, 'containerBackground').style.color,
    chipColors: nodes.flatMap((node) => findModifier(node, 'background')?.style.color ?? []),
  };
}

export async function renderWidget(name: string, colorScheme = 'light') {
  const entry = storedTimelines.get(name).findLast(({ date }) => date.getTime() <= Date.now());
  return renderProps(entry.props, { colorScheme });
}
