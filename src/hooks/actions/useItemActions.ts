import type Ionicons from '@expo/vector-icons/Ionicons';

import type { ListSource } from '@/models/listSource';
import type { MediaItem } from '@/models/media';

export interface ItemAction {
  /** The spec's word for it: "Share", "Favourite", "Hide", "Delete", "Restore"… */
  label: string;
  glyph: keyof typeof Ionicons.glyphMap;
  danger?: boolean;
  /** For a toggle: whether it is on for these items, and the glyph that shows it. */
  toggle?: { isOn(items: readonly MediaItem[]): boolean; glyph: keyof typeof Ionicons.glyphMap };
  /** Resolves to whether the action went ahead. Shows its own messages, and never rejects. */
  run(items: readonly MediaItem[]): Promise<boolean>;
}

/** What can be done with the items of a list, in the order that the bars show it. */
export function useItemActions(_source: ListSource): ItemAction[] {
  return [];
}
