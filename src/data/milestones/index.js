/**
 * The six milestones of the WHO Motor Development Study (Acta Paediatrica 2006, supplement 450).
 * A window runs from the 1st to the 99th percentile of healthy children, in months.
 */
export const motorMilestones = [
  {
    id: 'sits',
    title: 'Sits without support',
    hint: 'Upright for ten seconds or so, with no hands',
    window: { fromMonths: 3.8, toMonths: 9.2 },
  },
  {
    id: 'stands-with-help',
    title: 'Stands holding on',
    hint: 'On both feet, with hands on the furniture',
    window: { fromMonths: 4.8, toMonths: 11.4 },
  },
  {
    id: 'crawls',
    title: 'Crawls on hands and knees',
    hint: 'Some healthy children skip this altogether',
    window: { fromMonths: 5.2, toMonths: 13.5 },
  },
  {
    id: 'walks-with-help',
    title: 'Walks holding on',
    hint: 'About five steps along the sofa',
    window: { fromMonths: 5.9, toMonths: 13.7 },
  },
  {
    id: 'stands-alone',
    title: 'Stands alone',
    hint: 'Ten seconds or so, touching nothing',
    window: { fromMonths: 6.9, toMonths: 16.9 },
  },
  {
    id: 'walks-alone',
    title: 'Walks alone',
    hint: 'About five steps with nothing to hold',
    window: { fromMonths: 8.2, toMonths: 17.6 },
  },
];

/** Moments to keep. WHO gives no window for these, so none is shown. */
export const firsts = [
  { id: 'smile', title: 'First smile', hint: 'The one that was meant for you' },
  { id: 'laugh', title: 'First laugh', hint: 'Out loud, however briefly' },
  { id: 'grab', title: 'First grab', hint: 'Saw it, reached for it, got it' },
  { id: 'roll', title: 'First roll', hint: 'Either way, and accidents count' },
  { id: 'taste', title: 'First taste of food', hint: 'Even if it came straight back out' },
  { id: 'tooth', title: 'First tooth', hint: 'Often felt before it is seen' },
  { id: 'wave', title: 'First wave', hint: 'Usually just after the visitor has left' },
  { id: 'point', title: 'First point', hint: 'One finger, and a look to see if you saw' },
  { id: 'word', title: 'First word', hint: 'Any sound that always means the same thing' },
  { id: 'two-words', title: 'First two words together', hint: 'Such as “more milk”' },
  { id: 'jump', title: 'First jump', hint: 'Both feet off the ground at once' },
];

export const milestones = [...motorMilestones, ...firsts];
