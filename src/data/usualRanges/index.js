// What is usual at each age, for the figures of a day's summary. A row holds until `untilDays`, and
// its guide has the sources. A row without `text` has no figure that public guidance agrees on.
const feeds = [
  {
    untilDays: 42,
    guideId: 'feeding-rhythm',
    text: 'In the first weeks, babies usually have 8 to 12 feeds in 24 hours, unevenly spaced.',
  },
  {
    untilDays: 183,
    guideId: 'feeding-rhythm',
    text: 'Over the first months, formula-fed babies usually settle to a feed every 3 to 4 hours. Breastfed babies vary more.',
  },
  {
    untilDays: 365,
    guideId: 'feeding-rhythm',
    text: 'From 6 to 12 months, most babies have 5 or 6 milk feeds or meals a day.',
  },
  {
    untilDays: 1096,
    guideId: 'drinks-cups',
    text: 'After the first birthday, meals provide more and more, and the number of milk feeds varies widely.',
  },
];

const bottleMl = [
  {
    untilDays: 7,
    guideId: 'bottle-feeding',
    text: 'In the first days, a baby who has only formula usually takes 30 to 60 ml every two or three hours.',
  },
  {
    untilDays: 183,
    guideId: 'bottle-feeding',
    text: 'Until 6 months, a rough guide for a baby who has only formula is 150 to 200 ml a day for each kilo of body weight.',
  },
  {
    untilDays: 365,
    guideId: 'bottle-feeding',
    text: 'From 6 months there is no single usual amount, because milk slowly gives way to food.',
  },
  { untilDays: 1096, guideId: 'drinks-cups' },
];

const breastMs = [
  {
    untilDays: 1096,
    guideId: 'feeding-rhythm',
    text: 'A breastfeed can take from a few minutes to well over half an hour, so time says little about the amount.',
  },
];

const sleepMs = [
  {
    untilDays: 91,
    guideId: 'newborn-sleep',
    text: 'In the first three months, babies usually sleep 14 to 17 hours in every 24, and some as little as 11 or as much as 19.',
  },
  {
    untilDays: 122,
    guideId: 'naps-wake-windows',
    text: 'At 3 months, babies usually sleep 14 to 17 hours in every 24, and some as little as 11 or as much as 19.',
  },
  {
    untilDays: 365,
    guideId: 'naps-wake-windows',
    text: 'From 4 to 11 months, babies usually sleep 12 to 16 hours a day with naps, and some as little as 10 or as much as 18.',
  },
  {
    untilDays: 1096,
    guideId: 'naps-wake-windows',
    text: 'At 1 and 2 years, children usually sleep 11 to 14 hours a day with naps, and some as little as 9 or as much as 16.',
  },
];

const aboutNappies = (untilDays, text) => ({ untilDays, guideId: 'nappy-contents', text });

// The day of the birth is day 1, and an age of 0 days.
const wetNappies = [
  aboutNappies(2, 'On days 1 and 2, expect one or two wet nappies a day.'),
  aboutNappies(4, 'On days 3 and 4, expect three wet nappies a day.'),
  aboutNappies(6, 'On days 5 and 6, expect five wet nappies a day.'),
  aboutNappies(183, 'From the end of the first week, expect six or more wet nappies a day.'),
  aboutNappies(1096),
];

const dirtyNappies = [
  aboutNappies(2, 'On days 1 and 2, expect at least one black, sticky poo a day.'),
  aboutNappies(42, 'In the early weeks, a breastfed baby usually has two or more poos a day.'),
  aboutNappies(
    183,
    'After about 6 weeks it varies widely, and a breastfed baby may go several days between soft poos.',
  ),
  aboutNappies(1096),
];

const pumpedMl = [{ untilDays: 1096, guideId: 'expressing-storing' }];

export const usualRanges = {
  feeds,
  bottleMl,
  breastMs,
  sleepMs,
  nappies: wetNappies,
  wetNappies,
  dirtyNappies,
  pumpedMl,
};
