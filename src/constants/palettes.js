// A tone is `ink` for text and icons, `soft` behind them, and `fill` with `onFill` for solid shapes.
const lightTone = (ink, soft) => ({ ink, soft, fill: ink, onFill: '#FFFFFF' });

// Solid shapes stay deep in the dark, so that nothing glares at night.
const darkTone = (ink, soft, fill) => ({ ink, soft, fill, onFill: '#F4F3FA' });

export const LIGHT = {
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
    coral: lightTone('#AD4A16', '#FEEFE5'),
    teal: lightTone('#0F717A', '#E2F5F6'),
    danger: lightTone('#B3261E', '#FDECEA'),
    neutral: lightTone('#566078', '#EEF0F6'),
  },
};

export const DARK = {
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
    coral: darkTone('#F5AE85', '#472F24', '#85411B'),
    teal: darkTone('#7CD1D8', '#1C3A44', '#175E66'),
    danger: darkTone('#FFA69E', '#4A272B', '#96302A'),
    neutral: darkTone('#B9BED4', '#32354D', '#454A68'),
  },
};
