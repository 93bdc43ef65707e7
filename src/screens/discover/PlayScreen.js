import { useTranslation } from 'react-i18next';

import { isBorn } from '../../../rules/children/index.js';
import NoChild from '../../components/children/NoChild.js';
import PlaySheet from '../../components/discover/PlaySheet.js';
import Sheet from '../../components/Sheet.js';
import { useChild } from '../../context/ChildContext.js';

const PlayScreen = () => {
  const { t } = useTranslation();
  const child = useChild();
  if (child && isBorn(child)) return <PlaySheet child={child} />;

  return (
    <Sheet title={t('discover.play.title')}>
      <NoChild />
    </Sheet>
  );
};

export default PlayScreen;
