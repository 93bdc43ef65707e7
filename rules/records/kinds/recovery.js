import { defineKind } from '../defineKind.js';
import { calendarDate, note, wholeNumber } from '../fields.js';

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

export const recoveryKinds = [moodEntry];
