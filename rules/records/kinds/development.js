import { defineKind } from '../defineKind.js';
import { calendarDate, recordId, wholeNumber } from '../fields.js';

const LEAP_COUNT = 10;

const leapNo = wholeNumber({ min: 1, max: LEAP_COUNT }, 'validation.invalid');

// Each of these is one tick: it holds while the record lives, and unticking deletes the record.

const leapSign = defineKind({
  name: 'leapSign',
  fields: { childId: recordId, leapNo, signId: recordId },
});

const leapReminder = defineKind({
  name: 'leapReminder',
  fields: { childId: recordId, leapNo },
});

const milestone = defineKind({
  name: 'milestone',
  fields: { childId: recordId, milestoneId: recordId, date: calendarDate },
  pastFields: ['date'],
});

const playChoice = defineKind({
  name: 'playChoice',
  fields: { childId: recordId, date: calendarDate, ideaId: recordId },
});

export const developmentKinds = [leapSign, leapReminder, milestone, playChoice];
