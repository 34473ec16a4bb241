import type { View } from 'react-native';

/** Keeps the browser from scrolling under a pinch, or while `isHeld`. */
export function holdScrollWhile(area: View | null, isHeld: () => boolean): () => void {
  const element = area as unknown as HTMLElement;
  const hold = (event: TouchEvent): void => {
    if (event.cancelable && (isHeld() || event.touches.length > 1)) event.preventDefault();
  };
  element.addEventListener('touchmove', hold, { passive: false });
  return () => element.removeEventListener('touchmove', hold);
}
