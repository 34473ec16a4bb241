import { useFocusEffect } from '@react-navigation/native';
import memoize from 'memoize-one';
import { useCallback, useEffect, useRef } from 'react';

import { useWhileFocused } from '@/hooks/shell/useWhileFocused';
import { albumsOf, type FolderAlbum } from '@/models/albums';
import { useAppServices } from '@/providers/servicesContext';
import { useCatalogue } from '@/stores/catalogueStore';

const rememberedAlbums = memoize(albumsOf);

/** Another app can move a file without changing its id, and only a fresh look at every folder shows that. */
function useFreshFolders(): void {
  const { device, library } = useAppServices();
  const isStale = useRef(true);

  useEffect(
    () =>
      device.lifecycle.subscribe((inFront) => {
        if (!inFront) isStale.current = true;
      }),
    [device],
  );

  useFocusEffect(
    useCallback(() => {
      const refresh = (): void => {
        if (!isStale.current || !device.lifecycle.isInFront()) return;
        isStale.current = false;
        void library.reload({ freshFolders: true });
      };
      refresh();
      return device.lifecycle.subscribe(refresh);
    }, [device, library]),
  );
}

/** The library's folders. They stand still while the screen is hidden. */
export function useAlbums(): FolderAlbum[] {
  'use no memo'; // The compiler takes a hook-named store for a hook, which may not be passed as a value.
  useFreshFolders();
  return rememberedAlbums(useWhileFocused(useCatalogue, ({ items }) => items));
}
