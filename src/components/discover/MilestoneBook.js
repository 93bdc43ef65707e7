import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { firsts, motorMilestones } from '../../data/milestones/index.js';
import { sources } from '../../data/chapters/sources.js';
import AppText from '../AppText.js';
import Notice from '../Notice.js';
import OrientationNote from '../OrientationNote.js';
import Segments from '../Segments.js';
import SourceList from '../SourceList.js';
import CorrectedAgeNotice from './CorrectedAgeNotice.js';
import { MILESTONE_TONE } from './look.js';
import MilestoneList from './MilestoneList.js';

const VIEWS = ['moving', 'firsts'];

const MilestoneBook = ({ child }) => {
  const { t } = useTranslation();
  const [view, setView] = useState(VIEWS[0]);
  const options = VIEWS.map((value) => ({
    value,
    label: t(`discover.milestones.${value}`),
    tone: MILESTONE_TONE,
  }));

  return (
    <>
      <Segments
        raised
        label={t('discover.places.Milestones')}
        options={options}
        value={view}
        onChange={setView}
      />
      {view === 'firsts' ? (
        <MilestoneList child={child} milestones={firsts} />
      ) : (
        <>
          <AppText variant="detail" centred>
            {t('discover.milestones.movingIntro')}
          </AppText>
          <CorrectedAgeNotice child={child} />
          <MilestoneList child={child} milestones={motorMilestones} />
          <Notice text={t('discover.milestones.concern')} />
          <SourceList sources={[sources.motorWindows]} />
          <OrientationNote />
        </>
      )}
    </>
  );
};

export default MilestoneBook;
