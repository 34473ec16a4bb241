import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { browsingWording } from '@/constants/wording/browsing';
import type { ItemAction } from '@/hooks/actions/useItemActions';
import { useListItems } from '@/hooks/lists/useListItems';
import { indexAfterLeaving, indexOfItem } from '@/models/listCursor';
import type { MediaItem } from '@/models/media';
import type { StackRoutes } from '@/models/routes';
import { useLastViewed } from '@/stores/lastViewedStore';
import { showNotice } from '@/stores/noticeStore';
import { useVault } from '@/stores/vaultStore';

/** Pages are numbered from the one opened, not by the list, so that a change in the list moves none of them. */
export interface Paging {
  items: readonly MediaItem[];
  /** Of the item on screen. */
  index: number;
  page: number;
  turnTo(page: number): void;
}

interface ViewedItem {
  /** Null once there is nothing to show. */
  paging: Paging | null;
  /** Runs an action on the item. If that takes it out of the list, the next one takes its place. */
  act(action: ItemAction): Promise<void>;
  close(): void;
}

interface Cursor {
  id: string;
  index: number;
  item?: MediaItem;
  page: number;
}

const rememberLastViewed = (itemId: string): void => useLastViewed.setState({ itemId });

/** Follows the viewer's item through every change of its list, and closes the viewer when it has none. */
export function useViewedItem({ source, itemId, index: tappedAt }: StackRoutes['Viewer']): ViewedItem {
  const navigation = useNavigation();
  const items = useListItems(source);
  const [cursor, setCursor] = useState<Cursor>({ id: itemId, index: tappedAt, page: 0 });
  const [actedOn, setActedOn] = useState<readonly string[]>([]);

  const isActedOn = actedOn.includes(cursor.id);
  const found = indexOfItem(items, cursor.id, cursor);
  const index = found < 0 && isActedOn && cursor.item ? indexAfterLeaving(items, cursor.item) : found;
  const item = items[index];
  if (item && (item !== cursor.item || index !== cursor.index)) {
    setCursor({ id: item.id, index, item, page: cursor.page });
  }

  const close = (): void => {
    if (navigation.isFocused()) navigation.goBack();
  };
  const leave = useEffectEvent(() => {
    // A vault that locks closes its own screens.
    if (source.kind === 'vault' && useVault.getState().status !== 'open') return;
    if (!isActedOn) showNotice(browsingWording.viewer.vanished);
    close();
  });
  const shownId = item?.id;
  useEffect(() => (shownId === undefined ? leave() : rememberLastViewed(shownId)), [shownId]);

  const turnTo = (page: number): void =>
    setCursor((from) => {
      const to = from.index + page - from.page;
      const next = items[to];
      return next ? { id: next.id, index: to, item: next, page } : { ...from, page };
    });

  return {
    paging: item ? { items, index, page: cursor.page, turnTo } : null,
    async act(action) {
      if (!item || isActedOn) return;
      setActedOn((ids) => [...ids, item.id]);
      await action.run([item]);
      // Not at once, or this could share a render with the item's leaving, which would then look like a loss.
      setTimeout(() => setActedOn((ids) => ids.filter((id) => id !== item.id)));
    },
    close,
  };
}
