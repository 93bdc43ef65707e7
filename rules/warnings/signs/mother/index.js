import { signs as bleeding } from './bleeding.js';
import { signs as clots } from './clots.js';
import { signs as harmToBaby } from './harmToBaby.js';
import { signs as infection } from './infection.js';
import { signs as preEclampsia } from './preEclampsia.js';
import { signs as psychosis } from './psychosis.js';
import { signs as selfHarm } from './selfHarm.js';
import { signs as violence } from './violence.js';

export const motherSigns = [
  bleeding,
  clots,
  preEclampsia,
  infection,
  selfHarm,
  harmToBaby,
  psychosis,
  violence,
].flat();
