import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Glyph, type GlyphName } from '@/components/Glyph/Glyph';
import { Label } from '@/components/Label/Label';
import { Tappable } from '@/components/Tappable/Tappable';
import { palettes, space } from '@/constants/theme';
import { browsingWording } from '@/constants/wording/browsing';
import type { ItemAction } from '@/hooks/actions/useItemActions';
import type { MediaItem } from '@/models/media';

// After Share and Favourite, before Hide and Delete.
const DETAILS_AT = 2;

interface BarButtonProps {
  label: string;
  glyph: GlyphName;
  /** Only a toggle has this. */
  isOn?: boolean | undefined;
  onPress: () => void;
}

function BarButton({ label, glyph, isOn, onPress }: BarButtonProps): ReactNode {
  // Android reads `accessibilityState`; a browser reads the aria attribute.
  const state = isOn !== undefined && { 'aria-pressed': isOn, accessibilityState: { selected: isOn } };
  return (
    <Tappable label={label} style={styles.button} onPress={onPress} {...state}>
      <Glyph name={glyph} tone="overPhoto" />
      <Label variant="badge" tone="overPhoto" style={[styles.word, isOn && styles.on]}>
        {label}
      </Label>
    </Tappable>
  );
}

interface ActionRowProps {
  item: MediaItem;
  actions: readonly ItemAction[];
  onAction: (action: ItemAction) => void;
  onDetails: () => void;
}

export function ActionRow({ item, actions, onAction, onDetails }: ActionRowProps): ReactNode {
  const buttons = actions.map((action) => {
    const { label, glyph, toggle } = action;
    const isOn = toggle?.isOn([item]);
    return (
      <BarButton
        key={label}
        label={label}
        glyph={toggle && isOn ? toggle.glyph : glyph}
        isOn={isOn}
        onPress={() => onAction(action)}
      />
    );
  });
  return (
    <View role="toolbar" style={styles.row}>
      {buttons.slice(0, DETAILS_AT)}
      <BarButton
        label={browsingWording.details.title}
        glyph="information-circle-outline"
        onPress={onDetails}
      />
      {buttons.slice(DETAILS_AT)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  button: { flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: 2, paddingVertical: space.sm },
  word: { textAlign: 'center' },
  on: { color: palettes.dark.accent },
});
