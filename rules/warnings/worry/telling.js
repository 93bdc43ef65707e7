// Points for the way in which people tell of something that has just gone wrong.
import { any } from '../concepts.js';
import { not, severe, unending, worsening } from '../words/degree.js';
import * as telling from './hints/telling.js';

export const TELLING = [
  [telling.justNow, 2],
  [telling.everSince, 3],
  [telling.timed, 4],
  [telling.counted, 1],
  [telling.happened, 3],
  [telling.oneThingAfterAnother, 3],
  [telling.changed, 2],
  [any(not, telling.failing, unending), 3],
  [telling.intense, 2],
  [any(severe, worsening), 3],
  [telling.likened, 3],
  [telling.unsure, 2],
  [telling.fear, 2],
  [telling.weighingUpCare, 3],
];
