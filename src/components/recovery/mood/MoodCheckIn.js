import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { moodEntryId } from '../../../../rules/recovery/index.js';
import { useAccount } from '../../../context/SessionContext.js';
import { useHandler } from '../../../context/useAction.js';
import { useToday } from '../../../context/useClock.js';
import { useRecord } from '../../../context/useRecords.js';
import { useUndoableEdits } from '../../../context/useUndoableEdits.js';
import AppButton from '../../AppButton.js';
import Card from '../../Card.js';
import Heading from '../../Heading.js';
import MoodFaces from './MoodFaces.js';

const MoodCheckIn = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const edits = useUndoableEdits();
  const date = useToday();
  const id = moodEntryId(useAccount().user.id, date);
  const entry = useRecord('moodEntry', id);

  // The note is named so that a check-in deleted earlier today does not bring its own back.
  const handleScore = useHandler((score) =>
    edits.save('moodEntry', { id, date, score, note: entry?.note ?? null }, t('common.saved')),
  );

  return (
    <Card>
      <Heading>{t('mood.question')}</Heading>
      <MoodFaces value={entry?.score} onChange={handleScore} />
      <AppButton
        compact
        variant="text"
        tone="breast"
        icon="edit"
        label={t(entry?.note ? 'mood.editNote' : 'mood.addNote')}
        onPress={() => navigation.navigate('MoodEntry', { date })}
      />
    </Card>
  );
};

export default MoodCheckIn;
