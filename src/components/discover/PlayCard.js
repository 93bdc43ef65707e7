import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { joinDetails } from '../../utils/format.js';
import AppButton from '../AppButton.js';
import Card from '../Card.js';
import IconCircle from '../IconCircle.js';
import Row from '../Row.js';
import CardHeading from './CardHeading.js';
import { PLAY_TONE } from './look.js';
import { usePlayOfTheDay } from './usePlayOfTheDay.js';

const PlayCard = ({ child }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { idea, chooseAnother } = usePlayOfTheDay(child);
  const button = { compact: true, tone: PLAY_TONE, style: styles.button };

  return (
    <Card role="group" aria-label={t('discover.play.title')}>
      <View aria-live="polite">
        <CardHeading
          leading={<IconCircle icon="child-care" tone={PLAY_TONE} />}
          tone={PLAY_TONE}
          label={joinDetails(
            t('discover.play.title'),
            t('time.minutes', { minutes: idea.minutes }),
          )}
          title={idea.title}
          detail={idea.nurtures}
        />
      </View>
      <Row wrap gap="sm">
        <AppButton
          {...button}
          variant="text"
          icon="refresh"
          label={t('discover.play.another')}
          onPress={chooseAnother}
        />
        <AppButton
          {...button}
          variant="soft"
          label={t('discover.play.open')}
          onPress={() => navigation.navigate('Play')}
        />
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});

export default PlayCard;
