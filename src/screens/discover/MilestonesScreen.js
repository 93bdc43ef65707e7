import { useTranslation } from 'react-i18next';

import { isBorn } from '../../../rules/children/index.js';
import NoChild from '../../components/children/NoChild.js';
import MilestoneBook from '../../components/discover/MilestoneBook.js';
import Intro from '../../components/Intro.js';
import Screen from '../../components/Screen.js';
import { useChild } from '../../context/ChildContext.js';

const MilestonesScreen = () => {
  const { t } = useTranslation();
  const child = useChild();

  return (
    <Screen title={t('discover.places.Milestones')} showsChild>
      {child && isBorn(child) && <MilestoneBook child={child} />}
      {child && !isBorn(child) && (
        <Intro
          title={t('discover.milestones.expectingTitle')}
          text={t('discover.milestones.expecting')}
        />
      )}
      {!child && <NoChild />}
    </Screen>
  );
};

export default MilestonesScreen;
