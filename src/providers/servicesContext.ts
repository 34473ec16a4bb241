import { createContext, use } from 'react';

import type { AppServices } from './startServices';

export const ServicesContext = createContext<AppServices | null>(null);

export function useAppServices(): AppServices {
  const services = use(ServicesContext);
  if (!services) throw new Error('useAppServices needs a Startup above it');
  return services;
}
