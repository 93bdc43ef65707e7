import { useTranslation } from 'react-i18next';

import Intro from './Intro.js';

const Brand = ({ text }) => {
  const { t } = useTranslation();

  return <Intro variant="display" title={t('common.appName')} text={text} />;
};

export default Brand;
