import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { App } from '../App';
import { createServices } from '../src/services/services';
import { installBarcodeDetector } from './app/barcodeDetector';
import { ClockControl } from './app/ClockControl';
import { connectControlEvents } from './app/controlEvents';
import { devClock, setDeviceTime } from './app/devClock';
import { devLocalAlerts, startAlertDelivery } from './app/devLocalAlerts';
import { createDevPushChannel } from './app/devPushChannel';
import { readDevState, writeDevState } from './app/devStorage';
import './app/devTools.css';
import { LoginChooser } from './app/LoginChooser';
import { requestTestIdToken } from './app/loginPrompt';
import { NotificationBanner } from './app/NotificationBanner';
import { DEV_CAMPUS, FEED_LINK_CAMPUS } from './campus';

const campus = readDevState('isFeedLinkMode') ? FEED_LINK_CAMPUS : DEV_CAMPUS;
const hasClockControl = readDevState('hasClockControl');

const services = createServices({
  campus,
  clock: devClock,
  async loadBackend() {
    const { connectEmulators } = await import('./app/emulatorConnection');
    return connectEmulators(campus.functionsRegion);
  },
  requestGoogleIdToken: requestTestIdToken,
  localAlerts: devLocalAlerts,
  widgetHost: {
    publish: (timelines) => Promise.resolve(writeDevState('widgetTimelines', timelines)),
  },
  pushChannel: readDevState('hasPushChannel') ? createDevPushChannel() : undefined,
});

function DevRoot(): ReactNode {
  return (
    <View style={{ flex: 1 }}>
      {hasClockControl && <ClockControl />}
      <NotificationBanner />
      <App services={services} />
      <LoginChooser />
    </View>
  );
}

// Lets tests and the browser console raise the events that a phone's operating system would.
Object.assign(window, { quadtimeDev: { services, setDeviceTime } });

const launchLink = new URLSearchParams(location.search).get('link');
if (launchLink !== null) {
  // Removed from the address, so that a reload does not open the link again.
  history.replaceState(null, '', location.pathname);
  services.links.open(launchLink);
}

installBarcodeDetector();
connectControlEvents();
startAlertDelivery();
registerRootComponent(DevRoot);
