import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';

import { Glyph, type GlyphName } from '@/components/Glyph/Glyph';
import { Label } from '@/components/Label/Label';
import { Tappable } from '@/components/Tappable/Tappable';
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

function RowHead({ glyph, title, description }: RowText): ReactNode {
  return (
    <>
      <GlyphBox glyph={glyph} />
      <View style={useSheet().fill}>
        <Label variant="bodyStrong">{title}</Label>
        <Label variant="small" tone="quiet">
          {description}
        </Label>
      </View>
    </>
  );
}

/** A row, with its control under it if it has one. */
export function CardRow({ children, ...text }: RowText & { children?: ReactNode }): ReactNode {
  const styles = useSheet();
  return (
    <View>
      <View style={styles.row}>
        <RowHead {...text} />
      </View>
      {children !== undefined && <View style={styles.control}>{children}</View>}
    </View>
  );
}

/** A row that opens another screen. */
export function LinkRow({ onPress, ...text }: RowText & { onPress: () => void }): ReactNode {
  return (
    <Tappable
      label={text.title}
      accessibilityHint={text.description}
      style={useSheet().row}
      onPress={onPress}
    >
      <RowHead {...text} />
      <Glyph name="chevron-forward" size={18} tone="quiet" />
    </Tappable>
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
  // Large text needs the card's whole width.
  control: { marginTop: space.xs, marginLeft: fontScale > 1.3 ? 0 : GLYPH_BOX_SIDE + ROW_GAP },
}));
