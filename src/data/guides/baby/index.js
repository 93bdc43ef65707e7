import breastfeedingLatch from './breastfeeding-latch.js';
import milkSupply from './milk-supply.js';
import feedingRhythm from './feeding-rhythm.js';
import bottleFeeding from './bottle-feeding.js';
import expressingStoring from './expressing-storing.js';
import mixedFeeding from './mixed-feeding.js';
import spitUpWind from './spit-up-wind.js';
import vitaminD from './vitamin-d.js';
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
import cryingColic from './crying-colic.js';
import dummies from './dummies.js';
import nappyContents from './nappy-contents.js';
import babyConstipation from './baby-constipation.js';
import nappyRash from './nappy-rash.js';
import bathingCordCare from './bathing-cord-care.js';
import babySkin from './baby-skin.js';
import newbornJaundice from './newborn-jaundice.js';
import clothingWeather from './clothing-weather.js';
import colds from './colds.js';
import temperatureMedicines from './temperature-medicines.js';
import teethingToothCare from './teething-tooth-care.js';
import babyVaccinations from './baby-vaccinations.js';
import childCheckups from './child-checkups.js';
import growthPercentiles from './growth-percentiles.js';
import developmentalLeaps from './developmental-leaps.js';
import tummyTimeHeadShape from './tummy-time-head-shape.js';
import movementMilestones from './movement-milestones.js';
import talking from './talking.js';
import playScreens from './play-screens.js';
import separationChildcare from './separation-childcare.js';
import tantrums from './tantrums.js';
import homeSafety from './home-safety.js';
import outAndAbout from './out-and-about.js';
import pottyReadiness from './potty-readiness.js';
import siblingsPets from './siblings-pets.js';

export const babyGuides = [
  breastfeedingLatch,
  milkSupply,
  feedingRhythm,
  bottleFeeding,
  expressingStoring,
  mixedFeeding,
  spitUpWind,
  vitaminD,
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
  cryingColic,
  dummies,
  nappyContents,
  babyConstipation,
  nappyRash,
  bathingCordCare,
  babySkin,
  newbornJaundice,
  clothingWeather,
  colds,
  temperatureMedicines,
  teethingToothCare,
  babyVaccinations,
  childCheckups,
  growthPercentiles,
  developmentalLeaps,
  tummyTimeHeadShape,
  movementMilestones,
  talking,
  playScreens,
  separationChildcare,
  tantrums,
  homeSafety,
  outAndAbout,
  pottyReadiness,
  siblingsPets,
];
