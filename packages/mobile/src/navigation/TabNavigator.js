import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { tabRoutes } from './routes';
import { TabBar } from './TabBar';
import { usePrefetch } from './usePrefetch';
import { useReminderLink } from './useReminderLink';

const Tab = createBottomTabNavigator();

export function TabNavigator() {
  usePrefetch();
  useReminderLink();
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      {tabRoutes.map(({ name, getComponent }) => (
        <Tab.Screen key={name} name={name} getComponent={getComponent} />
      ))}
    </Tab.Navigator>
  );
}
