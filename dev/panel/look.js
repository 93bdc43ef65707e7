import { THEMES } from '../../src/constants/theme.js';

// Always dark, so that the panel is never mistaken for the app.
export const { palette } = THEMES.dark;

export const GLASS = 'rgba(255, 255, 255, 0.12)';

export const PANEL_WIDTH = 440;
