// Stands in for the launcher and the Java module. The library's JavaScript runs unchanged.

const DEFAULT_DEVICE = { width: 320, height: 220, fontScale: 1 };

const drawnTrees = new Map();
let device = DEFAULT_DEVICE;
let runHeadlessTask;

function getWidgetInfo(widgetName: string) {
  return { widgetName, widgetId: 1, width: device.width, height: device.height };
}

/** Replaces the react-native module. */
export const reactNative = {
  Platform: { OS: 'android' },
  PixelRatio: { getFontScale: () => device.fontScale },
  StyleSheet: { create: (styles) => styles },
  AppRegistry: { registerHeadlessTask: (_, getTask) => (runHeadlessTask = getTask()) },
  NativeModules: {
    AndroidWidget: {
      getWidgetInfo: async (widgetName) => [getWidgetInfo(widgetName)],
      drawWidgetById: (trees, widgetName) => drawnTrees.set(widgetName, trees),
    },
  },
};

/** Sets the widgets' size in dp and the system's font scale. */
export function configureDevice(overrides = {}) {
  device = { ...DEFAULT_DEVICE, ...overrides };
}

function listNodes(node) {
  return [node, ...node.children.flatMap(listNodes)];
}

/** Returns what the widget displays, without redrawing it. */
export function readWidget(name: string, colorScheme = 'light') {
  const root = drawnTrees.get(name)[colorScheme];
  const nodes = listNodes(root);
  const textNodes = nodes.filter(({ type }) => type === 'TextWidget');
  const [link, ...rowLinks] = nodes
    .filter(({ props }) => props.clickAction === 'OPEN_URI')
    .map(({ props }) => props.clickActionData.uri);
  return {
    root,
    texts: textNodes.map(({ props }) => props.text),
    fontSizes: textNodes.map(({ props }) => props.fontSize),
    link,
    rowLinks,
    labels: nodes.flatMap(({ props }) => props.accessibilityLabel ?? []),
    backgroundColor: root.props.backgroundColor,
    chipColors: textNodes.flatMap(({ props }) => props.backgroundColor ?? []),
  };
}

/** Runs the system's periodic update, which can read only what the app stored. */
export async function renderWidget(name: string, colorScheme = 'light') {
  await runHeadlessTask({ ...getWidgetInfo(name), widgetAction: 'WIDGET_UPDATE' });
  return readWidget(name, colorScheme);
}
