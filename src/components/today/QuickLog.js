import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { runningTimers } from '../../../rules/care/index.js';
import { isBorn } from '../../../rules/children/index.js';
import { CARE_LOOK } from '../../constants/careTypes.js';
import { useChildren } from '../../context/ChildContext.js';
import { useNow } from '../../context/useClock.js';
import { useRecentRecords } from '../../context/useRecords.js';
import Row from '../Row.js';
import Tile from '../Tile.js';
import RunningTimers from './RunningTimers.js';
import { useTimerActions } from './useTimerActions.js';

const QuickTiles = ({ childId, feed, sleep }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { startSleep, stop } = useTimerActions();

  const openSheet = (type, event) => navigation.navigate('Log', { type, id: event?.id });
  const lookOf = (type) => ({ ...CARE_LOOK[type], compact: true, label: t(`today.tiles.${type}`) });

  return (
    <Row gap="sm" role="toolbar" aria-label={t('today.tiles.label')}>
      <Tile {...lookOf('breast')} onPress={() => openSheet('breast', feed)} />
      <Tile {...lookOf('bottle')} onPress={() => openSheet('bottle')} />
      <Tile {...lookOf('nappy')} onPress={() => openSheet('nappy')} />
      <Tile
        {...lookOf('sleep')}
        {...(sleep && { icon: 'wb-sunny', label: t('today.tiles.wake') })}
        onPress={() => (sleep ? stop(sleep) : startSleep(childId))}
        onLongPress={() => openSheet('sleep', sleep)}
      />
      <Tile
        compact
        icon="add"
        tone="neutral"
        label={t('today.tiles.more')}
        onPress={() => navigation.navigate('MoreEntries')}
      />
    </Row>
  );
};

const SteadyQuickTiles = memo(QuickTiles);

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
        <SteadyQuickTiles childId={child.id} feed={ownTimer('breast')} sleep={ownTimer('sleep')} />
      )}
    </>
  );
};

export default QuickLog;
