export interface Palette {
  page: string;
  raised: string;
  well: string;
  hairline: string;
  text: string;
  textSecondary: string;
  accent: string;
  onAccent: string;
  accentWash: string;
  accentText: string;
  danger: string;
  shadow: string;
}

export type Scheme = 'light' | 'dark';

export interface AppTheme {
  scheme: Scheme;
  colors: Palette;
  /** The system's font size factor. Text applies it itself, so that heights are known before layout. */
  fontScale: number;
}

export const palettes: Record<Scheme, Palette> = {
  light: {
    page: '#FAFAF7',
    raised: '#FFFFFF',
    well: '#F1F2EB',
    hairline: '#E2E3DA',
    text: '#2B2B28',
    textSecondary: '#6B6B63',
    accent: '#F2C94C',
    onAccent: '#2B2B28',
    accentWash: '#FFF4CC',
    accentText: '#7A5C00',
    danger: '#C0392B',
    shadow: '0 6px 20px rgba(43, 43, 40, 0.18)',
  },
  dark: {
    page: '#161613',
    raised: '#23231E',
    well: '#2C2C25',
    hairline: '#34342C',
    text: '#F5F5EF',
    textSecondary: '#C7C7BC',
    accent: '#F2C94C',
    onAccent: '#2B2B28',
    accentWash: 'rgba(242, 201, 76, 0.15)',
    accentText: '#F2C94C',
    danger: '#F07878',
    shadow: '0 6px 20px rgba(0, 0, 0, 0.5)',
  },
};

/** Colours for what lies over a picture, the same in both themes. */
export const overPhoto = {
  backdrop: '#0F1114',
  scrim: 'rgba(15, 17, 20, 0.66)',
  text: '#FFFFFF',
} as const;

export const space = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 } as const;
export const corner = { xs: 4, sm: 8, md: 12, lg: 16, pill: 25 } as const;
export const TOUCH_TARGET = 44;
export const PRESSED_OPACITY = 0.6;
export const LONG_PRESS_MS = 400;

/** The tab bar and the selection bar float this far above the bottom inset, and are at most this wide. */
export const floatingBar = { height: 60, lift: 12, maxWidth: 480 } as const;
