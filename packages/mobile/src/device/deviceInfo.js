import Constants from 'expo-constants';
import { getLocales } from 'expo-localization';

const MAX_DEVICE_NAME_LENGTH = 80;

export const deviceInfo = {
  getDeviceName: () => (Constants.deviceName ?? '').slice(0, MAX_DEVICE_NAME_LENGTH),
  getLanguageCode: () => getLocales()[0].languageCode,
};
