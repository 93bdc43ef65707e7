import { only } from '../concepts.js';
import { mayBePregnant } from '../words/stages.js';
import { babySigns } from './baby/index.js';
import { motherSigns } from './mother/index.js';
import { pregnancySigns } from './pregnancy/index.js';

const about = (subject) => (sign) => ({ ...sign, subject });
const inPregnancy = (sign) => ({ ...sign, when: [only(mayBePregnant, ...sign.when)] });

/**
 * A sign holds when any entry of its `when` is found. Between equally urgent signs, the earlier one
 * wins. A mother's signs count in pregnancy too, and a baby's sign marked `anyone` can be hers.
 */
export const SIGNS = [
  ...pregnancySigns.map(inPregnancy).map(about('pregnancy')),
  ...motherSigns.map(about('mother')),
  ...babySigns.map(about('baby')),
];
