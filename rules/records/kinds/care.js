import { z } from 'zod';

import { DAY } from '../../time/index.js';
import { defineKind } from '../defineKind.js';
import {
  endsAfterStart,
  instant,
  NAME_LENGTH,
  note,
  recordId,
  requiredText,
  wholeNumber,
} from '../fields.js';

export const BOTTLE_ML = { min: 1, max: 400 };
export const PUMPED_ML = { min: 1, max: 1000 };
export const TEMPERATURE_C = { min: 30, max: 43 };
export const LONGEST_ENTRY = DAY;
export const SIDES = ['left', 'right'];
export const SIDE_CHOICES = [...SIDES, 'both'];
export const MILK_TYPES = ['breast', 'formula'];

const MOST_FOODS = 20;

const timeOnSide = wholeNumber({ min: 0, max: LONGEST_ENTRY }, 'validation.minutes');

const needs = (type, field, message) => ({
  field,
  message,
  holds: (event) => event.type !== type || Boolean(event[field]),
});

const amountWithin = (type, { min, max }, message) => ({
  field: 'amountMl',
  message,
  holds: (event) =>
    event.type !== type ||
    event.amountMl == null ||
    (event.amountMl >= min && event.amountMl <= max),
});

const careEvent = defineKind({
  name: 'careEvent',
  historyField: 'startAt',
  pastFields: ['startAt', 'endAt'],
  fields: {
    childId: recordId,
    type: z.enum(['breast', 'bottle', 'nappy', 'sleep', 'pump', 'solids', 'temperature', 'note']),
    startAt: instant,
    endAt: instant.nullish(),
    note,

    side: z.enum(SIDE_CHOICES).nullish(),
    // The side in use while the timer runs, and afterwards the one that the feed ended on.
    lastSide: z.enum(SIDES).nullish(),
    leftMs: timeOnSide.nullish(),
    rightMs: timeOnSide.nullish(),
    // When the stretch that is not yet in leftMs or rightMs began. Empty while paused.
    sideSince: instant.nullish(),

    amountMl: z.int('validation.amount').nullish(),
    milkType: z.enum(MILK_TYPES).nullish(),
    nappy: z.enum(['wet', 'dirty', 'both']).nullish(),
    foods: z.array(requiredText(NAME_LENGTH)).max(MOST_FOODS, 'validation.tooManyFoods').nullish(),
    firstTries: z.array(requiredText(NAME_LENGTH)).max(MOST_FOODS).nullish(),
    temperatureC: z
      .number('validation.temperatureRange')
      .min(TEMPERATURE_C.min, 'validation.temperatureRange')
      .max(TEMPERATURE_C.max, 'validation.temperatureRange')
      .nullish(),

    // Also in the envelope. Forms need it here, since an imported entry never runs.
    importId: recordId.nullish(),
  },
  checks: [
    endsAfterStart,
    {
      field: 'endAt',
      message: 'validation.entryTooLong',
      holds: ({ startAt, endAt }) => endAt == null || endAt - startAt <= LONGEST_ENTRY,
    },
    needs('bottle', 'amountMl', 'validation.bottleRange'),
    amountWithin('bottle', BOTTLE_ML, 'validation.bottleRange'),
    amountWithin('pump', PUMPED_ML, 'validation.pumpedRange'),
    needs('nappy', 'nappy', 'validation.choiceNeeded'),
    needs('temperature', 'temperatureC', 'validation.temperatureRange'),
    needs('note', 'note', 'validation.required'),
  ],
});

export const careKinds = [careEvent];
