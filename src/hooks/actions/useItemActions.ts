import type Ionicons from '@expo/vector-icons/Ionicons';

import { shelfWording as wording } from '@/constants/wording/shelves';
import type { Outcome } from '@/models/actionOutcome';
import type { ListSource } from '@/models/listSource';
import type { MediaItem, ShelfName } from '@/models/media';
import { useAppServices } from '@/providers/servicesContext';
import { areAllFavourites, type MediaActions } from '@/services/actions/mediaActions';

import { confirmErase } from './confirmErase';

export interface ItemAction {
  /** Its name in the bars: "Share", "Favourite", "Hide", "Delete", "Restore"… */
  label: string;
  glyph: keyof typeof Ionicons.glyphMap;
  danger?: boolean;
  /** For a toggle: whether it is on for these items, and the glyph that shows it. */
  toggle?: { isOn(items: readonly MediaItem[]): boolean; glyph: keyof typeof Ionicons.glyphMap };
  /** Resolves to whether the action went ahead. Shows its own messages, and never rejects. */
  run(items: readonly MediaItem[]): Promise<boolean>;
}

const wentAhead = async (outcome: Promise<Outcome>): Promise<boolean> => (await outcome).done > 0;

const libraryActions = (actions: MediaActions): ItemAction[] => [
  { label: wording.share, glyph: 'share-social-outline', run: (items) => wentAhead(actions.share(items)) },
  {
    label: wording.favourite,
    glyph: 'heart-outline',
    toggle: { isOn: areAllFavourites, glyph: 'heart' },
    run: (items) => wentAhead(actions.toggleFavourite(items)),
  },
  {
    label: wording.hide,
    glyph: 'eye-off-outline',
    run: (items) => wentAhead(actions.moveTo('vault', items)),
  },
  {
    label: wording.delete,
    glyph: 'trash-outline',
    danger: true,
    run: (items) => wentAhead(actions.moveTo('bin', items)),
  },
];

const shelfActions = (actions: MediaActions, shelf: ShelfName): ItemAction[] => [
  {
    label: shelf === 'bin' ? wording.restore : wording.unhide,
    glyph: shelf === 'bin' ? 'arrow-undo-outline' : 'eye-outline',
    run: (items) => wentAhead(actions.moveFrom(shelf, items)),
  },
  {
    label: wording.purge,
    glyph: 'trash-outline',
    danger: true,
    run: async (items) =>
      !actions.turnAway('purge', items.length) &&
      (await confirmErase('purge', items)) &&
      wentAhead(actions.purge(shelf, items)),
  },
];

/** What can be done with the items of a list, in the order that the bars show it. */
export function useItemActions({ kind }: ListSource): ItemAction[] {
  const { actions } = useAppServices().shelves;
  if (!actions) return [];
  return kind === 'bin' || kind === 'vault' ? shelfActions(actions, kind) : libraryActions(actions);
}
