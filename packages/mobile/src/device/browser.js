import { openBrowserAsync } from 'expo-web-browser';

export const browser = {
  openUrl: (url) => openBrowserAsync(url),
};
