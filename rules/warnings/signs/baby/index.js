import { signs as airway } from './airway.js';
import { signs as alertness } from './alertness.js';
import { signs as allergy } from './allergy.js';
import { signs as breathing } from './breathing.js';
import { signs as burns } from './burns.js';
import { signs as colour } from './colour.js';
import { signs as cry } from './cry.js';
import { signs as cryForHelp } from './cryForHelp.js';
import { signs as falls } from './falls.js';
import { signs as fits } from './fits.js';
import { signs as fluids } from './fluids.js';
import { signs as headAndNeck } from './headAndNeck.js';
import { signs as injury } from './injury.js';
import { signs as jaundice } from './jaundice.js';
import { signs as notToWait } from './notToWait.js';
import { signs as overdose } from './overdose.js';
import { signs as poisoning } from './poisoning.js';
import { signs as skin } from './skin.js';
import { signs as stool } from './stool.js';
import { signs as temperature } from './temperature.js';
import { signs as unwell } from './unwell.js';
import { signs as vomiting } from './vomiting.js';

export const babySigns = [
  breathing,
  airway,
  allergy,
  colour,
  jaundice,
  alertness,
  fits,
  headAndNeck,
  cry,
  temperature,
  skin,
  stool,
  vomiting,
  fluids,
  falls,
  injury,
  burns,
  poisoning,
  overdose,
  unwell,
  notToWait,
  cryForHelp,
].flat();
