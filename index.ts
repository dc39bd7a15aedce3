import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';
import { App } from './App';
import campusFile from './config/campus.json';
import { parseCampusSettings } from './src/domain/campusSettings';
import { registerBackgroundRefresh } from './src/platform/backgroundRefresh';
import { parseBuildSettings } from './src/platform/buildSettings';
import { systemClock } from './src/platform/clock';
import { createExpoLocalAlerts } from './src/platform/expoLocalAlerts';
import { createServices } from './src/services/services';
import { createNativeWidgetHost } from './src/widget/nativeWidgetHost';

const campus = parseCampusSettings(campusFile);
// app.config.ts embeds these from .env.
const buildSettings = parseBuildSettings(Constants.expoConfig?.extra?.buildSettings);
const firebaseOptions = {
  projectId: buildSettings.FIREBASE_PROJECT_ID,
  apiKey: buildSettings.FIREBASE_API_KEY,
  appId: buildSettings.FIREBASE_APP_ID,
};

// To use a push service, add a `pushChannel` here; see docs/deploy.md.
const services = createServices({
  campus,
  clock: systemClock,
  localAlerts: createExpoLocalAlerts(),
  widgetHost: createNativeWidgetHost(),
  async loadBackend() {
    const { connectBackend } = await import('./src/repositories/firebaseConnection');
    return connectBackend(firebaseOptions, campus.functionsRegion);
  },
  async requestGoogleIdToken() {
    const { requestGoogleIdToken } = await import('./src/platform/googleSignIn');
    return requestGoogleIdToken(buildSettings);
  },
});

registerBackgroundRefresh(() => services.runBackgroundRefresh());
registerRootComponent(() => createElement(App, { services }));
