import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { StackRoutes } from '@/models/routes';
import { useAppTheme } from '@/providers/themeContext';
import { AccessGateScreen } from '@/screens/AccessGateScreen';
import { useCatalogue } from '@/stores/catalogueStore';

import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackRoutes>();

/** The permission gate, or the stack of screens once there is access. */
export function Screens(): ReactNode {
  const { scheme, colors } = useAppTheme();
  const isGated = useCatalogue(({ access }) => access === 'missing' || access === 'blocked');
  const animation = useReducedMotion() ? 'none' : 'default';
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;

  return (
    <>
      <StatusBar style="auto" />
      {isGated ? (
        <AccessGateScreen />
      ) : (
        <NavigationContainer
          theme={{ ...base, colors: { ...base.colors, background: colors.page } }}
          documentTitle={{ enabled: false }}
        >
          <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
            <Stack.Screen name="Tabs" component={Tabs} />
          </Stack.Navigator>
        </NavigationContainer>
      )}
    </>
  );
}
