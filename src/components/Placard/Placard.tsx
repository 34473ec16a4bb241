import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Glyph, type GlyphName } from '@/components/Glyph/Glyph';
import { Label } from '@/components/Label/Label';
import { space } from '@/constants/theme';
import { useBarClearance } from '@/hooks/shell/useBarClearance';

interface PlacardProps {
  glyph: GlyphName;
  title: string;
  hint?: string;
  /** The button for what to do next. */
  children?: ReactNode;
}

/** Fills a screen that has nothing to list: empty, failed, locked or waiting for access. */
export function Placard({ glyph, title, hint, children }: PlacardProps): ReactNode {
  return (
    <ScrollView contentContainerStyle={[styles.content, { paddingBottom: useBarClearance() }]}>
      <Glyph name={glyph} size={64} tone="quiet" />
      <Label variant="heading" style={styles.text}>
        {title}
      </Label>
      {hint !== undefined && (
        <Label variant="small" tone="quiet" style={styles.text}>
          {hint}
        </Label>
      )}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.md, padding: space.xl },
  text: { textAlign: 'center', maxWidth: 340 },
});
