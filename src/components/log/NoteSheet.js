import { useNavigation } from '@react-navigation/native';

import { stageOn } from '../../../rules/children/index.js';
import { findWarning } from '../../../rules/warnings/index.js';
import { useToday } from '../../context/useClock.js';
import EntrySheet from './EntrySheet.js';
import { useEntryForm } from './useEntryForm.js';

const NoteSheet = (entry) => {
  const navigation = useNavigation();
  const today = useToday();

  const pointToHelp = ({ note }) => {
    const warning = !entry.event && findWarning(note, stageOn(entry.child, today));
    if (warning) navigation.navigate('Help', warning);
  };

  return <EntrySheet form={useEntryForm({ ...entry, onSaved: pointToHelp })} />;
};

export default NoteSheet;
