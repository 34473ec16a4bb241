import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { Startup } from '@/providers/Startup';

import { Screens } from './Screens';

export function GalleryApp(): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <Startup>
          <Screens />
        </Startup>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
