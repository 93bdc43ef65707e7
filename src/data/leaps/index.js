import { aMindOfMyOwn } from './aMindOfMyOwn.js';
import { findingAVoice } from './findingAVoice.js';
import { firstThisThenThat } from './firstThisThenThat.js';
import { joiningIn } from './joiningIn.js';
import { littleInspector } from './littleInspector.js';
import { makingThingsHappen } from './makingThingsHappen.js';
import { meAndYou } from './meAndYou.js';
import { nearAndFar } from './nearAndFar.js';
import { wakingUp } from './wakingUp.js';
import { whoseHand } from './whoseHand.js';

/**
 * `startDay` and `endDay` count from the due date. Sign ids are stored in parents' ticks, so a
 * sign may be reworded but its id never changes.
 */
export const leaps = [
  wakingUp,
  whoseHand,
  findingAVoice,
  makingThingsHappen,
  nearAndFar,
  littleInspector,
  firstThisThenThat,
  joiningIn,
  aMindOfMyOwn,
  meAndYou,
];
