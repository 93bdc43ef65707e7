import { useTranslation } from 'react-i18next';

import { exerciseDayId, exerciseProgress } from '../../../../rules/recovery/index.js';
import { useAccount } from '../../../context/SessionContext.js';
import { useHandler } from '../../../context/useAction.js';
import { useToday } from '../../../context/useClock.js';
import { useRecords } from '../../../context/useRecords.js';
import { useUndoableEdits } from '../../../context/useUndoableEdits.js';

export const useExerciseProgress = () => {
  const { t } = useTranslation();
  const { user } = useAccount();
  const edits = useUndoableEdits();
  const date = useToday();
  const progress = exerciseProgress(useRecords('exerciseDay'), date);

  const markDone = useHandler((exerciseId) => {
    const exerciseIds = [...new Set([...progress.doneToday, exerciseId])];
    return edits.save(
      'exerciseDay',
      { id: exerciseDayId(user.id, date), date, exerciseIds },
      t('exercises.noted'),
    );
  });

  return { ...progress, markDone };
};
