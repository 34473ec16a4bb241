import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { ActionOverlay } from '@/components/ActionOverlay/ActionOverlay';
import type { StackRoutes } from '@/models/routes';
import { useAppTheme } from '@/providers/themeContext';
import { AccessGateScreen } from '@/screens/AccessGateScreen';
import { AlbumScreen } from '@/screens/AlbumScreen';
import { BinScreen } from '@/screens/BinScreen';
import { FavouritesScreen } from '@/screens/FavouritesScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';
import { VaultScreen } from '@/screens/VaultScreen';
import { ViewerScreen } from '@/screens/ViewerScreen';
import { useCatalogue } from '@/stores/catalogueStore';

import { Tabs } from './Tabs';
import { useBackThroughScreens } from './useBackThroughScreens';

const Stack = createNativeStackNavigator<StackRoutes>();

/** The permission gate, or the stack of screens once there is access. */
export function Screens(): ReactNode {
  const { scheme, colors } = useAppTheme();
  const isGated = useCatalogue(({ access }) => access === 'missing' || access === 'blocked');
  const animation = useReducedMotion() ? 'none' : 'default';
  const [isViewing, setIsViewing] = useState(false);
  const navigation = useBackThroughScreens();
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;

  return (
    <ActionOverlay isOverViewer={isViewing && !isGated}>
      <StatusBar style="auto" />
      {isGated ? (
        <AccessGateScreen />
      ) : (
        <NavigationContainer
          ref={navigation}
          theme={{ ...base, colors: { ...base.colors, background: colors.page } }}
          documentTitle={{ enabled: false }}
          onStateChange={(state) => setIsViewing(state?.routes[state.index]?.name === 'Viewer')}
        >
          <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
            <Stack.Screen name="Tabs" component={Tabs} />
            <Stack.Screen name="Album" component={AlbumScreen} />
            <Stack.Screen name="Favourites" component={FavouritesScreen} />
            <Stack.Screen name="Bin" component={BinScreen} />
            <Stack.Screen name="Vault" component={VaultScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen
              name="Viewer"
              component={ViewerScreen}
              // The grid shows through as the picture is pulled down.
              options={{
                presentation: 'transparentModal',
                animation: animation === 'none' ? 'none' : 'fade',
              }}
            />
          </Stack.Navigator>
        </NavigationContainer>
      )}
    </ActionOverlay>
  );
}
