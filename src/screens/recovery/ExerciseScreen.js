import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { hasStageBegun } from '../../../rules/recovery/index.js';
import AppButton from '../../components/AppButton.js';
import AppText from '../../components/AppText.js';
import Card from '../../components/Card.js';
import Notice from '../../components/Notice.js';
import ExerciseTimer from '../../components/recovery/exercises/ExerciseTimer.js';
import { useExerciseProgress } from '../../components/recovery/exercises/useExerciseProgress.js';
import { useExerciseTimer } from '../../components/recovery/exercises/useExerciseTimer.js';
import { useRecovery } from '../../components/recovery/useRecovery.js';
import Row from '../../components/Row.js';
import Screen from '../../components/Screen.js';
import { exercises, exerciseStages } from '../../data/exercises/index.js';

const actionOf = ({ isRunning, hasBegun, phase }) => {
  if (isRunning) return 'pause';
  if (phase === 'done') return 'again';
  return hasBegun ? 'resume' : 'start';
};

const ExerciseScreen = ({ route }) => {
  const { t } = useTranslation();
  const { id, stageId, title, purpose, steps, caesareanNote, timer } = exercises.find(
    (exercise) => exercise.id === route.params.exerciseId,
  );
  const { weeks, path, isPregnant } = useRecovery();
  const { doneToday, markDone } = useExerciseProgress();
  const run = useExerciseTimer(timer, () => markDone(id));
  const stage = exerciseStages.find((candidate) => candidate.id === stageId);

  return (
    <Screen
      title={title}
      footer={
        <AppButton
          tone="breast"
          icon={run.isRunning ? 'pause' : 'play-arrow'}
          label={t(`exercises.actions.${actionOf(run)}`)}
          onPress={run.toggle}
        />
      }
    >
      {!isPregnant && !hasStageBegun(stage, { weeks, path }) && (
        <Notice tone="amber" text={t('exercises.tooSoon', { weeks: stage.fromWeek[path] })} />
      )}
      <ExerciseTimer run={run} timer={timer} />
      <Card>
        <AppText tone="muted">{purpose}</AppText>
        {steps.map((step, index) => (
          <Row key={step} style={styles.step}>
            <AppText variant="strong" tone="breast">
              {index + 1}
            </AppText>
            <AppText style={styles.stepText}>{step}</AppText>
          </Row>
        ))}
      </Card>
      {!isPregnant && path === 'caesarean' && (
        <Notice icon="healing" title={t('exercises.caesareanNote')} text={caesareanNote} />
      )}
      <Notice
        icon="pan-tool"
        tone="amber"
        title={t('exercises.stopTitle')}
        text={t(isPregnant ? 'exercises.stopInPregnancy' : 'exercises.stopText')}
      />
      {!doneToday.includes(id) && (
        <AppButton
          variant="raised"
          tone="nappy"
          icon="check"
          label={t('exercises.markDone')}
          onPress={() => markDone(id)}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  step: { alignItems: 'flex-start' },
  stepText: { flex: 1 },
});

export default ExerciseScreen;
