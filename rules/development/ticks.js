// The id and fields of everything a parent can tick. Two phones that tick the same thing make the
// same record, and two that tick different things never touch each other's.
import { derivedId } from '../records/index.js';

export const leapSignTick = (childId, leapNo, signId) => ({
  id: derivedId('leapSign', childId, leapNo, signId),
  childId,
  leapNo,
  signId,
});

export const leapReminderTick = (childId, leapNo) => ({
  id: derivedId('leapReminder', childId, leapNo),
  childId,
  leapNo,
});

export const milestoneTick = (childId, milestoneId, date) => ({
  id: derivedId('milestone', childId, milestoneId),
  childId,
  milestoneId,
  date,
});

export const playChoiceTick = (childId, date, ideaId) => ({
  id: derivedId('playChoice', childId, date),
  childId,
  date,
  ideaId,
});
