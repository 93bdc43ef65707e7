import { askKinds } from './ask.js';
import { careKinds } from './care.js';
import { developmentKinds } from './development.js';
import { documentKinds } from './documents.js';
import { familyKinds } from './family.js';
import { growthKinds } from './growth.js';
import { importKinds } from './imports.js';
import { medicineKinds } from './medicines.js';
import { pregnancyKinds } from './pregnancy.js';
import { recoveryKinds } from './recovery.js';
import { scheduleKinds } from './schedules.js';

const allKinds = [
  ...askKinds,
  ...careKinds,
  ...developmentKinds,
  ...documentKinds,
  ...familyKinds,
  ...growthKinds,
  ...importKinds,
  ...medicineKinds,
  ...pregnancyKinds,
  ...recoveryKinds,
  ...scheduleKinds,
];

/** Every kind of synced record, by name. */
export const recordKinds = new Map(allKinds.map((kind) => [kind.name, kind]));

export const isPrivate = ({ kind }) => recordKinds.get(kind).isPrivate;
