// The Lullwren mark, back to front. The app draws it, and `npm run icons` renders assets/ from it.
const FEATHER = '#C27A4A';
const WING = '#9A5632';
const BREAST = '#F9D5A7';
const BROW = '#FFF1DE';
const BARRING = '#EBB98A';
const CHEEK = '#F4978E';
const BEAK = '#F2A541';
const EYE = '#2B2438';

const line = (d, stroke, strokeWidth) => ({
  d,
  fill: 'none',
  stroke,
  strokeWidth,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
});

const dot = (x, y, radius, fill) => ({
  d: `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0Z`,
  fill,
});

export const WREN_VIEW_BOX = '0 0 120 120';

/** The attributes of one SVG path for each part. */
export const WREN_SHAPES = {
  legs: line('M55 97v12m-3.5 0h9M69 97v12m-3.5 0h9', WING, 2.8),
  tail: { d: 'M24 68C19 54 11 41 10.5 25C10.3 14 27 9 31 19C35.5 31 39 45 47 56Z', fill: WING },
  tailBars: line('M16.5 27l10-3.3M19 36.5l10.5-3.5M22.5 46l10.5-3.7', BARRING, 2.2),
  beak: { d: 'M96 46.5l15 2.3c1.3.3 1.4 1.6.1 2.1L97 55.5Z', fill: BEAK },
  body: {
    d: 'M24 68C21 57 28 53 35 52C49 50 50 28 74 28C91 28 100 42 100.5 59C101 84 85 100 62 100C42 100 30 87 24 68Z',
    fill: FEATHER,
  },
  breast: {
    d: 'M100.6 57C101.9 84 85 100.3 62 100.3C55 100.3 48.5 98.7 42.7 95.3C61 94 70 85 74.5 74C79 63 88 57 100.6 57Z',
    fill: BREAST,
  },
  wing: {
    d: 'M33 65C42 65 47 58 56 58C64 58 68.5 64 68.5 70C68.5 78 62 84 54 84C43 84 35 77 31.5 67.5C31 66 31.7 65 33 65Z',
    fill: WING,
  },
  wingBars: line('M41.5 70q.5 3.5 3 6M49.5 67.5q0 5.5 3 10M57.5 66q-.3 5 2.3 9.5', BARRING, 2.2),
  brow: line('M70 43q8-6.5 18-3.5', BROW, 2.6),
  cheek: dot(78.5, 56.5, 4.5, CHEEK),
  eye: dot(85, 48, 3.8, EYE),
  glint: dot(86.2, 46.7, 1.2, '#FFFFFF'),
};
