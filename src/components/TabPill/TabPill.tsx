import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Glyph, type GlyphName } from '@/components/Glyph/Glyph';
import { Tappable } from '@/components/Tappable/Tappable';
import { corner, floatingBar, space } from '@/constants/theme';
import { themedStyles } from '@/hooks/theme/themedStyles';
import type { TabRoutes } from '@/models/routes';
import { useTabBarClaims } from '@/stores/tabBarStore';

const glyphs: Record<keyof TabRoutes, GlyphName> = {
  Timeline: 'images-outline',
  Albums: 'albums-outline',
  Search: 'search-outline',
  Library: 'library-outline',
};

/** The floating tab bar. */
export function TabPill({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useSheet();
  const isDisplaced = useTabBarClaims(({ claims }) => claims > 0);
  if (isDisplaced) return null;

  return (
    <View pointerEvents="box-none" style={[styles.dock, { bottom: insets.bottom + floatingBar.lift }]}>
      <View role="tablist" style={styles.pill}>
        {state.routes.map(({ key, name }, index) => {
          const isActive = index === state.index;
          const press = (): void => {
            navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
            if (!isActive) navigation.navigate(name);
          };
          return (
            <Tappable
              key={key}
              role="tab"
              label={name}
              aria-selected={isActive}
              style={styles.tab}
              onPress={press}
            >
              {isActive && <View style={styles.mark} />}
              <Glyph name={glyphs[name as keyof TabRoutes]} tone={isActive ? 'accent' : 'quiet'} />
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const useSheet = themedStyles(({ colors }) => ({
  dock: { position: 'absolute', left: space.lg, right: space.lg, alignItems: 'center' },
  pill: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: floatingBar.maxWidth,
    height: floatingBar.height,
    paddingHorizontal: space.md,
    borderRadius: corner.pill,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.raised,
    boxShadow: colors.shadow,
  },
  tab: { flex: 1, alignItems: 'center' },
  mark: {
    position: 'absolute',
    top: -1,
    width: 36,
    height: 4,
    borderRadius: 2,
    backgroundColor: colors.accent,
  },
}));
