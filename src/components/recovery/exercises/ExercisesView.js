import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { exerciseStageFor } from '../../../../rules/recovery/index.js';
import { useFormat } from '../../../context/FormatContext.js';
import { useHandler } from '../../../context/useAction.js';
import { useStore } from '../../../context/useRecords.js';
import { exercises, exerciseSources, exerciseStages } from '../../../data/exercises/index.js';
import ListRow from '../../ListRow.js';
import SourcesNote from '../../SourcesNote.js';
import RowGroup from '../../RowGroup.js';
import SwitchRow from '../../SwitchRow.js';
import { useRecovery } from '../useRecovery.js';
import ExerciseGroup from './ExerciseGroup.js';
import ExerciseProgress from './ExerciseProgress.js';

const PregnancyExercises = () => {
  const { t } = useTranslation();

  return (
    <ExerciseGroup
      isSuggested
      title={t('exercises.inPregnancy')}
      summary={t('exercises.inPregnancySummary')}
      exercises={exercises.filter(({ suitsPregnancy }) => suitsPregnancy)}
    />
  );
};

const StagedExercises = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const store = useStore();
  const { weeks, path, startDate, profileId } = useRecovery();
  const current = exerciseStageFor(exerciseStages, { weeks, path });

  const handlePath = useHandler((isGentler) =>
    store.save('recoveryProfile', { id: profileId, path: isGentler ? 'caesarean' : 'standard' }),
  );

  const renderStage = (stage) => (
    <ExerciseGroup
      key={stage.id}
      title={stage.title}
      summary={stage.summary}
      isSuggested={stage === current}
      badge={
        stage === current
          ? t('exercises.forNow')
          : t('exercises.fromWeeks', { count: stage.fromWeek[path] })
      }
      exercises={exercises.filter(({ stageId }) => stageId === stage.id)}
    />
  );

  return (
    <>
      <RowGroup>
        <SwitchRow
          title={t('exercises.caesarean')}
          detail={t('exercises.caesareanDetail')}
          value={path === 'caesarean'}
          onChange={handlePath}
        />
        <ListRow
          title={t('exercises.countFrom')}
          detail={startDate ? format.fullDate(startDate) : t('exercises.noDate')}
          onPress={() => navigation.navigate('RecoveryDate')}
        />
      </RowGroup>
      {[current, ...exerciseStages.filter((stage) => stage !== current)].map(renderStage)}
    </>
  );
};

const ExercisesView = () => {
  const { isPregnant } = useRecovery();

  return (
    <>
      <ExerciseProgress />
      {isPregnant ? <PregnancyExercises /> : <StagedExercises />}
      <SourcesNote sources={exerciseSources} />
    </>
  );
};

export default ExercisesView;
