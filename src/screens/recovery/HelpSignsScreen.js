import { useTranslation } from 'react-i18next';

import CallButton from '../../components/emergency/CallButton.js';
import Notice from '../../components/Notice.js';
import OrientationNote from '../../components/OrientationNote.js';
import MaternityCall from '../../components/pregnancy/MaternityCall.js';
import TopicCard from '../../components/TopicCard.js';
import { useRecovery } from '../../components/recovery/useRecovery.js';
import Screen from '../../components/Screen.js';
import { pregnancySigns, recoverySigns } from '../../data/recovery/index.js';

const HelpSignsScreen = () => {
  const { t } = useTranslation();
  const signs = useRecovery().isPregnant ? pregnancySigns : recoverySigns;

  return (
    <Screen title={t('recovery.signs.title')}>
      <TopicCard
        icon="emergency"
        tone="danger"
        title={t('recovery.signs.emergency')}
        points={signs.emergency}
      >
        <CallButton purpose="ambulance" />
      </TopicCard>
      <TopicCard
        icon="phone-in-talk"
        tone="amber"
        title={t('recovery.signs.urgent')}
        points={signs.urgent}
      >
        <MaternityCall variant="soft" />
      </TopicCard>
      <Notice text={t('recovery.signs.notComplete')} />
      <OrientationNote />
    </Screen>
  );
};

export default HelpSignsScreen;
