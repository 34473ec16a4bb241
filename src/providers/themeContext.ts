import { createContext, use } from 'react';

import { palettes, type AppTheme } from '@/constants/theme';

export const ThemeContext = createContext<AppTheme>({
  scheme: 'light',
  colors: palettes.light,
  fontScale: 1,
});

export const useAppTheme = (): AppTheme => use(ThemeContext);
