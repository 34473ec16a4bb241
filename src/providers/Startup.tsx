import AsyncStorage from '@react-native-async-storage/async-storage';
import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';
import { hide as hideSplash, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';

import { typefaceFiles } from '@/constants/typefaces';
import { connectDevice } from '@/device/connectDevice';

import { ServicesContext } from './servicesContext';
import { startServices, type AppServices } from './startServices';
import { SystemTheme } from './SystemTheme';

// The splash would otherwise give way to an empty window while the services start.
void preventAutoHideAsync();

// Android can mount the app again in the same process. Two sets of services would race over the bin.
let started: Promise<AppServices> | undefined;

async function start(): Promise<AppServices> {
  const [services] = await Promise.all([
    connectDevice().then((device) => startServices(device, AsyncStorage)),
    loadAsync({ ...typefaceFiles, ...Ionicons.font }).catch(console.warn),
  ]);
  return services;
}

/** Builds the services once, and hands them and the theme down. */
export function Startup({ children }: PropsWithChildren): ReactNode {
  const [services, setServices] = useState<AppServices | null>(null);

  useEffect(() => void (started ??= start()).then(setServices), []);
  useEffect(() => {
    if (services) hideSplash();
  }, [services]);

  return (
    services && (
      <ServicesContext value={services}>
        <SystemTheme>{children}</SystemTheme>
      </ServicesContext>
    )
  );
}
