import { z } from 'zod';

import { daysBetween } from '../../time/index.js';
import { defineKind } from '../defineKind.js';
import { calendarDate, NAME_LENGTH, requiredText, text } from '../fields.js';

export const SEXES = ['f', 'm', 'unknown'];
export const CONTACT_ROLES = ['midwife', 'doctor', 'other'];

// Births from week 21 to week 45; anything else is a slip in one of the two dates.
const MOST_DAYS_EARLY = 133;
const MOST_DAYS_LATE = 35;

const isNearDueDate = ({ birthDate, dueDate }) => {
  const daysEarly = daysBetween(birthDate, dueDate);
  return daysEarly <= MOST_DAYS_EARLY && daysEarly >= -MOST_DAYS_LATE;
};

const child = defineKind({
  name: 'child',
  fields: {
    name: text(NAME_LENGTH),
    mode: z.enum(['pregnancy', 'baby']),
    birthDate: calendarDate.nullish(),
    dueDate: calendarDate,
    sex: z.enum(SEXES),
    archived: z.boolean().optional(),
  },
  pastFields: ['birthDate'],
  checks: [
    {
      field: 'name',
      message: 'validation.nameNeeded',
      holds: ({ mode, name }) => mode === 'pregnancy' || name !== '',
    },
    {
      field: 'birthDate',
      message: 'validation.dateNeeded',
      holds: ({ mode, birthDate }) => (mode === 'baby') === Boolean(birthDate),
    },
    {
      field: 'dueDate',
      message: 'validation.dueDateFarFromBirth',
      holds: (fields) => !fields.birthDate || isNearDueDate(fields),
    },
  ],
});

const emergencyContact = defineKind({
  name: 'emergencyContact',
  fields: {
    label: requiredText(NAME_LENGTH),
    number: text(30).regex(/^\(?\+?(?:[\s()./–-]*\d){3,}$/, 'validation.phoneNumber'),
    role: z.enum(CONTACT_ROLES),
  },
});

export const familyKinds = [child, emergencyContact];
