import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { textMetrics } from '@/constants/textVariants';
import { space, TOUCH_TARGET } from '@/constants/theme';
import { useBarClearance } from '@/hooks/shell/useBarClearance';
import { useWhileFocused } from '@/hooks/shell/useWhileFocused';
import { planGrid, type GridPlan } from '@/models/gridPlan';
import type { MediaItem } from '@/models/media';
import { sectionStarts } from '@/models/sections';
import { useAppTheme } from '@/providers/themeContext';
import { useSettings } from '@/stores/settingsStore';

/** With large text a header's count goes under its date, since the two no longer fit side by side. */
export const headerIsStacked = (fontScale: number): boolean => fontScale > 1.2;

function headerHeightAt(fontScale: number): number {
  if (!headerIsStacked(fontScale)) return TOUCH_TARGET;
  return (
    textMetrics('section', fontScale).lineHeight + textMetrics('caption', fontScale).lineHeight + space.sm
  );
}

/** The plan for a list under the user's settings. While the screen is hidden it is not made again. */
export function useGridPlan(items: readonly MediaItem[], isFocused: boolean): GridPlan {
  'use no memo';
  const grouping = useWhileFocused(useSettings, (settings) => settings.grouping);
  const layout = useWhileFocused(useSettings, (settings) => settings.layout);
  const columns = useWhileFocused(useSettings, (settings) => settings.columns);
  const { left, right } = useSafeAreaInsets();
  const width = Math.floor(useWindowDimensions().width - left - right);
  const headerHeight = headerHeightAt(useAppTheme().fontScale);
  const endHeight = Math.ceil(useBarClearance());

  const current = useMemo(() => ({ width, headerHeight, endHeight }), [width, headerHeight, endHeight]);
  const [shown, setShown] = useState(current);
  if (isFocused && shown !== current) setShown(current);
  const room = isFocused ? current : shown;

  const starts = useMemo(() => sectionStarts(items, grouping), [items, grouping]);
  return useMemo(
    () => planGrid(items, starts, { ...room, grouping, layout, columns }),
    [items, starts, room, grouping, layout, columns],
  );
}
