import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';

import { Glyph, type GlyphName } from '@/components/Glyph/Glyph';
import { Label } from '@/components/Label/Label';
import { Tappable } from '@/components/Tappable/Tappable';
import { textMetrics } from '@/constants/textVariants';
import { corner, space } from '@/constants/theme';
import { useBarClearance } from '@/hooks/shell/useBarClearance';
import { themedStyles } from '@/hooks/theme/themedStyles';

import { GLYPH_BOX_SIDE, GlyphBox } from './GlyphBox';

/** A scrolling column of cards that stays clear of the tab bar and the keyboard. */
export function CardColumn({ children }: { children: ReactNode }): ReactNode {
  const styles = useSheet();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.column, { paddingBottom: useBarClearance() }]}
      >
        {children}
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

export function RowCard({ title, children }: { title?: string; children: ReactNode }): ReactNode {
  return (
    <View style={useSheet().card}>
      {title !== undefined && (
        <Label role="heading" variant="heading">
          {title}
        </Label>
      )}
      {children}
    </View>
  );
}

interface RowText {
  glyph: GlyphName;
  title: string;
  description: string;
}

/** A row, with its control under it if it has one. */
export function CardRow({
  glyph,
  title,
  description,
  children,
}: RowText & { children?: ReactNode }): ReactNode {
  const styles = useSheet();
  return (
    <View>
      <View style={styles.row}>
        <GlyphBox glyph={glyph} />
        <View style={styles.fill}>
          <Label variant="bodyStrong">{title}</Label>
          <Label variant="small" tone="quiet">
            {description}
          </Label>
        </View>
      </View>
      {children !== undefined && <View style={styles.control}>{children}</View>}
    </View>
  );
}

/** A row that opens another screen. Its description lies over the button, whose text is its name alone. */
export function LinkRow({
  glyph,
  title,
  description,
  onPress,
}: RowText & { onPress: () => void }): ReactNode {
  const styles = useSheet();
  return (
    <View>
      <Tappable label={title} style={styles.row} onPress={onPress}>
        <GlyphBox glyph={glyph} />
        <Label variant="bodyStrong" style={styles.linkTitle}>
          {title}
        </Label>
        <Glyph name="chevron-forward" size={18} tone="quiet" />
      </Tappable>
      <View style={styles.linkDescription}>
        <Label variant="small" tone="quiet">
          {description}
        </Label>
      </View>
    </View>
  );
}

const ROW_GAP = 12;

const useSheet = themedStyles(({ colors, fontScale }) => ({
  fill: { flex: 1 },
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 640,
    gap: space.md,
    paddingTop: space.sm,
    paddingHorizontal: space.md,
  },
  card: {
    gap: space.md,
    padding: space.md,
    borderRadius: corner.lg,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.raised,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: ROW_GAP },
  linkTitle: { flex: 1, marginBottom: textMetrics('small', fontScale).lineHeight },
  linkDescription: {
    marginTop: -textMetrics('small', fontScale).lineHeight,
    marginLeft: GLYPH_BOX_SIDE + ROW_GAP,
    marginRight: space.lg,
    pointerEvents: 'none',
  },
  // Large text needs the card's whole width.
  control: { marginTop: space.xs, marginLeft: fontScale > 1.3 ? 0 : GLYPH_BOX_SIDE + ROW_GAP },
}));
