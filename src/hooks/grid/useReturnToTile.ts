import { useEffect } from 'react';

import { offsetShowing } from '@/models/place';
import { useLastViewed } from '@/stores/lastViewedStore';

import type { GridDriver } from './GridDriver';

/** When the viewer closes, brings the tile of the item that it showed last into view. */
export function useReturnToTile(driver: GridDriver, isFocused: boolean): void {
  useEffect(() => {
    if (!isFocused) return undefined;
    // A frame later the grid has caught up with what changed while it was hidden.
    const frame = requestAnimationFrame(() => {
      const { itemId } = useLastViewed.getState();
      const { geometry, offset } = driver;
      if (itemId === null || !geometry) return;
      useLastViewed.setState({ itemId: null });
      const index = geometry.plan.items.findIndex((item) => item.id === itemId);
      const target = index < 0 ? offset : offsetShowing(geometry, index, offset);
      if (target !== offset) driver.jumpTo(target);
    });
    return () => cancelAnimationFrame(frame);
  }, [driver, isFocused]);
}
