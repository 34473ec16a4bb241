import type { ReactNode } from 'react';

import { Gallery } from '@/components/Gallery/Gallery';
import { GridControls } from '@/components/GridControls/GridControls';
import { Placard } from '@/components/Placard/Placard';
import { PushedTitleBar } from '@/components/TitleBar/TitleBar';
import { browsingWording as wording } from '@/constants/wording/browsing';

export function FavouritesScreen(): ReactNode {
  return (
    <Gallery
      source={{ kind: 'favourites' }}
      titleBar={
        <PushedTitleBar title={wording.library.favourites}>
          <GridControls />
        </PushedTitleBar>
      }
      empty={<Placard glyph="heart-outline" title={wording.noFavourites} hint={wording.noFavouritesHint} />}
    />
  );
}
