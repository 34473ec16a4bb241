import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Glyph, type GlyphName } from '@/components/Glyph/Glyph';
import { Label } from '@/components/Label/Label';
import { space } from '@/constants/theme';

/** Takes the place of a file that cannot be decoded. */
export function PageFault({ glyph, text }: { glyph: GlyphName; text: string }): ReactNode {
  return (
    <View accessible role="alert" aria-live="polite" style={styles.fault}>
      <Glyph name={glyph} size={64} tone="overPhoto" />
      <Label variant="heading" tone="overPhoto" style={styles.text}>
        {text}
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({
  fault: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: space.md, padding: space.xl },
  text: { textAlign: 'center' },
});
