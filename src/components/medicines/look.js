import { isVitaminD } from '../../../rules/medicines/index.js';

export const MEDICINE_LOOK = { icon: 'medication', tone: 'teal' };
export const VITAMIN_D_LOOK = { icon: 'wb-sunny', tone: 'amber' };
export const GIVEN_TONE = 'nappy';

export const lookOf = (medicine) => (isVitaminD(medicine) ? VITAMIN_D_LOOK : MEDICINE_LOOK);
