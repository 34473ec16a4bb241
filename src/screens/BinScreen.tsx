import prettyBytes from 'pretty-bytes';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Label } from '@/components/Label/Label';
import { Placard } from '@/components/Placard/Placard';
import { ShelfGallery } from '@/components/ShelfGallery/ShelfGallery';
import { TextButton } from '@/components/TextButton/TextButton';
import { space, TOUCH_TARGET } from '@/constants/theme';
import { shelfWording as wording } from '@/constants/wording/shelves';
import { useEmptyBin } from '@/hooks/actions/useEmptyBin';
import { bytesOfStored } from '@/models/shelfEntry';
import { useShelves } from '@/stores/shelfStore';

export function BinScreen(): ReactNode {
  const items = useShelves(({ bin }) => bin);
  const emptyBin = useEmptyBin();
  return (
    <ShelfGallery
      shelf="bin"
      title={wording.binTitle}
      toolbar={
        items.length > 0 && (
          <View style={styles.summary}>
            <Label variant="small" tone="quiet" style={styles.total}>
              {wording.binTotal(items.length, prettyBytes(bytesOfStored(items)))}
            </Label>
            {emptyBin && (
              <TextButton look="danger" label={wording.emptyBin} onPress={() => void emptyBin()} />
            )}
          </View>
        )
      }
      empty={<Placard glyph="trash-outline" title={wording.binEmpty} hint={wording.binEmptyHint} />}
    />
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', minHeight: TOUCH_TARGET, paddingLeft: space.md },
  total: { flex: 1 },
});
