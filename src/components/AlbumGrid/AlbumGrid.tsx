import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { useBarClearance } from '@/hooks/shell/useBarClearance';
import type { FolderAlbum } from '@/models/albums';
import { useAppTheme } from '@/providers/themeContext';

import { ALBUM_GAP, AlbumTile } from './AlbumTile';

const CARD_WIDTH = 190;
const CARD_HEIGHT = 170;
const keyOf = (album: FolderAlbum): string => album.folder.id;

export function AlbumGrid({ albums }: { albums: readonly FolderAlbum[] }): ReactNode {
  const list = useRef<FlashListRef<FolderAlbum>>(null);
  // Cards grow with the text on them.
  const growth = Math.max(1, (1 + useAppTheme().fontScale) / 2);
  const columns = Math.max(1, Math.round(useWindowDimensions().width / (CARD_WIDTH * growth)));
  useScrollToTop(list);

  return (
    <FlashList
      ref={list}
      data={albums}
      numColumns={columns}
      keyExtractor={keyOf}
      renderItem={({ item }) => <AlbumTile album={item} height={CARD_HEIGHT * growth} />}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: ALBUM_GAP / 2, paddingBottom: useBarClearance() }}
    />
  );
}
