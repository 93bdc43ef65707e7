import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { findMaternityContact } from '../../../../rules/pregnancy/index.js';
import { useEmergencyCountry, useOwnNumbers } from '../../../context/EmergencyContext.js';
import CallRow from '../../emergency/CallRow.js';
import PublicLines from '../../emergency/PublicLines.js';
import TopicCard from '../../TopicCard.js';

const SupportCard = () => {
  const { t } = useTranslation();
  const { country } = useEmergencyCountry();
  const { contact: midwife } = findMaternityContact(useOwnNumbers(), 'midwife');

  return (
    <TopicCard
      icon="volunteer-activism"
      tone="sleep"
      title={t('mood.support.title')}
      text={t('mood.support.text')}
    >
      <View>
        {midwife && <CallRow label={midwife.label} number={midwife.number} />}
        <PublicLines country={country} purpose="crisis" />
      </View>
    </TopicCard>
  );
};

export default SupportCard;
