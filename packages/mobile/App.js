import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { fontAssets } from './src/constants/fontAssets';
import { AppShell } from './src/navigation/AppShell';
import { startApp } from './src/services/startApp';

SplashScreen.preventAutoHideAsync();

/**
 * @param {object} props
 * @param {typeof import('./src/device/nativeAdapters').nativeAdapters} props.deviceAdapters
 * @param {string} props.apiBaseUrl
 */
export function App({ deviceAdapters, apiBaseUrl }) {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const [isStarted, setIsStarted] = useState(false);

  useEffect(() => {
    startApp({ deviceAdapters, apiBaseUrl }).finally(() => setIsStarted(true));
  }, [deviceAdapters, apiBaseUrl]);

  if (!isStarted || !(areFontsLoaded || fontError)) {
    return null;
  }
  return (
    <GestureHandlerRootView onLayout={() => SplashScreen.hide()}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AppShell />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
