import { StyleSheet } from 'react-native';

import type { AppTheme } from '@/constants/theme';
import { useAppTheme } from '@/providers/themeContext';

/** Makes a hook that returns a style sheet, built once a theme. */
export function themedStyles<Sheet extends StyleSheet.NamedStyles<Sheet>>(
  build: (theme: AppTheme) => Sheet & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Sheet {
  const sheets = new WeakMap<AppTheme, Sheet>();

  const sheetFor = (theme: AppTheme): Sheet => {
    const sheet = sheets.get(theme) ?? StyleSheet.create<Sheet>(build(theme));
    sheets.set(theme, sheet);
    return sheet;
  };

  return function useSheet(): Sheet {
    'use no memo'; // The compiler would hoist this out of its closure.
    return sheetFor(useAppTheme());
  };
}
