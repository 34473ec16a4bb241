import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, useSyncExternalStore, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { palettes, type AppTheme } from '@/constants/theme';

import { useAppServices } from './servicesContext';
import { ThemeContext } from './themeContext';

/** Hands down the theme, and follows the system's colour scheme and font size live. */
export function SystemTheme({ children }: PropsWithChildren): ReactNode {
  const { shell } = useAppServices().device;
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const fontScale = useSyncExternalStore(shell.onFontScale, shell.fontScale);
  const theme = useMemo(
    (): AppTheme => ({ scheme, colors: palettes[scheme], fontScale }),
    [scheme, fontScale],
  );

  useEffect(() => void setBackgroundColorAsync(palettes[scheme].page), [scheme]);

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
