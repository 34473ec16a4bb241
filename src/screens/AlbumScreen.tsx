import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { Gallery } from '@/components/Gallery/Gallery';
import { GridControls } from '@/components/GridControls/GridControls';
import { Placard } from '@/components/Placard/Placard';
import { PushedTitleBar } from '@/components/TitleBar/TitleBar';
import { browsingWording as wording } from '@/constants/wording/browsing';
import type { StackRoutes } from '@/models/routes';

export function AlbumScreen({ route }: NativeStackScreenProps<StackRoutes, 'Album'>): ReactNode {
  const { folderId, title } = route.params;
  return (
    <Gallery
      source={{ kind: 'album', folderId }}
      titleBar={
        <PushedTitleBar title={title}>
          <GridControls />
        </PushedTitleBar>
      }
      empty={<Placard glyph="folder-open-outline" title={wording.emptyAlbum} />}
    />
  );
}
