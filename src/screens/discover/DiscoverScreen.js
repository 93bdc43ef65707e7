import { useTranslation } from 'react-i18next';

import { isBorn } from '../../../rules/children/index.js';
import { itemsForAge } from '../../../rules/development/index.js';
import AppButton from '../../components/AppButton.js';
import NoChild from '../../components/children/NoChild.js';
import ChapterCard from '../../components/discover/ChapterCard.js';
import LeapCard from '../../components/discover/LeapCard.js';
import { JOURNEY_TONE, LEAP_TONE } from '../../components/discover/look.js';
import MilestonesLink from '../../components/discover/MilestonesLink.js';
import PlayCard from '../../components/discover/PlayCard.js';
import Intro from '../../components/Intro.js';
import Row from '../../components/Row.js';
import Screen from '../../components/Screen.js';
import Tile from '../../components/Tile.js';
import { useChild } from '../../context/ChildContext.js';
import { chapters } from '../../data/chapters/index.js';

const [NEWBORN_CHAPTER] = itemsForAge(chapters, 0);

const DiscoverScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const child = useChild();
  const hasBaby = Boolean(child) && isBorn(child);

  const tileTo = (screen) => ({
    compact: true,
    label: t(`discover.places.${screen}`),
    onPress: () => navigation.navigate(screen),
  });

  return (
    <Screen title={t('tabs.Discover')}>
      <Row gap="sm">
        {child && <Tile icon="landscape" tone={LEAP_TONE} {...tileTo('Leaps')} />}
        {child && <Tile icon="explore" tone={JOURNEY_TONE} {...tileTo('Journey')} />}
        <Tile icon="menu-book" {...tileTo('Guides')} />
      </Row>

      {hasBaby && (
        <>
          <LeapCard child={child} showsHills />
          <ChapterCard child={child} />
          <MilestonesLink child={child} />
          <PlayCard child={child} />
        </>
      )}
      {child && !hasBaby && (
        <Intro
          icon="explore"
          tone={JOURNEY_TONE}
          title={t('discover.expecting.title')}
          text={t('discover.expecting.text')}
        >
          <AppButton
            variant="raised"
            tone={JOURNEY_TONE}
            label={t('discover.expecting.action')}
            onPress={() => navigation.navigate('Chapter', { chapterId: NEWBORN_CHAPTER.id })}
          />
        </Intro>
      )}
      {!child && <NoChild />}
    </Screen>
  );
};

export default DiscoverScreen;
