import { bigFeelings } from './bigFeelings.js';
import { brandNew } from './brandNew.js';
import { busyHands } from './busyHands.js';
import { butWhy } from './butWhy.js';
import { earlyArrival } from './earlyArrival.js';
import { firstSmiles } from './firstSmiles.js';
import { firstSteps } from './firstSteps.js';
import { letsPretend } from './letsPretend.js';
import { littleConversations } from './littleConversations.js';
import { littleHelper } from './littleHelper.js';
import { onTheMove } from './onTheMove.js';
import { reachingOut } from './reachingOut.js';
import { rollingAlong } from './rollingAlong.js';
import { sittingUp } from './sittingUp.js';
import { wavesAndWobbles } from './wavesAndWobbles.js';
import { wordsTogether } from './wordsTogether.js';

/** The four strands that every chapter follows and that every play idea belongs to one of. */
export const AREAS = ['movement', 'senses', 'language', 'relationships'];

/**
 * A chapter runs from `fromMonths` up to `toMonths`, by corrected age where that applies.
 * `urgent` and `mention` say when to ask a professional, and are shown even when the rest is locked.
 */
export const chapters = [
  earlyArrival,
  brandNew,
  firstSmiles,
  littleConversations,
  busyHands,
  reachingOut,
  rollingAlong,
  sittingUp,
  onTheMove,
  wavesAndWobbles,
  firstSteps,
  littleHelper,
  bigFeelings,
  wordsTogether,
  letsPretend,
  butWhy,
];
