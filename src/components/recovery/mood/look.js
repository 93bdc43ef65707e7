export const MOOD_ICONS = {
  1: 'sentiment-very-dissatisfied',
  2: 'sentiment-dissatisfied',
  3: 'sentiment-neutral',
  4: 'sentiment-satisfied-alt',
  5: 'sentiment-very-satisfied',
};
