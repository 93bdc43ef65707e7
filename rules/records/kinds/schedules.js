import { z } from 'zod';

import { defineKind } from '../defineKind.js';
import { calendarDate, NAME_LENGTH, note, recordId, requiredText, wholeNumber } from '../fields.js';

export const OUTCOMES = ['planned', 'done', 'skipped'];

/** What each kind calls the date that a parent has planned, and the date on which it took place. */
export const DATE_FIELDS = {
  checkup: { planned: 'dueFrom', done: 'doneAt' },
  vaccination: { planned: 'dueDate', done: 'givenAt' },
};

const DOSE_NUMBERS = { min: 1, max: 9 };

const defineAppointment = (name, ownFields) => {
  const { planned, done } = DATE_FIELDS[name];

  return defineKind({
    name,
    pastFields: [done],
    fields: {
      childId: recordId,
      // The item of a bundled schedule. A parent's own entry has none.
      code: recordId.nullish(),
      name: requiredText(NAME_LENGTH),
      outcome: z.enum(OUTCOMES),
      [planned]: calendarDate.nullish(),
      [done]: calendarDate.nullish(),
      note,
      ...ownFields,
    },
    checks: [
      {
        field: planned,
        message: 'validation.dateNeeded',
        holds: (fields) => fields.outcome !== 'planned' || Boolean(fields.code ?? fields[planned]),
      },
    ],
  });
};

export const scheduleKinds = [
  defineAppointment('checkup'),
  defineAppointment('vaccination', {
    doseNo: wholeNumber(DOSE_NUMBERS, 'validation.doseNumber').nullish(),
  }),
];
