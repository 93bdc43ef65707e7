import { useTranslation } from 'react-i18next';

import AppText from '../../components/AppText.js';
import Card from '../../components/Card.js';
import CardHeading from '../../components/discover/CardHeading.js';
import { AREA_LOOKS, JOURNEY_TONE } from '../../components/discover/look.js';
import Points from '../../components/Points.js';
import RelatedGuides from '../../components/discover/RelatedGuides.js';
import TopicCard from '../../components/TopicCard.js';
import IconCircle from '../../components/IconCircle.js';
import Notice from '../../components/Notice.js';
import OrientationNote from '../../components/OrientationNote.js';
import PlusPrompt from '../../components/PlusPrompt.js';
import Screen from '../../components/Screen.js';
import SourceList from '../../components/SourceList.js';
import { useHasPlus } from '../../context/SessionContext.js';
import { AREAS, chapters } from '../../data/chapters/index.js';
import { describeChapterAge } from '../../utils/describeDevelopment.js';

const PREVIEW_AREAS = AREAS.slice(0, 1);

const ChapterScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const hasPlus = useHasPlus();
  const chapter = chapters.find(({ id }) => id === route.params.chapterId);
  const isLocked = chapter.premium && !hasPlus;

  return (
    <Screen title={t('discover.places.Journey')}>
      <Card>
        <CardHeading
          variant="title"
          leading={<IconCircle icon={chapter.icon} tone={JOURNEY_TONE} size={56} />}
          tone={JOURNEY_TONE}
          label={describeChapterAge(chapter, { t })}
          title={chapter.title}
        />
        <AppText>{chapter.intro}</AppText>
      </Card>

      {(isLocked ? PREVIEW_AREAS : AREAS).map((area) => (
        <TopicCard
          key={area}
          {...AREA_LOOKS[area]}
          title={t(`discover.areas.${area}`)}
          text={chapter.sections[area]}
        />
      ))}
      {isLocked ? (
        <PlusPrompt />
      ) : (
        <TopicCard
          icon="lightbulb"
          tone={JOURNEY_TONE}
          title={t('discover.journey.tip')}
          text={chapter.tip}
        />
      )}

      <TopicCard icon="medical-services" tone="neutral" title={t('discover.journey.mention')}>
        {chapter.urgent && (
          <Notice
            icon="error-outline"
            tone="danger"
            text={chapter.urgent}
            onPress={() => navigation.navigate('Emergency')}
          />
        )}
        <AppText tone="muted">{t('discover.journey.mentionIntro')}</AppText>
        <Points points={chapter.mention} icon="chat-bubble-outline" tone="neutral" />
        <AppText tone="muted">{t('discover.journey.mentionAlways')}</AppText>
      </TopicCard>

      <RelatedGuides guideIds={chapter.guideIds} />
      <SourceList sources={chapter.sources} />
      <OrientationNote />
    </Screen>
  );
};

export default ChapterScreen;
