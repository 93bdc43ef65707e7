import { series } from './vaccines.js';
import {
  atMonths,
  atYears,
  between,
  months,
  monthsOfLife,
  weeks,
  weeksOfLife,
  years,
} from './windows.js';

const exam = (number, window, about) => ({
  code: `at-${number}`,
  name: `Check-up ${number}`,
  ...window,
  about,
});

const checkup = {
  edition: 'Eltern-Kind-Pass, the programme of the paper pass',
  hint: 'Childcare benefit depends on proof of the first five. A revised programme is planned for children born from March 2027, so follow your pass where it differs, and for the hip scans.',
  sources: [
    {
      title: 'The pass regulation, § 7: the first five check-ups',
      url: 'https://gesetzefinden.at/bundesrecht/verordnungen/mukipassv/para-7',
    },
    {
      title: 'The pass regulation, § 9: the later check-ups',
      url: 'https://jusline.at/gesetz/mukipassv/paragraf/9',
    },
  ],
  items: [
    exam(1, weeksOfLife(1)),
    exam(2, weeksOfLife(4, 7), 'With an orthopaedic check'),
    exam(3, monthsOfLife(3, 5)),
    exam(4, monthsOfLife(7, 9), 'With an ear, nose and throat check'),
    exam(5, monthsOfLife(10, 14), 'With an eye check'),
    exam(6, monthsOfLife(22, 26), 'With a visit to an eye specialist'),
    exam(7, monthsOfLife(34, 38)),
    exam(8, monthsOfLife(46, 50)),
    exam(9, monthsOfLife(58, 62)),
  ],
};

const FIRST_DOSE = between(weeks(6), months(3), 'From 6 weeks');
const SECOND_YEAR_DOSES = [
  between(years(1), years(2), 'From 1 year'),
  between(months(13), years(2), 'From 13 months'),
];
const PAID = { proviso: 'Recommended, but not free' };

const vaccination = {
  edition: 'Impfplan Österreich 2025/26 and 2026/27, in part',
  hint: 'The plan also recommends protection against RSV (from birth), meningococci (from 2 months) and flu (from 6 months). Ask your paediatrician about these and hepatitis A, and add them here.',
  sources: [
    {
      title: 'Ministry of Health: Impfplan Österreich',
      url: 'https://www.sozialministerium.gv.at/Themen/Gesundheit/Impfen/impfplan.html',
    },
    {
      title: 'City of Vienna: vaccination calendar for babies and toddlers',
      url: 'https://www.wien.gv.at/gesundheit/beratung-vorsorge/impfen/kalender/kleinkinder.html',
    },
    {
      title: 'gesund.at: the changes of October 2025',
      url: 'https://www.gesund.at/daily-doc-news/ausweitung-des-oeffentlichen-impfprogramms/1617',
    },
  ],
  items: [
    series(
      'rotavirus',
      [
        { ...between(weeks(6), weeks(12), 'From 6 weeks'), onlyBefore: weeks(20) },
        { ...between(weeks(10), weeks(16), 'From 10 weeks'), onlyBefore: weeks(24) },
        {
          ...between(weeks(14), weeks(20), 'From 14 weeks'),
          onlyBefore: weeks(32),
          proviso: 'Only with the three-dose brand',
        },
      ],
      {
        hint: 'By brand, two doses before 24 weeks or three before 32, at least 4 weeks apart. The three-dose brand must start by 12 weeks.',
      },
    ),
    series('sixInOne', [
      FIRST_DOSE,
      { ...atMonths(4), gap: weeks(8) },
      { ...atMonths(10, 12), gap: months(6) },
    ]),
    series(
      'pcv',
      [
        FIRST_DOSE,
        { ...between(weeks(14), months(5), 'From 14 weeks'), gap: weeks(8) },
        { ...atMonths(11, 15), gap: months(6) },
      ],
      { hint: 'Babies born before 37 weeks have one dose more. Your paediatrician will say when.' },
    ),
    series(
      'mmr',
      [
        between(months(9), years(1), 'From 9 months'),
        { ...between(years(1), months(15), 'From 1 year'), gap: months(3) },
      ],
      {
        hint: 'The second dose follows 3 months after the first, or from 4 weeks after it if the first came after the first birthday.',
      },
    ),
    series('varicella', SECOND_YEAR_DOSES, PAID),
    series(
      'tbe',
      [
        ...SECOND_YEAR_DOSES,
        {
          ...between(months(18), months(27), 'From 18 months'),
          gap: months(5),
          hint: 'By brand, 5 to 12 or 9 to 12 months after the second dose.',
        },
      ],
      PAID,
    ),
    series('fourInOne', [atYears(5)]),
  ].flat(),
};

export const austria = { checkup, vaccination };
