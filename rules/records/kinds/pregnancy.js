import { z } from 'zod';

import { MINUTE } from '../../time/index.js';
import { defineKind } from '../defineKind.js';
import {
  calendarDate,
  endsAfterStart,
  instant,
  note,
  NOTE_LENGTH,
  recordId,
  requiredText,
  text,
  wholeNumber,
} from '../fields.js';

export const PREGNANCY_WEEKS = { min: 4, max: 42 };
export const LONGEST_CONTRACTION = 10 * MINUTE;

export const BABY_POSITIONS = ['headDown', 'breech', 'transverse'];
export const URINE_RESULTS = ['negative', 'trace', 'positive'];

const pregnancyTodo = defineKind({
  name: 'pregnancyTodo',
  fields: {
    childId: recordId,
    // Names the suggested to-do that was ticked. A parent's own has none.
    code: recordId.nullish(),
    week: wholeNumber(PREGNANCY_WEEKS, 'validation.pregnancyWeek'),
    text: requiredText(200),
    done: z.boolean(),
  },
});

const prenatalCheck = defineKind({
  name: 'prenatalCheck',
  fields: { childId: recordId, code: recordId, done: z.boolean() },
});

const contraction = defineKind({
  name: 'contraction',
  pastFields: ['startAt', 'endAt'],
  fields: { childId: recordId, startAt: instant, endAt: instant.nullish() },
  checks: [
    {
      field: 'endAt',
      message: 'validation.contractionLength',
      holds: ({ startAt, endAt }) =>
        endAt == null || (endAt > startAt && endAt - startAt <= LONGEST_CONTRACTION),
    },
  ],
});

const kickSession = defineKind({
  name: 'kickSession',
  pastFields: ['startAt'],
  fields: {
    childId: recordId,
    startAt: instant,
    endAt: instant.nullish(),
    count: wholeNumber({ min: 0, max: 9999 }, 'validation.invalid'),
    lastKickAt: instant.nullish(),
  },
  checks: [endsAfterStart],
});

// One record for each field, so that two parents filling in different fields both keep theirs.
const maternityField = defineKind({
  name: 'maternityField',
  fields: { childId: recordId, field: recordId, value: text(NOTE_LENGTH) },
});

const pressure = (range) => wholeNumber(range, 'validation.bloodPressure').nullish();

const maternityVisit = defineKind({
  name: 'maternityVisit',
  pastFields: ['date'],
  fields: {
    childId: recordId,
    date: calendarDate,
    weightG: wholeNumber({ min: 30_000, max: 300_000 }, 'validation.adultWeight').nullish(),
    systolic: pressure({ min: 50, max: 260 }),
    diastolic: pressure({ min: 30, max: 180 }),
    fundalHeightMm: wholeNumber({ min: 50, max: 600 }, 'validation.fundalHeight').nullish(),
    heartRate: wholeNumber({ min: 50, max: 240 }, 'validation.heartRate').nullish(),
    position: z.enum(BABY_POSITIONS).nullish(),
    urineProtein: z.enum(URINE_RESULTS).nullish(),
    urineSugar: z.enum(URINE_RESULTS).nullish(),
    // Kept as written, since laboratories use g/dl, g/l and mmol/l.
    haemoglobin: text(20).nullish(),
    note,
  },
  checks: [
    {
      field: 'diastolic',
      message: 'validation.bloodPressure',
      holds: ({ systolic, diastolic }) =>
        systolic == null ? diastolic == null : diastolic != null && diastolic < systolic,
    },
  ],
});

export const pregnancyKinds = [
  pregnancyTodo,
  prenatalCheck,
  contraction,
  kickSession,
  maternityField,
  maternityVisit,
];
