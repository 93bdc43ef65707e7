import { useTranslation } from 'react-i18next';

import { FREE_QUESTIONS_A_DAY } from '../../../rules/ask/limits.js';
import { guides } from '../../data/guides/index.js';
import ListRow from '../ListRow.js';
import RowGroup from '../RowGroup.js';

const BENEFITS = [
  { name: 'questions', icon: 'chat-bubble', tone: 'primary' },
  { name: 'reading', icon: 'menu-book', tone: 'sleep' },
  { name: 'household', icon: 'favorite', tone: 'breast' },
];

const Benefits = () => {
  const { t } = useTranslation();
  const counts = {
    free: FREE_QUESTIONS_A_DAY,
    guides: guides.filter(({ premium }) => premium).length,
  };

  return (
    <RowGroup>
      {BENEFITS.map(({ name, ...look }) => (
        <ListRow
          key={name}
          title={t(`paywall.benefits.${name}.title`)}
          detail={t(`paywall.benefits.${name}.detail`, counts)}
          {...look}
        />
      ))}
    </RowGroup>
  );
};

export default Benefits;
