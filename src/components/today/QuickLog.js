import { runningTimers } from '../../../rules/care/index.js';
import { isBorn } from '../../../rules/children/index.js';
import { useChildren } from '../../context/ChildContext.js';
import { useNow } from '../../context/useClock.js';
import { useRecentRecords } from '../../context/useRecords.js';
import QuickTiles from './QuickTiles.js';
import RunningTimers from './RunningTimers.js';

/** The foot of Today: every child's running timers, over the tiles for the selected one. */
const QuickLog = () => {
  const { child, children } = useChildren();
  const now = useNow();
  const running = runningTimers(useRecentRecords('careEvent'), now);
  const timersOf = ({ id }) => running.filter((event) => event.childId === id);
  const timers = children.flatMap(timersOf);
  const ownTimer = (type) => timersOf(child).find((event) => event.type === type);

  return (
    <>
      {timers.length > 0 && <RunningTimers timers={timers} childId={child.id} />}
      {isBorn(child) && (
        <QuickTiles childId={child.id} feed={ownTimer('breast')} sleep={ownTimer('sleep')} />
      )}
    </>
  );
};

export default QuickLog;
