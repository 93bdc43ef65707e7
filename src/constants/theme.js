import { configureFonts, MD3DarkTheme, MD3LightTheme } from 'react-native-paper';

import { DARK, LIGHT } from './palettes.js';

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const RADIUS = { row: 12, tile: 18, card: 20, sheet: 28, pill: 999 };
export const TOUCH_TARGET = 48;
export const TAB_BAR_HEIGHT = 68;
export const MAX_CONTENT_WIDTH = 480;

/** How far content fades under a header and above a footer. A list pads itself by at least this. */
export const SCROLL_FADE = { top: SPACE.md, bottom: SPACE.lg };

/** How far text in bars and tiles of a fixed size follows the system's text size. */
export const COMPACT_FONT_SCALE = 1.25;

export const TYPE = {
  display: { fontSize: 34, lineHeight: 40, fontWeight: '700', letterSpacing: -0.5 },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700', letterSpacing: -0.2 },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '600' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 23, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
  detail: { fontSize: 14, lineHeight: 19, fontWeight: '400' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
};

const toPaperColors = ({ tones, ...palette }) => ({
  primary: tones.primary.ink,
  onPrimary: palette.card,
  primaryContainer: tones.primary.soft,
  onPrimaryContainer: tones.primary.ink,
  secondaryContainer: tones.primary.soft,
  onSecondaryContainer: tones.primary.ink,
  background: palette.gradient[1],
  onBackground: palette.text,
  surface: palette.card,
  onSurface: palette.text,
  surfaceVariant: palette.inset,
  onSurfaceVariant: palette.muted,
  outline: palette.border,
  outlineVariant: palette.line,
  error: tones.danger.ink,
  backdrop: palette.scrim,
  inverseSurface: palette.toast,
  inverseOnSurface: DARK.text,
  inversePrimary: DARK.tones.primary.ink,
  elevation: {
    level0: 'transparent',
    ...Object.fromEntries([1, 2, 3, 4, 5].map((level) => [`level${level}`, palette.card])),
  },
});

const createTheme = (paperTheme, palette) => ({
  ...paperTheme,
  fonts: configureFonts({ config: { fontFamily: 'System', letterSpacing: 0 } }),
  colors: { ...paperTheme.colors, ...toPaperColors(palette) },
  palette,
});

export const THEMES = {
  light: createTheme(MD3LightTheme, LIGHT),
  dark: createTheme(MD3DarkTheme, DARK),
};
