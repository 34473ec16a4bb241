import { useNavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';

import type { StackRoutes } from '@/models/routes';
import { useAppServices } from '@/providers/servicesContext';

/** A press of the device's Back button that no sheet or selection has used leaves the screen. */
export function useBackThroughScreens(): ReturnType<typeof useNavigationContainerRef<StackRoutes>> {
  const { shell } = useAppServices().device;
  const navigation = useNavigationContainerRef<StackRoutes>();

  useEffect(
    () =>
      shell.onBack(() => {
        const canGoBack = navigation.isReady() && navigation.canGoBack();
        if (canGoBack) navigation.goBack();
        return canGoBack;
      }),
    [shell, navigation],
  );

  return navigation;
}
