import { browser } from './browser';
import { clipboard } from './clipboard';
import { crashReporting } from './crashReporting';
import { crypto } from './crypto';
import { deviceInfo } from './deviceInfo';
import { haptics } from './haptics';
import { localAuthentication } from './localAuthentication';
import { network } from './network';
import { notifications } from './notifications';
import { passkeys } from './passkeys';
import { photoPicker } from './photoPicker';
import { scanner } from './scanner';
import { screenCapture } from './screenCapture';
import { secureStorage } from './secureStorage';
import { sharing } from './sharing';
import { storage } from './storage';

/** Everything that the app asks of the phone. Only entry points import this directory. */
export const nativeAdapters = {
  browser,
  clipboard,
  crashReporting,
  crypto,
  deviceInfo,
  haptics,
  localAuthentication,
  network,
  notifications,
  passkeys,
  photoPicker,
  scanner,
  screenCapture,
  secureStorage,
  sharing,
  storage,
};
