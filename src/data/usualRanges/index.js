// What is usual at each age, for the figures of a day's summary. A row holds until `untilDays`, and
// its guide has the sources. A row without `text` has no figure that public guidance agrees on.
// `statedIn` lists the guides whose short answer says the same, so that it is not said twice.

// The passage quoted under a figure, known by a phrase from it.
const HUNGER_CUES = { guideId: 'feeding-rhythm', phrase: 'Early hunger cues' };
const APPETITE = { guideId: 'bottle-feeding', phrase: 'Appetite changes' };
const TODDLER_MILK = { guideId: 'drinks-cups', phrase: 'fills up on milk' };
const PUMPING = { guideId: 'expressing-storing', phrase: 'Amounts grow with practice' };
const NEWBORN_SLEEP = { guideId: 'newborn-sleep', phrase: 'A newborn commonly sleeps' };
const TIRED_SIGNS = { guideId: 'naps-wake-windows', phrase: 'Tired signs in a young baby' };
const WEE = { guideId: 'nappy-contents', phrase: 'how a heavy wet nappy feels' };
const POO = { guideId: 'nappy-contents', phrase: 'Breastfed poo is runny' };

const feeds = [
  {
    untilDays: 42,
    ...HUNGER_CUES,
    statedIn: ['feeding-rhythm'],
    text: 'In the first weeks, babies usually have 8 to 12 feeds in 24 hours, unevenly spaced.',
  },
  {
    untilDays: 183,
    ...HUNGER_CUES,
    text: 'Over the first months, formula-fed babies usually settle to a feed every 3 to 4 hours. Breastfed babies vary more.',
  },
  {
    untilDays: 365,
    ...HUNGER_CUES,
    text: 'From 6 to 12 months, most babies have 5 or 6 milk feeds or meals a day.',
  },
  {
    untilDays: 1096,
    ...TODDLER_MILK,
    text: 'After the first birthday, meals provide more and more, and the number of milk feeds varies widely.',
  },
];

const bottleMl = [
  {
    untilDays: 7,
    ...APPETITE,
    text: 'In the first days, a baby who has only formula usually takes 30 to 60 ml every two or three hours.',
  },
  {
    untilDays: 183,
    ...APPETITE,
    text: 'Until 6 months, a rough guide for a baby who has only formula is 150 to 200 ml a day for each kilo of body weight.',
  },
  {
    untilDays: 365,
    ...APPETITE,
    text: 'From 6 months there is no single usual amount, because milk slowly gives way to food.',
  },
  { untilDays: 1096, ...TODDLER_MILK },
];

const breastMs = [
  {
    untilDays: 1096,
    ...HUNGER_CUES,
    text: 'A breastfeed can take from a few minutes to well over half an hour, so time says little about the amount.',
  },
];

const sleepMs = [
  {
    untilDays: 91,
    ...NEWBORN_SLEEP,
    statedIn: ['newborn-sleep'],
    text: 'In the first three months, babies usually sleep 14 to 17 hours in every 24, and some as little as 11 or as much as 19.',
  },
  {
    untilDays: 122,
    ...TIRED_SIGNS,
    text: 'At 3 months, babies usually sleep 14 to 17 hours in every 24, and some as little as 11 or as much as 19.',
  },
  {
    untilDays: 365,
    ...TIRED_SIGNS,
    text: 'From 4 to 11 months, babies usually sleep 12 to 16 hours a day with naps, and some as little as 10 or as much as 18.',
  },
  {
    untilDays: 1096,
    ...TIRED_SIGNS,
    text: 'At 1 and 2 years, children usually sleep 11 to 14 hours a day with naps, and some as little as 9 or as much as 16.',
  },
];

// The day of the birth is day 1, and an age of 0 days.
const wetNappies = [
  { untilDays: 2, ...WEE, text: 'On days 1 and 2, expect one or two wet nappies a day.' },
  { untilDays: 4, ...WEE, text: 'On days 3 and 4, expect at least three wet nappies a day.' },
  { untilDays: 6, ...WEE, text: 'On days 5 and 6, expect at least five wet nappies a day.' },
  {
    untilDays: 183,
    ...WEE,
    text: 'From the end of the first week, expect six or more wet nappies a day.',
    statedIn: ['nappy-contents', 'milk-supply'],
  },
  { untilDays: 1096, ...WEE },
];

const dirtyNappies = [
  { untilDays: 2, ...POO, text: 'On days 1 and 2, expect at least one black, sticky poo a day.' },
  {
    untilDays: 42,
    ...POO,
    text: 'In the early weeks, a breastfed baby usually has two or more poos a day.',
  },
  {
    untilDays: 183,
    ...POO,
    text: 'After about 6 weeks it varies widely, and a breastfed baby may go several days between soft poos.',
  },
  { untilDays: 1096, ...POO },
];

const pumpedMl = [{ untilDays: 1096, ...PUMPING }];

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
