import { configureFonts, MD3DarkTheme, MD3LightTheme } from 'react-native-paper';

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const RADIUS = { row: 12, tile: 18, card: 20, sheet: 28, pill: 999 };
export const TOUCH_TARGET = 48;
export const TAB_BAR_HEIGHT = 68;
export const MAX_CONTENT_WIDTH = 480;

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

// A tone is `ink` for text and icons, `soft` behind them, and `fill` with `onFill` for solid shapes.
const lightTone = (ink, soft) => ({ ink, soft, fill: ink, onFill: '#FFFFFF' });

// Solid shapes stay deep in the dark, so that nothing glares at night.
const darkTone = (ink, soft, fill) => ({ ink, soft, fill, onFill: '#F4F3FA' });

const LIGHT = {
  gradient: ['#FFD9E0', '#E6E6FA', '#D5F5DC'],
  card: '#FFFFFF',
  inset: '#F3F4FA',
  field: '#FAFBFE',
  line: '#DFE3EE',
  border: '#858DA3',
  text: '#2E3A59',
  muted: '#566078',
  scrim: 'rgba(30, 36, 58, 0.45)',
  toast: '#2E3A59',
  shadow: '0px 2px 10px rgba(46, 58, 89, 0.08)',
  tones: {
    primary: lightTone('#1F66B8', '#E7F0FB'),
    breast: lightTone('#B83A55', '#FDECF0'),
    nappy: lightTone('#2E7D4F', '#ECF8F0'),
    sleep: lightTone('#5B4FB5', '#EEECFB'),
    amber: lightTone('#8F5A00', '#FFF3DC'),
    teal: lightTone('#0F717A', '#E2F5F6'),
    danger: lightTone('#B3261E', '#FDECEA'),
    neutral: lightTone('#566078', '#EEF0F6'),
  },
};

const DARK = {
  gradient: ['#241722', '#16172A', '#111F1C'],
  card: '#23253A',
  inset: '#1A1C2E',
  field: '#1C1E31',
  line: '#393C57',
  border: '#777D9A',
  text: '#E6E7F2',
  muted: '#A9AEC6',
  scrim: 'rgba(0, 0, 0, 0.6)',
  toast: '#3B3F5E',
  shadow: '0px 2px 10px rgba(0, 0, 0, 0.25)',
  tones: {
    primary: darkTone('#8FBDF5', '#233754', '#275591'),
    breast: darkTone('#F29DB0', '#452836', '#86344A'),
    nappy: darkTone('#8AD3A6', '#203C33', '#275F41'),
    sleep: darkTone('#B8AFF7', '#322F5A', '#4A4293'),
    amber: darkTone('#EDBE6E', '#403422', '#755013'),
    teal: darkTone('#7CD1D8', '#1C3A44', '#175E66'),
    danger: darkTone('#FFA69E', '#4A272B', '#96302A'),
    neutral: darkTone('#B9BED4', '#32354D', '#454A68'),
  },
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
