import { useState } from 'react';

import BottleSheet from '../../components/log/BottleSheet.js';
import BreastSheet from '../../components/log/BreastSheet.js';
import NappySheet from '../../components/log/NappySheet.js';
import NoteSheet from '../../components/log/NoteSheet.js';
import PumpSheet from '../../components/log/PumpSheet.js';
import SleepSheet from '../../components/log/SleepSheet.js';
import SolidsSheet from '../../components/log/SolidsSheet.js';
import TemperatureSheet from '../../components/log/TemperatureSheet.js';
import { useChild } from '../../context/ChildContext.js';
import { useStore } from '../../context/useRecords.js';

const SHEETS = {
  breast: BreastSheet,
  bottle: BottleSheet,
  nappy: NappySheet,
  sleep: SleepSheet,
  pump: PumpSheet,
  solids: SolidsSheet,
  temperature: TemperatureSheet,
  note: NoteSheet,
};

/** Adds an entry of `type` for the selected child or, given an `id`, edits that one. */
const LogScreen = ({ route }) => {
  const { type, id } = route.params;
  const store = useStore();
  const selectedChild = useChild();

  // Fixed when the sheet opens, so that nothing arriving from the other phone changes its subject.
  const [entry, setEntry] = useState(() => {
    const event = store.find('careEvent', id);
    return { type, event, child: store.find('child', event?.childId) ?? selectedChild };
  });
  const TypeSheet = SHEETS[type];

  const handleChildChange = (childId) =>
    setEntry({ ...entry, child: store.find('child', childId) });

  return <TypeSheet {...entry} onChildChange={handleChildChange} />;
};

export default LogScreen;
