import { babyGuides } from './baby/index.js';
import { motherGuides } from './mother/index.js';
import { pregnancyGuides } from './pregnancy/index.js';

export const guides = [...pregnancyGuides, ...babyGuides, ...motherGuides];
