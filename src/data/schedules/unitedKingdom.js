import { series } from './vaccines.js';
import { atMonths, atWeeks, between, days, months, next, weeks, years } from './windows.js';

const checkup = {
  edition: 'Healthy Child Programme for England, February 2026',
  hint: 'In Scotland, Wales or Northern Ireland, go by your red book and add your own reviews.',
  sources: [
    {
      title: 'GOV.UK: health visiting, ages 0 to 5',
      url: 'https://www.gov.uk/government/publications/delivery-of-the-healthy-child-programme/part-2-health-visiting-ages-0-to-5',
    },
  ],
  items: [
    {
      code: 'gb-newborn',
      name: 'Newborn examination',
      ...between(days(0), days(3), 'Within 72 hours'),
    },
    { code: 'gb-bloodSpot', name: 'Blood spot test', ...between(days(5), days(9), 'At 5–8 days') },
    {
      code: 'gb-newBaby',
      name: 'New baby review',
      ...between(days(10), days(15), 'At 10–14 days'),
    },
    {
      code: 'gb-6w',
      name: '6 to 8 week review',
      about: 'With a second physical examination',
      ...atWeeks(6, 8),
    },
    { code: 'gb-1y', name: '12-month review', ...atMonths(9, 12) },
    { code: 'gb-2y', name: '2-year review', ...between(years(2), months(30), 'At 2–2½ years') },
  ],
};

const babyVisit = (age) => ({ ...atWeeks(age), before: weeks(age + 4) });

const ONE_YEAR = { ...atMonths(12), when: 'At 1 year' };
const PRESCHOOL = { ...atMonths(40), when: 'At 3 years 4 months' };

// The first birth dates that each change to the schedule applies to.
const PRESCHOOL_MMRV = '2022-09-01';
const EIGHTEEN_MONTH_VISIT = '2024-07-01';
const ONE_YEAR_MMRV = '2025-01-01';
// These babies were 12 weeks old on 1 July 2025, when the second MenB dose and PCV swapped places.
const EARLIER_MEN_B = '2025-04-08';

/** For children who are that old on 31 August. */
const fluSeason = (age) => ({
  ...between(
    next('09-01', { ...years(age), days: 1 }),
    next('04-01', { months: 12 * age + 7, days: 1 }),
    'Each autumn from 2 years',
  ),
  doseNo: null,
});

const untilItsEnd = (window) => ({ ...window, onlyBefore: window.before });

const vaccination = {
  edition: 'NHS routine schedule from January 2026',
  hint: 'Babies at higher risk are also offered BCG, early hepatitis B doses or an RSV antibody. Ask your midwife, and add them here.',
  sources: [
    {
      title: 'nidirect: the childhood immunisation programme',
      url: 'https://nidirect.gov.uk/articles/childhood-immunisation-programme',
    },
    {
      title: 'NHS 111 Wales: age limits for the rotavirus vaccine',
      url: 'https://111.wales.nhs.uk/livewell/vaccinations/WhichbabiesRotavirus/',
    },
  ],
  items: [
    series('sixInOne', [
      ...[8, 12, 16].map(babyVisit),
      { ...atMonths(18), bornFrom: EIGHTEEN_MONTH_VISIT },
    ]),
    series('rotavirus', [
      { ...babyVisit(8), onlyBefore: weeks(15) },
      {
        ...babyVisit(12),
        onlyBefore: weeks(24),
        hint: 'Only if the first dose was given before 15 weeks.',
      },
    ]),
    series('menB', [babyVisit(8), babyVisit(12), ONE_YEAR], { bornFrom: EARLIER_MEN_B }),
    series('menB', [babyVisit(8), babyVisit(16), ONE_YEAR], { bornBefore: EARLIER_MEN_B }),
    series('pcv', [babyVisit(16), ONE_YEAR], { bornFrom: EARLIER_MEN_B }),
    series('pcv', [babyVisit(12), ONE_YEAR], { bornBefore: EARLIER_MEN_B }),
    series('hibMenC', [ONE_YEAR], {
      bornBefore: EIGHTEEN_MONTH_VISIT,
      hint: 'A dose of 6-in-1 may be given in its place.',
    }),

    series('mmrv', [ONE_YEAR, atMonths(18)], { bornFrom: ONE_YEAR_MMRV }),
    series('mmr', [ONE_YEAR], { bornFrom: PRESCHOOL_MMRV, bornBefore: ONE_YEAR_MMRV }),
    series('mmrv', [atMonths(18), PRESCHOOL], {
      bornFrom: EIGHTEEN_MONTH_VISIT,
      bornBefore: ONE_YEAR_MMRV,
    }),
    series('mmrv', [PRESCHOOL], { bornFrom: PRESCHOOL_MMRV, bornBefore: EIGHTEEN_MONTH_VISIT }),
    series('mmr', [ONE_YEAR, PRESCHOOL], { bornBefore: PRESCHOOL_MMRV }),
    series(
      'mmrv',
      [untilItsEnd(between({ fixedDate: '2026-11-01' }, { fixedDate: '2028-04-01' }, 'Catch-up'))],
      {
        bornFrom: '2020-01-01',
        bornBefore: PRESCHOOL_MMRV,
        proviso: 'If not yet protected against chickenpox',
      },
    ),

    series('fourInOne', [PRESCHOOL]),
    series('flu', [2, 3, 4].map(fluSeason).map(untilItsEnd)),
  ].flat(),
};

export const unitedKingdom = { checkup, vaccination };
