import { useTheme } from 'react-native-paper';

export const usePalette = () => useTheme().palette;

export const useTone = (tone) => usePalette().tones[tone];

/** The colour for text or an icon: 'text', 'muted' or the name of a tone. */
export const useInk = (tone) => {
  const palette = usePalette();
  return palette.tones[tone]?.ink ?? palette[tone];
};
