import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { TabPill } from '@/components/TabPill/TabPill';
import type { TabRoutes } from '@/models/routes';
import { TimelineScreen } from '@/screens/TimelineScreen';

const Tab = createBottomTabNavigator<TabRoutes>();

const tabBar = (props: BottomTabBarProps): ReactNode => <TabPill {...props} />;

export function Tabs(): ReactNode {
  return (
    <Tab.Navigator tabBar={tabBar} detachInactiveScreens screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Timeline" component={TimelineScreen} />
    </Tab.Navigator>
  );
}
