import { useTranslation } from 'react-i18next';

import NoChild from '../../components/children/NoChild.js';
import LeapOverview from '../../components/discover/LeapOverview.js';
import Screen from '../../components/Screen.js';
import { useChild } from '../../context/ChildContext.js';

const LeapsScreen = () => {
  const { t } = useTranslation();
  const child = useChild();

  return (
    <Screen title={t('discover.places.Leaps')} showsChild>
      {child ? <LeapOverview child={child} /> : <NoChild />}
    </Screen>
  );
};

export default LeapsScreen;
