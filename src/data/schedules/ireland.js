import { series } from './vaccines.js';
import {
  atMonths,
  atWeeks,
  atYears,
  between,
  days,
  months,
  next,
  weeks,
  years,
} from './windows.js';

const checkup = {
  edition: 'HSE child health checks, as of January 2027',
  sources: [
    {
      title: 'Citizens Information: health services for pre-school children',
      url: 'https://citizensinformation.ie/en/health/health-services/children-s-health/health-services-for-preschool-children',
    },
    {
      title: 'HSE: health checks from 6 to 12 months',
      url: 'https://www2.hse.ie/babies-children/checks-milestones/health-checks/6-12-months/',
    },
  ],
  items: [
    {
      code: 'ie-newborn',
      name: 'Newborn examination',
      ...between(days(0), days(3), 'Within 72 hours'),
    },
    {
      code: 'ie-nurse',
      name: 'Public health nurse’s visit',
      ...between(days(1), weeks(1), 'Within 3 days of coming home'),
    },
    { code: 'ie-2w', name: '2-week GP check', ...atWeeks(2) },
    { code: 'ie-6w', name: '6-week GP check', ...atWeeks(6) },
    { code: 'ie-3m', name: '3-month check', ...atMonths(3) },
    { code: 'ie-9m', name: '9 to 11 month check', ...atMonths(9, 11) },
    { code: 'ie-21m', name: '21 to 24 month check', ...atMonths(21, 24) },
    { code: 'ie-46m', name: '46 to 48 month check', ...atMonths(46, 48) },
    { code: 'ie-school', name: 'School hearing and sight check', ...atYears(4, 5) },
  ],
};

const NEW_SCHEDULE = { bornFrom: '2024-10-01' };
const OLD_SCHEDULE = { bornBefore: NEW_SCHEDULE.bornFrom };

const RSV = {
  bornFrom: '2024-09-01',
  onlyBefore: next('03-01', days(1)),
  hint: 'The HSE announces this offer each year. Ask your midwife or GP about this season’s.',
};

const vaccination = {
  edition: 'HSE childhood schedule, with the changes for births from October 2024',
  hint: 'Ask your GP about the flu vaccine each autumn.',
  sources: [
    {
      title: 'HSE: the immunisation schedule',
      url: 'https://www.hse.ie/eng/health/immunisation/pubinfo/pcischedule/immschedule/immunisation%20schedule.html',
    },
    {
      title: 'Medical Independent: the changes of October 2024',
      url: 'https://medicalindependent.ie/nursing-in-practice-ireland/nipi-news/hse-adds-chickenpox-vaccine-to-childhood-immunisation-schedule',
    },
    {
      title: 'HPSC: RSV immunisation for babies',
      url: 'https://www.hpsc.ie/a-z/respiratory/respiratorysyncytialvirus/immunisation/frequentlyaskedquestions',
    },
  ],
  items: [
    series('rsv', [between(days(0), weeks(1), 'Before leaving hospital')], {
      ...RSV,
      bornInMonths: [9, 10, 11, 12, 1, 2],
    }),
    series('rsv', [between(next('09-01'), next('10-01'), 'In the first September')], {
      ...RSV,
      bornInMonths: [3, 4, 5, 6, 7, 8],
    }),
    series('sixInOne', [
      atMonths(2),
      atMonths(4),
      atMonths(6),
      { ...atMonths(13), ...NEW_SCHEDULE },
    ]),
    series('menB', [atMonths(2), atMonths(4), atMonths(12)], { onlyBefore: years(2) }),
    series('pcv', [atMonths(2), atMonths(6), atMonths(13)]),
    series('rotavirus', [atMonths(2), atMonths(4)], { onlyBefore: months(8) }),
    series('mmr', [atMonths(12), atYears(4, 5)]),
    series('varicella', [atMonths(12)], NEW_SCHEDULE),
    series('menC', [atMonths(13)], NEW_SCHEDULE),
    series('menC', [atMonths(6)], OLD_SCHEDULE),
    series('hibMenC', [atMonths(13)], OLD_SCHEDULE),
    series('fourInOne', [atYears(4, 5)]),
  ].flat(),
};

export const ireland = { checkup, vaccination };
