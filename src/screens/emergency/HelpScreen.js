import { useTranslation } from 'react-i18next';

import HelpCard from '../../components/emergency/HelpCard.js';
import Sheet from '../../components/Sheet.js';

/** The Help card by itself, after something was saved that needs a call. */
const HelpScreen = ({ route }) => {
  const { t } = useTranslation();

  return (
    <Sheet title={t('help.title')}>
      <HelpCard {...route.params} />
    </Sheet>
  );
};

export default HelpScreen;
