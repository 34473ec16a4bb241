import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Page } from '@/components/Page/Page';
import { CardColumn, LinkRow, RowCard } from '@/components/RowCard/RowCard';
import { TabTitleBar } from '@/components/TitleBar/TitleBar';
import { browsingWording } from '@/constants/wording/browsing';
import { useAppServices } from '@/providers/servicesContext';

const wording = browsingWording.library;

export function LibraryMenuScreen(): ReactNode {
  const navigation = useNavigation();
  const canMoveFiles = useAppServices().device.writer !== null;
  return (
    <Page>
      <TabTitleBar title="Library" />
      <CardColumn>
        <RowCard>
          <LinkRow
            glyph="heart-outline"
            title={wording.favourites}
            description={wording.favouritesHint}
            onPress={() => navigation.navigate('Favourites')}
          />
          {canMoveFiles && (
            <>
              <LinkRow
                glyph="trash-outline"
                title={wording.bin}
                description={wording.binHint}
                onPress={() => navigation.navigate('Bin')}
              />
              <LinkRow
                glyph="lock-closed-outline"
                title={wording.vault}
                description={wording.vaultHint}
                onPress={() => navigation.navigate('Vault')}
              />
            </>
          )}
        </RowCard>
        <RowCard>
          <LinkRow
            glyph="settings-outline"
            title={wording.settings}
            description={wording.settingsHint}
            onPress={() => navigation.navigate('Settings')}
          />
        </RowCard>
      </CardColumn>
    </Page>
  );
}
