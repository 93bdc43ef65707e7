import { useTranslation } from 'react-i18next';

import NoChild from '../../components/children/NoChild.js';
import Patterns from '../../components/insights/Patterns.js';
import Screen from '../../components/Screen.js';
import { useChild } from '../../context/ChildContext.js';

const PatternsScreen = () => {
  const { t } = useTranslation();
  const child = useChild();

  return (
    <Screen title={t('patterns.title')} showsChild>
      {child ? <Patterns child={child} /> : <NoChild />}
    </Screen>
  );
};

export default PatternsScreen;
