import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { findFamilyWarning } from '../../../rules/ask/subject.js';
import { useChildren } from '../../context/ChildContext.js';
import { useToday } from '../../context/useClock.js';
import HelpCard from '../emergency/HelpCard.js';
import MessageCard from '../MessageCard.js';
import GuideList from './GuideList.js';
import { searchGuides } from './library.js';

const GuideResults = ({ query }) => {
  const { t } = useTranslation();
  const { children } = useChildren();
  const today = useToday();

  const found = searchGuides(query);
  // A frightened parent types into whichever box is nearest.
  const warning = findFamilyWarning(query, { children, date: today });

  return (
    <>
      {warning && <HelpCard help={warning.help} subject={warning.subject} />}
      <GuideList title={t('guides.found', { count: found.length })} guides={found} />
      {!warning && found.length === 0 && (
        <MessageCard
          icon="search-off"
          title={t('guides.nothingFound.title')}
          text={t('guides.nothingFound.text')}
        />
      )}
    </>
  );
};

export default memo(GuideResults);
