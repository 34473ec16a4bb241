import { useLayoutEffect } from 'react';

import { useTabBarClaims } from '@/stores/tabBarStore';

/** Hides the tab bar while `needed`, for something that takes its place or would lie under it. */
export function useTabBarPlace(needed: boolean): void {
  useLayoutEffect(() => {
    if (!needed) return undefined;
    useTabBarClaims.setState(({ claims }) => ({ claims: claims + 1 }));
    return () => useTabBarClaims.setState(({ claims }) => ({ claims: claims - 1 }));
  }, [needed]);
}
