import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useEmergencyCountry, useOwnNumbers } from '../../context/EmergencyContext.js';
import { useAnnouncement } from '../../context/useAnnouncement.js';
import { useTone } from '../../context/usePalette.js';
import AppButton from '../AppButton.js';
import AppText from '../AppText.js';
import TopicCard from '../TopicCard.js';
import CallButton from './CallButton.js';
import CallRow from './CallRow.js';
import PublicLines from './PublicLines.js';

const ROUTES_TO_HELP = {
  ambulance: { emergency: 'ambulance' },
  poison: { lines: 'poison', emergency: 'ambulance' },
  urgent: { ownCarers: true, lines: 'outOfHours', ifWorse: 'ambulance' },
  crisis: { lines: 'crisis', ifWorse: 'ambulance' },
  violence: { lines: 'violence', emergency: 'police' },
};

/** Who to phone for a result of the warning check. `title` and `text` replace the usual wording. */
const HelpCard = ({ help, subject = 'baby', title, text }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { ink } = useTone('danger');
  const { country } = useEmergencyCountry();
  const carers = useOwnNumbers().filter(({ role }) => role !== 'other');
  const { ownCarers, lines, emergency, ifWorse } = ROUTES_TO_HELP[help];

  const heading = title ?? t(`help.${help}.title`);

  useAnnouncement(heading);

  return (
    <TopicCard
      role="alert"
      testID="help-card"
      icon="health-and-safety"
      tone="danger"
      title={heading}
      text={text ?? t(`help.${help}.text`, { context: subject })}
      style={[styles.card, { borderColor: ink }]}
    >
      {emergency && <CallButton purpose={emergency} />}
      {ownCarers &&
        carers.map(({ id, label, number }) => <CallRow key={id} label={label} number={number} />)}
      {lines && <PublicLines country={country} purpose={lines} />}
      {ifWorse && (
        <>
          <AppText variant="detail">{t(`help.${help}.ifWorse`)}</AppText>
          <CallButton purpose={ifWorse} variant="soft" />
        </>
      )}
      <AppButton
        compact
        variant="text"
        label={t('help.allNumbers', { country: t(`countries.${country}`) })}
        onPress={() => navigation.navigate('Emergency')}
      />
    </TopicCard>
  );
};

const styles = StyleSheet.create({
  card: { borderWidth: 2, paddingBottom: 4 },
});

export default HelpCard;
