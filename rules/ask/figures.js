// Which of a child's figures bear on a question.
import { anyOf } from './terms.js';

const MOST_FIGURES = 3;
const OVERVIEW = ['feeds', 'sleepMs', 'nappies'];

// `guides` are those beside which the figure makes sense. `unless` names sharper figures.
const FIGURES = [
  {
    name: 'sleepMs',
    isNamed: anyOf('sleep*, slept, asleep, nap, naps, napp(ed|ing), wakes, waking'),
    guides: ['newborn-sleep', 'naps-wake-windows', 'night-waking', 'settling-bedtime'],
  },
  {
    name: 'breastMs',
    isNamed: anyOf(`(long|minutes|time) .. (at|on) the (breast|boob),
      how long (did|has|have) .. (nurs*|breastfe*)`),
    guides: ['feeding-rhythm', 'milk-supply', 'breastfeeding-latch'],
  },
  {
    name: 'feeds',
    isNamed: anyOf(
      'feed*, fed, breastfe*, nurs(e|es|ed|ing), eat, eats, eating, ate, hungry, boob',
    ),
    guides: ['feeding-rhythm', 'milk-supply', 'bottle-feeding', 'mixed-feeding'],
    unless: ['breastMs'],
  },
  {
    name: 'bottleMl',
    isNamed: anyOf('bottle*, formula, ml, oz, ounces'),
    guides: ['feeding-rhythm', 'milk-supply', 'bottle-feeding', 'mixed-feeding'],
    unless: ['pumpedMl'],
  },
  {
    name: 'pumpedMl',
    isNamed: anyOf('pump*, express, expressing, (i|ive) expressed'),
    guides: ['expressing-storing', 'milk-supply'],
  },
  {
    name: 'wetNappies',
    isNamed: anyOf('wet, wee, wees, weeing, weed, pee, pees, peeing, peed'),
    guides: ['nappy-contents', 'milk-supply'],
  },
  {
    name: 'dirtyNappies',
    isNamed: anyOf('dirty, poo, poos, pooed, pooing, poop*, stool*, constipat*'),
    guides: ['nappy-contents', 'baby-constipation', 'milk-supply'],
  },
  {
    name: 'nappies',
    isNamed: anyOf('nappy, nappies, diaper*'),
    guides: ['nappy-contents', 'milk-supply'],
    unless: ['wetNappies', 'dirtyNappies'],
  },
];

const namesMilk = anyOf('milk, drink*, drank, drunk, intake');

const isAboutAnAdult =
  anyOf(`(i|ive|im|my partner) (only |barely |hardly |cant )?(sleep*|slept|eat*|ate|drink*|drank),
  sleep (do|did|have|should|can) i, my sleep`);

const isAboutSomethingElse = anyOf(`powder, scoop*, water, fridge, freez*, steril*, warm*, teat*,
  buy, pack, cost*, size, wear*, layers`);

const isUnrelatedToTheLog = (question) =>
  isAboutAnAdult(question) || isAboutSomethingElse(question);

const asksForAFigure = anyOf(`how (much|many|long|often|well) .. (did|has|have|was|were)
    (she|he|we|i|they|my|our|baby|the baby|there),
  how (did|has|was) .. (sleep*|slept|feed*|fed|nap*),
  how (much|many|long|often) .. (today|yesterday|week|last night|so far),
  (average|total) .. (today|yesterday|week), (her|his|babys|our|my) (daily |weekly )?(average|total),
  sleep* (enough|too much|too little), (enough|how much|how many hours of) sleep,
  how (much|many hours) (should|does|do) .. sleep, how much formula,
  how much should (she|he|my baby|the baby|baby) (be )?drink*,
  (the|my|our|her|his) (log|logs|figures|numbers|stats), logged,
  ^(sleep|naps|feeds|bottles|nappies) (today|yesterday|this week|last night)`);

const asksForAnOverview = anyOf(`summary, summarise, summarize, overview, sum up, recap,
  how (was|has|did|is) (her|his|our|the|this|my babys) (week|day)`);

const asksHowBabyIs = anyOf(
  '(how is|hows) (she|he|(my |our |the )?baby) (doing|getting on)[?.! ]{0,5}$',
);

/** Times of day are never sent, so the answer has to point to Today. */
export const asksForATime = anyOf(`(when|what time) (was|did) .. last,
  (when|whens|what time) .. next (feed|nap|sleep|bottle|nappy), how long (ago|since)`);

export const asksAboutAnAmount = anyOf(`how (much|often), how many .. (nappies|poos|feeds),
  enough, too (much|many|little|few|often)`);

const tellsOfARhythm = anyOf(`how many, a lot, loads, all (the time|day|night|evening), constantly,
  non.?stop, every, only, barely, hardly, less, fewer, more than, short, hasnt, average, hours, days,
  times, pattern, rhythm`);

/** The day that a question is about, if it names one. */
export const periodIn = (question) =>
  ['last night', 'yesterday', 'today'].find((period) => question.toLowerCase().includes(period));

const namedIn = (question, week) => {
  const names = FIGURES.filter(({ isNamed }) => isNamed(question)).map(({ name }) => name);
  if (names.length === 0 && namesMilk(question)) names.push('feeds');
  if (names.includes('feeds') && /how much|enough/i.test(question) && week.totals.bottleMl > 0) {
    names.push('bottleMl');
  }
  return FIGURES.filter(
    ({ name, unless = [] }) =>
      names.includes(name) && !unless.some((other) => names.includes(other)),
  );
};

/** The figures that a question asks for outright: "How much did she sleep this week?" */
export const figuresAskedFor = (question, week) => {
  if (!week || isUnrelatedToTheLog(question)) return [];

  const named = namedIn(question, week).map(({ name }) => name);
  if (asksHowBabyIs(question) && named.length === 0) return OVERVIEW;
  if (asksForAnOverview(question) && named.length === 0) {
    return /day|week/i.test(question) ? OVERVIEW : [];
  }
  const isAsked = [asksForAFigure, asksForATime, asksForAnOverview].some((asks) => asks(question));
  return isAsked ? named.slice(0, MOST_FIGURES) : [];
};

/** The figures that give a guide's advice its bearings: "Is she getting enough milk?" */
export const figuresBeside = (guideId, question, week) => {
  if (!week || isUnrelatedToTheLog(question)) return [];
  if (guideId === 'milk-supply') return ['feeds', 'wetNappies'];
  if (!asksAboutAnAmount(question) && !tellsOfARhythm(question)) return [];

  return namedIn(question, week)
    .filter(({ guides }) => guides.includes(guideId))
    .map(({ name }) => name)
    .slice(0, MOST_FIGURES);
};
