import { austria } from './austria.js';
import { general } from './general.js';
import { germany } from './germany.js';
import { ireland } from './ireland.js';
import { switzerland } from './switzerland.js';
import { unitedKingdom } from './unitedKingdom.js';

/** A check's `code` is part of the id of its record. Like checks share one across countries. */
export const prenatalSchedules = [germany, austria, switzerland, unitedKingdom, ireland, general];

export const prenatalScheduleFor = (country) =>
  prenatalSchedules.find((schedule) => schedule.country === country) ?? general;
