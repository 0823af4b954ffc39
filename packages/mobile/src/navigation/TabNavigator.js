import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { tabRoutes } from './routes';
import { TabBar } from './TabBar';
import { usePrefetch } from './usePrefetch';
import { useRequestedLink } from './useRequestedLink';

const Tab = createBottomTabNavigator();

export function TabNavigator() {
  usePrefetch();
  useRequestedLink();
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      {tabRoutes.map(({ name, getComponent }) => (
        <Tab.Screen key={name} name={name} getComponent={getComponent} />
      ))}
    </Tab.Navigator>
  );
}
