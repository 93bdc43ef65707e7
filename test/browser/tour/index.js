import { arriving } from './arriving.js';
import { health, household, logging, reading } from './baby.js';
import { noChild, nothingLogged } from './empty.js';
import { expecting, recovering } from './pregnancy.js';

const AFTERNOON = '2026-06-10T15:20+02:00';

export const TOURS = [
  arriving,
  logging,
  reading,
  health,
  household,
  expecting,
  recovering,
  nothingLogged,
  noChild,
];

/** The phone on which a tour starts, signed out if the tour has no family. */
export const openTour = async ({ family, phone }, { seedFamily, openPhone }) => {
  const seeded = family && (await seedFamily({ now: AFTERNOON, ...family }));
  return openPhone(seeded?.owner ?? null, { now: AFTERNOON, ...phone });
};
