import startingSolids from './starting-solids.js';
import allergensFoodsToAvoid from './allergens-foods-to-avoid.js';
import drinksCups from './drinks-cups.js';
import toddlerEating from './toddler-eating.js';
import stoppingBreastfeeding from './stopping-breastfeeding.js';
import safeSleep from './safe-sleep.js';
import newbornSleep from './newborn-sleep.js';
import napsWakeWindows from './naps-wake-windows.js';
import nightWaking from './night-waking.js';
import settlingBedtime from './settling-bedtime.js';

export const babyGuides = [
  startingSolids,
  allergensFoodsToAvoid,
  drinksCups,
  toddlerEating,
  stoppingBreastfeeding,
  safeSleep,
  newbornSleep,
  napsWakeWindows,
  nightWaking,
  settlingBedtime,
];
