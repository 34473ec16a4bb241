import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Drawer } from '@/components/Drawer/Drawer';
import type { GlyphName } from '@/components/Glyph/Glyph';
import { Label } from '@/components/Label/Label';
import { GlyphBox } from '@/components/RowCard/GlyphBox';
import { space } from '@/constants/theme';
import { browsingWording } from '@/constants/wording/browsing';
import { useFileFacts } from '@/hooks/viewer/useFileFacts';
import { detailRows, type DetailRow } from '@/models/itemDetails';
import type { MediaItem } from '@/models/media';

const wording = browsingWording.details;
const glyphs: Record<DetailRow['name'], GlyphName> = {
  filename: 'document-outline',
  folder: 'folder-outline',
  date: 'calendar-outline',
  dimensions: 'resize-outline',
  size: 'server-outline',
  duration: 'time-outline',
  location: 'location-outline',
};

export function DetailsSheet({ item, onClosed }: { item: MediaItem; onClosed: () => void }): ReactNode {
  const rows = detailRows(item, useFileFacts(item));
  const { bottom } = useSafeAreaInsets();
  return (
    <Drawer label={wording.title} onClosed={onClosed}>
      <BottomSheetScrollView focusable>
        <View style={[styles.content, { paddingBottom: bottom + space.lg }]}>
          <Label role="heading" variant="heading">
            {wording.title}
          </Label>
          {rows.map(({ name, value }) => (
            <View key={name} accessible style={styles.row}>
              <GlyphBox glyph={glyphs[name]} />
              <View style={styles.texts}>
                <Label variant="caption" tone="quiet">
                  {wording.rows[name]}
                </Label>
                <Label testID={`detail:${name}`} selectable>
                  {value}
                </Label>
              </View>
            </View>
          ))}
        </View>
      </BottomSheetScrollView>
    </Drawer>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12, paddingHorizontal: space.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1 },
});
