import { finalWeeks } from './finalWeeks.js';
import { firstTrimester } from './firstTrimester.js';
import { secondTrimester } from './secondTrimester.js';
import { thirdTrimester } from './thirdTrimester.js';

/**
 * Weeks 4 to 42, in completed weeks: 26+0 to 26+6 is week 26. Sizes are rounded averages, measured
 * from head to bottom until week 19 and from head to heel after that. A to-do's `code` is part of
 * the id of its tick, so it never changes.
 */
export const pregnancyWeeks = [
  ...firstTrimester,
  ...secondTrimester,
  ...thirdTrimester,
  ...finalWeeks,
];

export const HEAD_TO_HEEL_FROM_WEEK = 20;

export const pregnancyWeekSources = [
  {
    title: 'NHS: Week-by-week guide to pregnancy',
    url: 'https://www.nhs.uk/start4life/pregnancy/week-by-week/1st-trimester/week-6/',
  },
  {
    title: 'HSE: 9 to 12 weeks pregnant',
    url: 'https://www2.hse.ie/wellbeing/child-health/9-to-12-weeks-pregnant.html',
  },
  {
    title: 'HSE: 13 to 16 weeks pregnant',
    url: 'https://www2.hse.ie/pregnancy-birth/baby-development-pregnancy-stages/stages/13-16-weeks/',
  },
  {
    title: 'HSE: 21 to 24 weeks pregnant',
    url: 'https://www2.hse.ie/pregnancy-birth/baby-development-pregnancy-stages/stages/21-24-weeks/',
  },
  {
    title: 'HSE: 25 to 28 weeks pregnant',
    url: 'https://www2.hse.ie/pregnancy-birth/baby-development-pregnancy-stages/stages/25-28-weeks/',
  },
  {
    title: 'HSE: Your baby’s movements',
    url: 'https://www2.hse.ie/pregnancy-birth/baby-development-pregnancy-stages/baby-development/babys-movements',
  },
  {
    title: 'NHS 111 Wales: 37 to 40 weeks',
    url: 'https://111.wales.nhs.uk/livewell/pregnancy/37to40weeks/',
  },
  {
    title: 'NHS 111 Wales: 40 weeks and over',
    url: 'https://111.wales.nhs.uk/livewell/pregnancy/40weeksover/',
  },
  {
    title: 'FirstCry Parenting: Average length and weight by week',
    url: 'https://parenting.firstcry.com/articles/foetal-growth-chart-week-by-week-length-weight/',
  },
];
