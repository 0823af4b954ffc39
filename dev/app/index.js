import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

// Some native modules throw when they are loaded in a browser, so only one entry is evaluated.
registerRootComponent(
  Platform.OS === 'web' ? require('./src/BrowserApp').BrowserApp : require('./src/PhoneApp').PhoneApp,
);
