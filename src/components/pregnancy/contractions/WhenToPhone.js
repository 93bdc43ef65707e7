import { useTranslation } from 'react-i18next';

import { phonesWhenSteady } from '../../../../rules/pregnancy/index.js';
import { useHousehold } from '../../../context/SessionContext.js';
import AppText from '../../AppText.js';
import CallButton from '../../emergency/CallButton.js';
import MaternityCall from '../MaternityCall.js';
import TopicCard from '../../TopicCard.js';

const WhenToPhone = ({ isPreterm }) => {
  const { t } = useTranslation();
  const context = phonesWhenSteady(useHousehold().country) ? 'steady' : undefined;

  return (
    <TopicCard
      icon="phone-in-talk"
      tone="danger"
      title={t('contractions.when.title')}
      text={isPreterm ? t('contractions.when.preterm') : t('contractions.when.term', { context })}
      points={t('contractions.when.atOnce', { returnObjects: true })}
    >
      <MaternityCall variant="soft" />
      <AppText>{t('contractions.when.ambulance')}</AppText>
      <CallButton purpose="ambulance" variant="soft" />
    </TopicCard>
  );
};

export default WhenToPhone;
