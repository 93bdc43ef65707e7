import { useEffect } from 'react';

import { createGuideSearch } from '../../../rules/guides/index.js';
import { guides } from '../../data/guides/index.js';

const SCREEN_OPENING_MS = 300;

/** One index, for Ask and the Guides screen. */
export const searchGuides = createGuideSearch(guides);

/** Builds the index bit by bit while the parent reads or types, so that neither is held up. */
export const usePreparedSearch = () =>
  useEffect(() => {
    const takeStep = () => {
      if (!searchGuides.prepareStep().isDone) timer = setTimeout(takeStep);
    };
    let timer = setTimeout(takeStep, SCREEN_OPENING_MS);
    return () => clearTimeout(timer);
  }, []);

export const findGuide = (guideId) => guides.find(({ id }) => id === guideId);
