import { signs as bleeding } from './bleeding.js';
import { signs as clots } from './clots.js';
import { signs as control } from './control.js';
import { signs as despair } from './despair.js';
import { signs as harmToBaby } from './harmToBaby.js';
import { signs as infection } from './infection.js';
import { signs as preEclampsia } from './preEclampsia.js';
import { signs as psychosis } from './psychosis.js';
import { signs as selfHarm } from './selfHarm.js';
import { signs as strangeIdeas } from './strangeIdeas.js';
import { signs as violence } from './violence.js';

export const motherSigns = [
  bleeding,
  clots,
  preEclampsia,
  infection,
  selfHarm,
  despair,
  harmToBaby,
  psychosis,
  strangeIdeas,
  violence,
  control,
].flat();
