import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { suitsAgeOn } from '../../../rules/guides/ages.js';
import { useChild } from '../../context/ChildContext.js';
import { useToday } from '../../context/useClock.js';
import { guides } from '../../data/guides/index.js';
import Segments from '../Segments.js';
import GuideList from './GuideList.js';

const STAGES = ['pregnancy', 'baby', 'mother'];

/** Every guide by stage, with those for the selected child's age first. */
const GuideShelves = () => {
  const { t } = useTranslation();
  const child = useChild();
  const today = useToday();
  const [stage, setStage] = useState(child?.mode ?? 'mother');

  const shelf = guides.filter((guide) => guide.stage === stage);
  const forNow = shelf.filter((guide) => child && suitsAgeOn(guide, child, today));

  return (
    <>
      <Segments
        raised
        label={t('guides.stage')}
        options={STAGES.map((value) => ({ value, label: t(`guides.stages.${value}`) }))}
        value={stage}
        onChange={setStage}
      />
      <GuideList title={t('guides.forNow')} guides={forNow} />
      <GuideList
        title={t(forNow.length > 0 ? 'guides.forOtherTimes' : 'guides.all')}
        guides={shelf.filter((guide) => !forNow.includes(guide))}
      />
    </>
  );
};

export default GuideShelves;
