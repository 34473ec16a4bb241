import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { TabPill } from '@/components/TabPill/TabPill';
import type { TabRoutes } from '@/models/routes';
import { AlbumsScreen } from '@/screens/AlbumsScreen';
import { LibraryMenuScreen } from '@/screens/LibraryMenuScreen';
import { SearchScreen } from '@/screens/SearchScreen';
import { TimelineScreen } from '@/screens/TimelineScreen';

const Tab = createBottomTabNavigator<TabRoutes>();

const tabBar = (props: BottomTabBarProps): ReactNode => <TabPill {...props} />;

export function Tabs(): ReactNode {
  return (
    <Tab.Navigator tabBar={tabBar} detachInactiveScreens screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Timeline" component={TimelineScreen} />
      <Tab.Screen name="Albums" component={AlbumsScreen} />
      <Tab.Screen name="Search" component={SearchScreen} />
      <Tab.Screen name="Library" component={LibraryMenuScreen} />
    </Tab.Navigator>
  );
}
