import { OCTOBER_TO_MARCH, series } from './vaccines.js';
import { atMonths, atYears, between, days, months, next, weeks, years } from './windows.js';

const FIRST_WEEK = between(days(0), weeks(1), 'In the first week');

const monthCheck = (count) => ({
  code: `ch-${count}m`,
  name: `${count}-month check`,
  ...atMonths(count),
});

const yearCheck = (count) => ({
  code: `ch-${count}y`,
  name: `${count}-year check`,
  ...atYears(count),
  before: months(12 * count + 3),
});

const checkup = {
  edition: 'The usual paediatric check-ups, as of January 2027',
  hint: 'These ages are a guide. Your paediatrician sets the dates.',
  sources: [
    {
      title: 'swissmom: the check-ups at the paediatrician’s',
      url: 'https://www.swissmom.ch/baby/medizinisches/beim-kinderarzt/die-vorsorgeuntersuchungen/',
    },
    {
      title: 'Praxis am Lindberg: check-ups by age',
      url: 'https://www.praxisamlindberg.ch/angebot/vorsorge-untersuchungen/',
    },
  ],
  items: [
    { code: 'ch-newborn', name: 'Newborn check', ...FIRST_WEEK },
    ...[1, 2, 4, 6].map(monthCheck),
    { ...monthCheck(9), proviso: 'Optional at some practices' },
    ...[12, 18].map(monthCheck),
    yearCheck(2),
    { ...yearCheck(3), proviso: 'Optional at some practices' },
    yearCheck(4),
  ],
};

const RSV = { bornFrom: '2024-04-01', onlyBefore: next('04-01', days(1)) };
const SUPPLEMENTARY = { proviso: 'Supplementary' };

const vaccination = {
  edition: 'Swiss vaccination plan 2026',
  hint: 'For a baby born early, ask your paediatrician whether the dates differ.',
  sources: [
    {
      title: 'Federal Office of Public Health: chickenpox and MMRV',
      url: 'https://www.bag.admin.ch/de/windpocken-guertelrose',
    },
    {
      title: 'Swissdocu: the supplementary vaccinations',
      url: 'https://www.swissdocu.ch/de/news/103-pharmazie/2505-schweizerischer-impfplan-2024',
    },
    {
      title: 'Pädiatrie Schweiz: protection against RSV',
      url: 'https://www.paediatrieschweiz.ch/news/rsv-impfung',
    },
  ],
  items: [
    series('rsv', [FIRST_WEEK], {
      ...RSV,
      bornInMonths: OCTOBER_TO_MARCH,
      hint: 'Usually not needed after an RSV vaccination in pregnancy.',
    }),
    series('rsv', [between(next('10-01'), next('11-01'), 'In the first October')], {
      ...RSV,
      bornInMonths: [4, 5, 6, 7, 8, 9],
    }),
    series('sixInOne', [atMonths(2), atMonths(4), atMonths(12)]),
    series('pcv', [atMonths(2), atMonths(4), atMonths(12)]),
    series(
      'rotavirus',
      [
        { ...atMonths(2), onlyBefore: weeks(20) },
        { ...atMonths(4), onlyBefore: weeks(24) },
      ],
      { ...SUPPLEMENTARY, hint: 'Both doses come before 24 weeks, at least 4 weeks apart.' },
    ),
    series('menB', [atMonths(3), atMonths(5), atMonths(12, 18)], {
      ...SUPPLEMENTARY,
      onlyBefore: years(5),
    }),
    series('mmrv', [atMonths(9), atMonths(12)]),
    series('menAcwy', [atMonths(12, 18)], {
      ...SUPPLEMENTARY,
      hint: 'One or two doses, by brand.',
    }),
    series('fourInOne', [atYears(4, 7)]),
  ].flat(),
};

export const switzerland = { checkup, vaccination };
