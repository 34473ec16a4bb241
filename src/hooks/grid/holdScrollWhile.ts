import type { View } from 'react-native';

/** On Android an active gesture stops the scroll view by itself. The browser's twin of this file has to ask. */
export function holdScrollWhile(_area: View | null, _isHeld: () => boolean): () => void {
  return () => undefined;
}
