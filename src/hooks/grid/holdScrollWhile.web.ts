import type { View } from 'react-native';

/**
 * Keeps the browser from scrolling under a pinch, or while `isHeld`. A browser also ties a touch to the tile
 * that it began on, and a drag that scrolls may unmount that tile, so the touch is moved to the grid.
 */
export function holdScrollWhile(area: View | null, isHeld: () => boolean): () => void {
  const grid = area as unknown as HTMLElement;
  const stop = new AbortController();
  const options = { passive: false, signal: stop.signal };
  const hold = (event: Event): void => {
    if (event.cancelable && (isHeld() || (event as TouchEvent).touches.length > 1)) event.preventDefault();
  };
  grid.addEventListener(
    'touchstart',
    ({ target }) => target?.addEventListener('touchmove', hold, options),
    options,
  );
  grid.addEventListener(
    'pointermove',
    ({ pointerId }) => isHeld() && grid.setPointerCapture(pointerId),
    options,
  );
  grid.addEventListener('lostpointercapture', (event) => isHeld() && event.stopPropagation(), {
    ...options,
    capture: true,
  });
  return () => stop.abort();
}
