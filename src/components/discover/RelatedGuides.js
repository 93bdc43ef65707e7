import { useTranslation } from 'react-i18next';

import GuideList from '../guides/GuideList.js';
import { findGuide } from '../guides/library.js';

const RelatedGuides = ({ guideIds }) => {
  const { t } = useTranslation();
  return <GuideList title={t('discover.relatedGuides')} guides={guideIds.map(findGuide)} />;
};

export default RelatedGuides;
