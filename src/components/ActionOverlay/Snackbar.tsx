import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Label } from '@/components/Label/Label';
import { corner, floatingBar, space, TOUCH_TARGET } from '@/constants/theme';
import { themedStyles } from '@/hooks/theme/themedStyles';
import type { Notice } from '@/models/actionOutcome';

interface SnackbarProps {
  notice: Notice;
  /** What stands at its end: a button, or a count. */
  children?: ReactNode;
}

export function Snackbar({ notice: { text, detail }, children }: SnackbarProps): ReactNode {
  const styles = useSheet();
  return (
    <View testID="snackbar" pointerEvents={children ? 'auto' : 'none'} style={styles.bar}>
      <View style={styles.words}>
        <Label variant="label">{text}</Label>
        {detail !== undefined && (
          <Label variant="caption" tone="quiet">
            {detail}
          </Label>
        )}
      </View>
      {children}
    </View>
  );
}

const useSheet = themedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: floatingBar.maxWidth,
    minHeight: TOUCH_TARGET + space.sm,
    borderRadius: corner.md,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.raised,
    boxShadow: colors.shadow,
    overflow: 'hidden',
  },
  words: { flex: 1, gap: 2, paddingVertical: 10, paddingLeft: space.md, paddingRight: space.sm },
}));
