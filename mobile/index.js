import { registerRootComponent } from 'expo';

import App from './src/App';
import { requireHttpsUrl } from './src/config/apiUrl';
import { createDeviceServices } from './src/services/createDeviceServices';

const services = createDeviceServices({ apiUrl: requireHttpsUrl(process.env.EXPO_PUBLIC_API_URL) });

registerRootComponent(() => <App services={services} />);
