import { DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo } from 'react';
import { Platform } from 'react-native';

import { buildLinking } from './linking';
import { listStackRoutes } from './routes';
import { TabNavigator } from './TabNavigator';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { useTheme } from '../hooks/useTheme';
import { getDeviceAdapters } from '../services/deviceAdapters';
import { selectAudience, useSessionStore } from '../stores/sessionStore';

const Stack = createStackNavigator();

/** A stack of flows over the tabs. A change of audience discards the screens of the previous one. */
export function RootNavigator({ initialState }) {
  const { colors, isDark } = useTheme();
  const audience = useSessionStore(selectAudience);
  const navigationRef = useNavigationContainerRef();
  const linking = useMemo(() => buildLinking(audience), [audience]);
  const animation = useReducedMotion() ? 'none' : 'slide_from_right';
  const theme = { ...DefaultTheme, dark: isDark, colors: { ...DefaultTheme.colors, background: colors.background } };

  function recordNavigation() {
    getDeviceAdapters().crashReporting.recordNavigation(navigationRef.getCurrentRoute().name);
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={linking}
      initialState={initialState}
      documentTitle={{ enabled: false }}
      onStateChange={recordNavigation}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation, gestureEnabled: Platform.OS === 'ios', cardStyle: { flex: 1 } }}
      >
        {audience === 'accountHolder' && <Stack.Screen name="Tabs" component={TabNavigator} />}
        {listStackRoutes(audience).map(({ name, getComponent }) => (
          <Stack.Screen key={name} navigationKey={audience} name={name} getComponent={getComponent} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
