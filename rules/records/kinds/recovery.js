import { z } from 'zod';

import { defineKind } from '../defineKind.js';
import {
  calendarDate,
  instant,
  note,
  NOTE_LENGTH,
  recordId,
  requiredText,
  wholeNumber,
} from '../fields.js';

// None of these names a child, so they outlive a pregnancy that was archived or deleted.

const moodEntry = defineKind({
  name: 'moodEntry',
  isPrivate: true,
  pastFields: ['date'],
  fields: {
    date: calendarDate,
    score: wholeNumber({ min: 1, max: 5 }, 'validation.choiceNeeded'),
    note,
  },
});

const bodyNote = defineKind({
  name: 'bodyNote',
  isPrivate: true,
  pastFields: ['notedAt'],
  fields: { notedAt: instant, note: requiredText(NOTE_LENGTH) },
});

const exerciseDay = defineKind({
  name: 'exerciseDay',
  isPrivate: true,
  pastFields: ['date'],
  fields: { date: calendarDate, exerciseIds: z.array(recordId).max(100) },
});

const recoveryProfile = defineKind({
  name: 'recoveryProfile',
  isPrivate: true,
  pastFields: ['startDate'],
  fields: {
    path: z.enum(['standard', 'caesarean']),
    // Her own date to count from, as no child record may hold it, and the day she chose it.
    startDate: calendarDate.nullish(),
    chosenOn: calendarDate.nullish(),
  },
});

export const recoveryKinds = [moodEntry, bodyNote, exerciseDay, recoveryProfile];
