import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppButton from '../../components/AppButton.js';
import AppText from '../../components/AppText.js';
import Icon from '../../components/Icon.js';
import BodyView from '../../components/recovery/body/BodyView.js';
import ExercisesView from '../../components/recovery/exercises/ExercisesView.js';
import MoodView from '../../components/recovery/mood/MoodView.js';
import Row from '../../components/Row.js';
import Screen from '../../components/Screen.js';
import Segments from '../../components/Segments.js';

const VIEWS = { mood: MoodView, exercises: ExercisesView, body: BodyView };

const ForYouScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const [view, setView] = useState('mood');
  const CurrentView = VIEWS[view];

  return (
    <Screen
      title={t('recovery.title')}
      footer={
        view === 'body' && (
          <AppButton
            icon="edit"
            tone="breast"
            label={t('body.add')}
            onPress={() => navigation.navigate('BodyNote')}
          />
        )
      }
    >
      <Segments
        raised
        label={t('recovery.title')}
        value={view}
        onChange={setView}
        options={Object.keys(VIEWS).map((value) => ({
          value,
          tone: 'breast',
          label: t(`recovery.views.${value}`),
        }))}
      />
      <Row gap="xs" style={styles.privacy}>
        <Icon name="lock" tone="muted" size={14} />
        <AppText variant="detail" tone="muted" style={styles.privacyText}>
          {t('recovery.private')}
        </AppText>
      </Row>
      <CurrentView />
    </Screen>
  );
};

const styles = StyleSheet.create({
  privacy: { justifyContent: 'center' },
  privacyText: { flexShrink: 1 },
});

export default ForYouScreen;
