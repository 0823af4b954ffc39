import { App } from '@porteira/mobile/App';
import { browser } from '@porteira/mobile/src/device/browser';
import { clipboard } from '@porteira/mobile/src/device/clipboard';
import { crypto } from '@porteira/mobile/src/device/crypto';
import { deviceInfo } from '@porteira/mobile/src/device/deviceInfo';
import { network } from '@porteira/mobile/src/device/network';
import { storage } from '@porteira/mobile/src/device/storage';

import { fakeCrashReporting } from './fakes/crashReporting';
import { fakeLocalAuthentication } from './fakes/localAuthentication';
import { fakeNotifications } from './fakes/notifications';
import { createFakePasskeys } from './fakes/passkeys';
import { fakePhotoPicker } from './fakes/photoPicker';
import { fakeScanner } from './fakes/scanner';
import { fakeSharing } from './fakes/sharing';
import { PreviewFrame } from './PreviewFrame';

const MIN_FRAMED_WINDOW_WIDTH = 800;

const deviceAdapters = {
  browser,
  clipboard,
  crypto,
  deviceInfo,
  network,
  storage,
  crashReporting: fakeCrashReporting,
  haptics: { signalSuccess() {} },
  localAuthentication: fakeLocalAuthentication,
  notifications: fakeNotifications,
  passkeys: createFakePasskeys({ secureStorage: storage, localAuthentication: { verifyUser: async () => 'verified' } }),
  photoPicker: fakePhotoPicker,
  scanner: fakeScanner,
  screenCapture: { blockCapture() {}, allowCapture() {} },
  secureStorage: storage,
  sharing: fakeSharing,
};

// An exported preview has no configured port: its API listens one port below the page.
const apiPort = process.env.EXPO_PUBLIC_API_PORT ?? Number(window.location.port) - 1;

export function BrowserApp() {
  const app = <App deviceAdapters={deviceAdapters} apiBaseUrl={`http://${window.location.hostname}:${apiPort}`} />;
  return window.innerWidth >= MIN_FRAMED_WINDOW_WIDTH ? <PreviewFrame>{app}</PreviewFrame> : app;
}
