import { buildingUp } from './buildingUp.js';
import { firstDays } from './firstDays.js';
import { reconnecting } from './reconnecting.js';
import { strength } from './strength.js';

/** `fromWeek` is in completed weeks since the birth. After a caesarean each stage starts later. */
export const exerciseStages = [
  {
    id: 'first-days',
    title: 'Rest and breathe',
    summary: 'Small movements that you can do in bed. Rest counts as recovery too.',
    fromWeek: { standard: 0, caesarean: 0 },
  },
  {
    id: 'reconnecting',
    title: 'Reconnect',
    summary: 'Wake up the deep tummy muscles and hold a little longer.',
    fromWeek: { standard: 2, caesarean: 4 },
  },
  {
    id: 'building-up',
    title: 'Build up',
    summary: 'Add your hips and back, once your postnatal check has gone well.',
    fromWeek: { standard: 6, caesarean: 12 },
  },
  {
    id: 'strength',
    title: 'Everyday strength',
    summary:
      'On your feet, for lifting and carrying. Leave running and jumping until these feel easy.',
    fromWeek: { standard: 12, caesarean: 16 },
  },
];

/**
 * `timer` drives the guide: each round is a hold and a release, with the words to show for them.
 * No text mentions a baby, since the reader may have lost hers.
 */
export const exercises = [...firstDays, ...reconnecting, ...buildingUp, ...strength];

export const exerciseSources = [
  {
    title: 'Moving Medicine: Activity 0 to 2 weeks after birth',
    url: 'https://movingmedicine.ac.uk/evidence/0-2-weeks-post-natal-physical-activity-recommendations/',
  },
  {
    title: 'Moving Medicine: Activity 2 to 4 weeks after birth',
    url: 'https://movingmedicine.ac.uk/evidence/2-4-weeks-post-natal-physical-activity-recommendations/',
  },
  {
    title: 'NHS My Joint Health Hub: Returning to exercise',
    url: 'https://myjointhealthhub.bnssg.nhs.uk/?p=916',
  },
  {
    title: 'The Portland Hospital: Postnatal physiotherapy exercises',
    url: 'https://www.mybaba.com/physiotherapy-postnatal-exercises/',
  },
];
