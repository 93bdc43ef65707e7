import { z } from 'zod';

import { defineKind } from '../defineKind.js';
import { calendarDate, recordId, wholeNumber } from '../fields.js';
import { derivedId } from '../ids.js';

export const WEIGHT_G = { min: 300, max: 30_000 };
export const LENGTH_MM = { min: 200, max: 1200 };
export const HEAD_MM = { min: 150, max: 650 };

export const birthMeasurementId = (childId) => derivedId('measurement', childId, 'birth');

const measurement = defineKind({
  name: 'measurement',
  pastFields: ['date'],
  fields: {
    childId: recordId,
    date: calendarDate,
    weightG: wholeNumber(WEIGHT_G, 'validation.weightRange').nullish(),
    lengthMm: wholeNumber(LENGTH_MM, 'validation.lengthRange').nullish(),
    headMm: wholeNumber(HEAD_MM, 'validation.headRange').nullish(),
    syncedToHealth: z.boolean().default(false),
  },
  checks: [
    {
      field: 'weightG',
      message: 'validation.measurementNeeded',
      holds: ({ weightG, lengthMm, headMm }) => (weightG ?? lengthMm ?? headMm) != null,
    },
  ],
});

export const growthKinds = [measurement];
