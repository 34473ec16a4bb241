import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GlyphButton } from '@/components/GlyphButton/GlyphButton';
import { Label } from '@/components/Label/Label';
import { space, TOUCH_TARGET } from '@/constants/theme';

/** Every top bar has this height, so that the grid stays still when the selection's bar takes its place. */
export const TITLE_BAR_HEIGHT = 56;

interface TitleBarProps {
  title: string;
  /** Icon buttons for the right side. */
  children?: ReactNode;
}

export function TabTitleBar({ title, children }: TitleBarProps): ReactNode {
  return (
    <View style={styles.bar}>
      <Label role="heading" variant="display" numberOfLines={1} style={styles.tabTitle}>
        {title}
      </Label>
      {children}
    </View>
  );
}

export function PushedTitleBar({ title, children }: TitleBarProps): ReactNode {
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      <GlyphButton label="Back" glyph="chevron-back" onPress={() => navigation.goBack()} />
      <Label role="heading" variant="title" numberOfLines={1} style={styles.pushedTitle}>
        {title}
      </Label>
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: TITLE_BAR_HEIGHT, flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.xs },
  tabTitle: { flex: 1, marginLeft: 12 },
  pushedTitle: { flex: 1, textAlign: 'center' },
  buttons: { flexDirection: 'row', minWidth: TOUCH_TARGET },
});
