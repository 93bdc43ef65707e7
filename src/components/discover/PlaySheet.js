import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/theme.js';
import AppButton from '../AppButton.js';
import AppText from '../AppText.js';
import Badge from '../Badge.js';
import Notice from '../Notice.js';
import Row from '../Row.js';
import Sheet from '../Sheet.js';
import { AREA_LOOKS, PLAY_TONE } from './look.js';
import NumberCircle from './NumberCircle.js';
import { usePlayOfTheDay } from './usePlayOfTheDay.js';

const PlaySheet = ({ child }) => {
  const { t } = useTranslation();
  const { idea, chooseAnother } = usePlayOfTheDay(child);

  return (
    <Sheet
      title={idea.title}
      footer={
        <AppButton
          variant="soft"
          tone={PLAY_TONE}
          icon="refresh"
          label={t('discover.play.another')}
          onPress={chooseAnother}
        />
      }
    >
      <Row wrap gap="sm">
        <Badge {...AREA_LOOKS[idea.area]} label={t(`discover.areas.${idea.area}`)} />
        <Badge icon="schedule" label={t('time.minutes', { minutes: idea.minutes })} />
        <Badge icon="back-hand" label={t('discover.play.noMaterials')} />
      </Row>
      {idea.care && <Notice tone="amber" text={idea.care} />}
      <View role="list" style={styles.steps}>
        {idea.steps.map((step, index) => (
          <Row key={step} role="listitem">
            <NumberCircle number={index + 1} tone={PLAY_TONE} size={32} />
            <AppText style={styles.step}>{step}</AppText>
          </Row>
        ))}
      </View>
      <Notice
        icon="eco"
        tone={PLAY_TONE}
        title={t('discover.play.nurtures')}
        text={idea.nurtures}
      />
      <AppText variant="caption" tone="muted" centred>
        {t('discover.play.cues')}
      </AppText>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  steps: { gap: SPACE.lg },
  step: { flex: 1 },
});

export default PlaySheet;
