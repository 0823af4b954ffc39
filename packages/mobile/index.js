import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { App } from './App';
import { startCrashReporting } from './src/device/crashReporting';
import { nativeAdapters } from './src/device/nativeAdapters';

const { extra, slug, version } = Constants.expoConfig;

function ProductionApp() {
  return <App deviceAdapters={nativeAdapters} apiBaseUrl={extra.apiBaseUrl} />;
}

startCrashReporting({ dsn: extra.sentryDsn, release: `${slug}@${version}` });
registerRootComponent(ProductionApp);
