import { App } from '@porteira/mobile/App';
import { nativeAdapters } from '@porteira/mobile/src/device/nativeAdapters';
import Constants from 'expo-constants';

import { createFakePasskeys } from './fakes/passkeys';

// Platform passkeys need an HTTPS domain, which a development machine does not have.
const deviceAdapters = { ...nativeAdapters, passkeys: createFakePasskeys(nativeAdapters) };

const [developmentHost] = Constants.expoConfig.hostUri.split(':');

export function PhoneApp() {
  return (
    <App
      deviceAdapters={deviceAdapters}
      apiBaseUrl={`http://${developmentHost}:${process.env.EXPO_PUBLIC_API_PORT ?? 8080}`}
    />
  );
}
