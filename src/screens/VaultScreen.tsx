import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Label } from '@/components/Label/Label';
import { Page } from '@/components/Page/Page';
import { Placard } from '@/components/Placard/Placard';
import { ShelfGallery } from '@/components/ShelfGallery/ShelfGallery';
import { TextButton } from '@/components/TextButton/TextButton';
import { PushedTitleBar } from '@/components/TitleBar/TitleBar';
import { space } from '@/constants/theme';
import { shelfWording as wording } from '@/constants/wording/shelves';
import { useVaultVisit } from '@/hooks/vault/useVaultVisit';
import { useAppServices } from '@/providers/servicesContext';

export function VaultScreen(): ReactNode {
  const { vault } = useAppServices().shelves;
  const status = useVaultVisit();

  if (status === 'open') {
    return (
      <ShelfGallery
        shelf="vault"
        title={wording.vaultTitle}
        toolbar={
          <Label variant="badge" tone="quiet" style={styles.warning}>
            {wording.uninstallWarning}
          </Label>
        }
        empty={<Placard glyph="lock-open-outline" title={wording.vaultEmpty} hint={wording.vaultEmptyHint} />}
      />
    );
  }
  return (
    <Page>
      <PushedTitleBar title={wording.vaultTitle} />
      {status === 'noScreenLock' ? (
        <Placard glyph="key-outline" title={wording.noScreenLock} hint={wording.noScreenLockHint} />
      ) : (
        <Placard glyph="lock-closed-outline" title={wording.vaultLocked} hint={wording.vaultLockedHint}>
          {status === 'locked' && (
            <TextButton look="filled" label={wording.unlock} onPress={() => void vault.unlock()} />
          )}
        </Placard>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  warning: { textAlign: 'center', paddingHorizontal: space.md, paddingBottom: space.sm },
});
