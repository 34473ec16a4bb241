import type { ReactNode } from 'react';

import { Page } from '@/components/Page/Page';
import { Placard } from '@/components/Placard/Placard';
import { TextButton } from '@/components/TextButton/TextButton';
import { timelineWording as wording } from '@/constants/wording/timeline';
import { useAppServices } from '@/providers/servicesContext';
import { useCatalogue } from '@/stores/catalogueStore';

export function AccessGateScreen(): ReactNode {
  const { device, library } = useAppServices();
  const isBlocked = useCatalogue(({ access }) => access === 'blocked');
  return (
    <Page>
      <Placard
        glyph="images-outline"
        title={wording.gateTitle}
        hint={isBlocked ? wording.gateBlocked : wording.gateReason}
      >
        {isBlocked ? (
          <TextButton
            look="filled"
            label={wording.openSettings}
            onPress={() => void device.access.openSettings()}
          />
        ) : (
          <TextButton
            look="filled"
            label={wording.allowAccess}
            onPress={() => void library.requestAccess()}
          />
        )}
      </Placard>
    </Page>
  );
}
