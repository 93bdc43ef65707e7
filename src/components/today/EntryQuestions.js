import { isBorn } from '../../../rules/children/index.js';
import { useChildren } from '../../context/ChildContext.js';
import { useNow } from '../../context/useClock.js';
import { useDeferredEntries } from '../../context/useRecords.js';
import DoubleEntryNotice from './DoubleEntryNotice.js';
import ForgottenTimers from './ForgottenTimers.js';

const QuestionsAbout = ({ child }) => {
  const day = { child, events: useDeferredEntries(child.id), now: useNow() };
  return (
    <>
      <DoubleEntryNotice {...day} />
      <ForgottenTimers {...day} />
    </>
  );
};

/** Entries that need a parent's word, whichever child is selected. */
const EntryQuestions = () =>
  useChildren()
    .children.filter(isBorn)
    .map((child) => <QuestionsAbout key={child.id} child={child} />);

export default EntryQuestions;
