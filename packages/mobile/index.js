import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { App } from './App';
import { nativeAdapters } from './src/device/nativeAdapters';

function ProductionApp() {
  return <App deviceAdapters={nativeAdapters} apiBaseUrl={Constants.expoConfig.extra.apiBaseUrl} />;
}

registerRootComponent(ProductionApp);
