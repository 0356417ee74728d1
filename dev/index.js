import App from '@hoistbook/mobile/src/App';
import { createDeviceServices } from '@hoistbook/mobile/src/services/createDeviceServices';
import { registerRootComponent } from 'expo';
import { useState } from 'react';
import { LogBox, NativeModules, Platform } from 'react-native';

import { createFakeBilling } from './billing.fake.js';
import { browserServices } from './browser/browserServices.js';
import { applyPhoneLayout } from './browser/phoneLayout.js';
import DevPanel from './panel/DevPanel.js';

LogBox.ignoreLogs(['BackHandler is not supported on web']);

const isBrowser = Platform.OS === 'web';

/** The API runs on the computer that serves this bundle. Browser tests set its port in `globalThis.TEST_API_PORT`. */
function getApiUrl() {
  const hostname = isBrowser
    ? window.location.hostname
    : new URL(NativeModules.SourceCode.getConstants().scriptURL).hostname;
  return `http://${hostname}:${globalThis.TEST_API_PORT ?? process.env.EXPO_PUBLIC_API_PORT ?? 4000}`;
}

const deviceServices = createDeviceServices({ apiUrl: getApiUrl() });
const services = {
  ...deviceServices,
  ...(isBrowser && browserServices),
  billing: createFakeBilling(deviceServices.storage),
};

function DevApp() {
  const [launchCount, setLaunchCount] = useState(0);
  return (
    <>
      <App key={launchCount} services={services} />
      <DevPanel services={services} onRelaunch={() => setLaunchCount(launchCount + 1)} />
    </>
  );
}

if (isBrowser) {
  applyPhoneLayout();
}
registerRootComponent(DevApp);
