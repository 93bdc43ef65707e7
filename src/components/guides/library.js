import { createGuideSearch } from '../../../rules/guides/index.js';
import { guides } from '../../data/guides/index.js';

/** One index, for Ask and the Guides screen. */
export const searchGuides = createGuideSearch(guides);

export const findGuide = (guideId) => guides.find(({ id }) => id === guideId);
