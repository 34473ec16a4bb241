import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Glyph, type GlyphName } from '@/components/Glyph/Glyph';
import { corner } from '@/constants/theme';
import { themedStyles } from '@/hooks/theme/themedStyles';

export const GLYPH_BOX_SIDE = 36;

export function GlyphBox({ glyph }: { glyph: GlyphName }): ReactNode {
  return (
    <View style={useSheet().box}>
      <Glyph name={glyph} size={20} />
    </View>
  );
}

const useSheet = themedStyles(({ colors }) => ({
  box: {
    width: GLYPH_BOX_SIDE,
    height: GLYPH_BOX_SIDE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.md,
    backgroundColor: colors.well,
  },
}));
