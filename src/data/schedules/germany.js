import { OCTOBER_TO_MARCH, series } from './vaccines.js';
import {
  atMonths,
  atYears,
  between,
  days,
  daysOfLife,
  months,
  monthsOfLife,
  next,
  weeks,
  weeksOfLife,
  years,
} from './windows.js';

/** `onlyBefore` is the end of the official tolerance. */
const exam = (name, window, onlyBefore) => ({ code: `de-${name}`, name, ...window, onlyBefore });

const checkup = {
  edition: 'U1 to U9 of the yellow booklet (Kinderuntersuchungsheft), as of January 2027',
  sources: [
    {
      title: 'Techniker Krankenkasse: age limits and tolerances of the U check-ups',
      url: 'https://tk.de/techniker/versicherung/tk-leistungen/leistungen-fuer-kinder-und-jugendliche/frueherkennungsuntersuchungen-kind-jugend/altersgrenze-toleranzgrenze-frueherkennung-kinder-jugendliche-2008078',
    },
  ],
  items: [
    exam('U1', between(days(0), days(1), 'At birth'), days(1)),
    exam('U2', daysOfLife(3, 10), days(14)),
    { ...exam('U3', weeksOfLife(4, 5), weeks(8)), about: 'With a scan of the hips' },
    exam('U4', monthsOfLife(3, 4), { months: 4, days: 15 }),
    exam('U5', monthsOfLife(6, 7), months(8)),
    exam('U6', monthsOfLife(10, 12), months(14)),
    exam('U7', monthsOfLife(21, 24), months(27)),
    exam('U7a', monthsOfLife(34, 36), months(38)),
    exam('U8', monthsOfLife(46, 48), months(50)),
    exam('U9', monthsOfLife(60, 64), months(66)),
  ],
};

const RSV = { bornFrom: '2024-04-01', onlyBefore: next('04-01', days(1)) };
const SECOND_DOSE = { ...atMonths(4), gap: weeks(8) };
const FINAL_DOSE = { ...atMonths(11), gap: months(6) };
const PRETERM_DOSES = [atMonths(2), atMonths(3), atMonths(4), FINAL_DOSE];
const PRETERM = { forPreterm: true, hint: 'Babies born before 37 weeks have one dose more.' };

const vaccination = {
  edition: 'STIKO recommendations 2026',

  sources: [
    {
      title: 'Robert Koch Institute: the 6-in-1 at 2, 4 and 11 months',
      url: 'https://www.rki.de/DE/Content/Infekt/EpidBull/Archiv/2020/26/Tabelle.html?nn=2371176',
    },
    {
      title: 'Deutsche Apotheker Zeitung: the STIKO calendar, as of 2024',
      url: 'https://deutsche-apotheker-zeitung.de/news/artikel/2024/05/02/impfen-was-wann-wen',
    },
    {
      title: 'NaLI: the meningococcal recommendation of October 2025',
      url: 'https://www.nali-impfen.de/infos-service/nachrichten/artikel/stiko-neue-empfehlung-zur-meningokokkenimpfung',
    },
    {
      title: 'KV Berlin: the 6-in-1 doses for term and preterm babies',
      url: 'https://www.kvberlin.de/fuer-praxen/aktuelles/praxis-news/detailansicht/pn201112',
    },
  ],
  items: [
    series('rsv', [between(days(0), days(10), 'Soon after birth')], {
      ...RSV,
      bornInMonths: OCTOBER_TO_MARCH,
    }),
    series('rsv', [between(next('09-01'), next('12-01'), 'In the first autumn')], {
      ...RSV,
      bornInMonths: [4, 5, 6, 7, 8],
    }),
    series('rsv', [between(days(0), next('12-01'), 'In the first autumn')], {
      ...RSV,
      bornInMonths: [9],
    }),
    series(
      'rotavirus',
      [
        { ...between(weeks(6), weeks(12), 'From 6 weeks'), onlyBefore: weeks(12) },
        { ...between(weeks(10), weeks(16), 'From 10 weeks'), onlyBefore: weeks(24) },
        { ...atMonths(4), onlyBefore: weeks(32), proviso: 'Only with the three-dose brand' },
      ],
      {
        hint: 'By brand, two doses before 24 weeks or three before 32. The first is given by 12 weeks.',
      },
    ),
    series('sixInOne', [atMonths(2), SECOND_DOSE, FINAL_DOSE], { forPreterm: false }),
    series('sixInOne', PRETERM_DOSES, PRETERM),
    series('pcv', [atMonths(2), SECOND_DOSE, FINAL_DOSE], {
      forPreterm: false,
      onlyBefore: years(2),
    }),
    series('pcv', PRETERM_DOSES, { ...PRETERM, onlyBefore: years(2) }),
    series('menB', [atMonths(2), SECOND_DOSE, { ...atMonths(12), gap: months(6) }], {
      onlyBefore: years(5),
    }),
    series('mmr', [atMonths(11), atMonths(15)]),
    series('varicella', [atMonths(11), atMonths(15)]),
    series('threeInOne', [atYears(5, 6)]),
  ].flat(),
};

export const germany = { checkup, vaccination };
