import type { ReactNode } from 'react';

import { AlbumGrid } from '@/components/AlbumGrid/AlbumGrid';
import { LibraryBanners, UnlessLoading } from '@/components/Gallery/LibraryStatus';
import { Page } from '@/components/Page/Page';
import { Placard } from '@/components/Placard/Placard';
import { TabTitleBar } from '@/components/TitleBar/TitleBar';
import { browsingWording as wording } from '@/constants/wording/browsing';
import { useAlbums } from '@/hooks/albums/useAlbums';

export function AlbumsScreen(): ReactNode {
  const albums = useAlbums();
  return (
    <Page>
      <TabTitleBar title="Albums" />
      <LibraryBanners />
      {albums.length > 0 ? (
        <AlbumGrid albums={albums} />
      ) : (
        <UnlessLoading>
          <Placard glyph="albums-outline" title={wording.noFolders} hint={wording.noFoldersHint} />
        </UnlessLoading>
      )}
    </Page>
  );
}
