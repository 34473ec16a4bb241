import { useEffect, useEffectEvent } from 'react';

import { useAppServices } from '@/providers/servicesContext';

/** While `active`, the Back button runs `onPress` and nothing else. */
export function useBackPress(active: boolean, onPress: () => void): void {
  const { shell } = useAppServices().device;
  const press = useEffectEvent(onPress);

  useEffect(() => {
    if (!active) return undefined;
    return shell.onBack(() => {
      press();
      return true;
    });
  }, [active, shell]);
}
