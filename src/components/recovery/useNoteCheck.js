import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { daysBetween } from '../../../rules/time/index.js';
import { findWarning } from '../../../rules/warnings/index.js';
import { useToday } from '../../context/useClock.js';
import { useRecovery } from './useRecovery.js';

/** Gives a function that opens the Help card if a saved record's note holds a warning sign. */
export const useNoteCheck = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { pregnancyWeek, startDate } = useRecovery();

  return ({ note }) => {
    const ageDays = startDate && daysBetween(startDate, today);
    const warning = findWarning(note, { ageDays, pregnancyWeek, about: 'mother' });
    if (!warning) return;

    // The usual words for a crisis speak of holding a baby.
    const text = warning.help === 'crisis' ? t('recovery.crisis') : undefined;
    navigation.navigate('Help', { help: warning.help, subject: warning.subject, text });
  };
};
