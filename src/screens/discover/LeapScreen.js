import { useTranslation } from 'react-i18next';

import NoChild from '../../components/children/NoChild.js';
import LeapReminderSwitch from '../../components/discover/LeapReminderSwitch.js';
import LeapSigns from '../../components/discover/LeapSigns.js';
import LeapSummary from '../../components/discover/LeapSummary.js';
import { LEAP_TONE } from '../../components/discover/look.js';
import Points from '../../components/Points.js';
import RelatedGuides from '../../components/discover/RelatedGuides.js';
import TopicCard from '../../components/TopicCard.js';
import Screen from '../../components/Screen.js';
import { useChild } from '../../context/ChildContext.js';
import { leaps } from '../../data/leaps/index.js';

const LeapScreen = ({ route }) => {
  const { t } = useTranslation();
  const child = useChild();
  const leap = leaps.find(({ number }) => number === route.params.leapNo);
  const title = t('discover.leaps.number', { number: leap.number });

  if (!child) {
    return (
      <Screen title={title}>
        <NoChild />
      </Screen>
    );
  }

  return (
    <Screen title={title} showsChild>
      <LeapSummary child={child} leap={leap} />
      <LeapReminderSwitch child={child} leap={leap} />
      <LeapSigns child={child} leap={leap} />

      <TopicCard
        icon="psychology"
        tone={LEAP_TONE}
        title={t('discover.leaps.happening')}
        text={leap.happening}
      />
      <TopicCard icon="volunteer-activism" tone="breast" title={t('discover.leaps.help')}>
        <Points points={leap.help} icon="favorite-border" tone="breast" />
      </TopicCard>
      <TopicCard icon="local-florist" tone="nappy" title={t('discover.leaps.afterwards')}>
        <Points points={leap.afterwards} icon="eco" tone="nappy" />
      </TopicCard>

      <RelatedGuides guideIds={leap.guideIds} />
    </Screen>
  );
};

export default LeapScreen;
