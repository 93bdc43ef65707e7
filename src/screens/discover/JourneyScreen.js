import { useTranslation } from 'react-i18next';

import NoChild from '../../components/children/NoChild.js';
import JourneyPath from '../../components/discover/JourneyPath.js';
import Screen from '../../components/Screen.js';
import { useChild } from '../../context/ChildContext.js';

const JourneyScreen = () => {
  const { t } = useTranslation();
  const child = useChild();

  return (
    <Screen title={t('discover.places.Journey')} showsChild scroll={!child}>
      {child ? <JourneyPath key={child.id} child={child} /> : <NoChild />}
    </Screen>
  );
};

export default JourneyScreen;
