import { useTranslation } from 'react-i18next';

import { doseToAskAbout } from '../../../rules/medicines/index.js';
import { DAY } from '../../../rules/time/index.js';
import { useFeedback } from '../../context/FeedbackContext.js';
import { useTimeZone } from '../../context/PhoneContext.js';
import { useHandler } from '../../context/useAction.js';
import { useStore } from '../../context/useRecords.js';
import { useUndoableEdits } from '../../context/useUndoableEdits.js';
import { RECENT_DAYS } from '../../services/store/index.js';
import { useDoseWords } from './useDoseWords.js';

export const doseGivenNow = (medicine, plannedTime = null) => ({
  childId: medicine.childId,
  medicationId: medicine.id,
  takenAt: Date.now(),
  plannedTime,
  dose: medicine.dose,
});

/** Gives a function that asks before a second dose, and resolves to whether to log it. */
export const useSecondDoseCheck = (medicine) => {
  const { t } = useTranslation();
  const store = useStore();
  const timeZone = useTimeZone();
  const words = useDoseWords();
  const { confirm } = useFeedback();

  return async (dose) => {
    const from = dose.takenAt - RECENT_DAYS * DAY;
    const doses = await store.read({ kind: 'medDose', childId: medicine.childId, from });
    const logged = doseToAskAbout(dose, { medicine, doses, timeZone });
    if (!logged) return true;

    return confirm({
      title: t('medicines.second.title'),
      message: t('medicines.second.message', {
        medicine: medicine.name,
        byWhom: words.byWhom(logged),
      }),
      confirmLabel: t('medicines.second.confirm'),
    });
  };
};

/** Gives the handler for a tick. */
export const useLogDose = (medicine, plannedTime) => {
  const { t } = useTranslation();
  const edits = useUndoableEdits();
  const mayLog = useSecondDoseCheck(medicine);

  const logDose = useHandler(async () => {
    const dose = doseGivenNow(medicine, plannedTime);
    if (!(await mayLog(dose))) return;
    await edits.save('medDose', dose, t('medicines.logged', { medicine: medicine.name }));
  });

  return logDose;
};
