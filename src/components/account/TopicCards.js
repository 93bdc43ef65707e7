import { useTranslation } from 'react-i18next';

import TopicCard from '../TopicCard.js';

/** A card for each topic of a page. `icons` has an icon for each, by the key of its text. */
const TopicCards = ({ page, icons, tone }) => {
  const { t } = useTranslation();

  return Object.entries(icons).map(([topic, icon]) => (
    <TopicCard
      key={topic}
      icon={icon}
      tone={tone}
      title={t(`${page}.${topic}.title`)}
      text={t(`${page}.${topic}.text`)}
    />
  ));
};

export default TopicCards;
