import { z } from 'zod';

import { MINUTES_PER_DAY } from '../../time/index.js';
import { defineKind } from '../defineKind.js';
import {
  calendarDate,
  instant,
  NAME_LENGTH,
  note,
  recordId,
  requiredText,
  text,
  wholeNumber,
} from '../fields.js';

export const MOST_DAILY_DOSES = 6;

const clockMinutes = wholeNumber({ min: 0, max: MINUTES_PER_DAY - 1 }, 'validation.timeNeeded');

// In the parent's own words: the app neither reads nor suggests an amount.
const dose = text(NAME_LENGTH).nullish();

const medication = defineKind({
  name: 'medication',
  fields: {
    childId: recordId,
    name: requiredText(NAME_LENGTH),
    dose,
    // The planned time of each daily dose. None means "as needed".
    times: z
      .array(clockMinutes)
      .max(MOST_DAILY_DOSES, 'validation.invalid')
      .refine((times) => new Set(times).size === times.length, 'validation.sameDoseTime'),
    active: z.boolean(),
    startedAt: instant,
    lastDate: calendarDate.nullish(),
  },
});

// Unlike other ticks, a dose has no derived id: if two parents each log one, both must be kept.
const medDose = defineKind({
  name: 'medDose',
  fields: {
    childId: recordId,
    medicationId: recordId,
    takenAt: instant,
    // Which of the daily doses this was.
    plannedTime: clockMinutes.nullish(),
    dose,
    note,
  },
  pastFields: ['takenAt'],
  historyField: 'takenAt',
});

export const medicineKinds = [medication, medDose];
