import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { CARE_LOOK } from '../../constants/careTypes.js';
import Row from '../Row.js';
import Tile from '../Tile.js';
import { useTimerActions } from './useTimerActions.js';

const MORE_LOOK = { icon: 'add', tone: 'neutral' };

/** Opens the sheet for a type of entry or, without one, the list of the other types. */
const SheetTile = ({ type, runningId }) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();

  return (
    <Tile
      compact
      {...(CARE_LOOK[type] ?? MORE_LOOK)}
      label={t(`today.tiles.${type ?? 'more'}`)}
      onPress={() => (type ? navigate('Log', { type, id: runningId }) : navigate('MoreEntries'))}
    />
  );
};

const SteadySheetTile = memo(SheetTile);

const SleepTile = ({ childId, sleep }) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { startSleep, stop } = useTimerActions();

  return (
    <Tile
      compact
      {...CARE_LOOK.sleep}
      {...(sleep && { icon: 'wb-sunny' })}
      label={t(sleep ? 'today.tiles.wake' : 'today.tiles.sleep')}
      onPress={() => (sleep ? stop(sleep) : startSleep(childId))}
      onLongPress={() => navigate('Log', { type: 'sleep', id: sleep?.id })}
    />
  );
};

/** `feed` and `sleep` are the child's running timers, if any. */
const QuickTiles = ({ childId, feed, sleep }) => {
  const { t } = useTranslation();

  return (
    <Row gap="sm" role="toolbar" aria-label={t('today.tiles.label')}>
      <SteadySheetTile type="breast" runningId={feed?.id} />
      <SteadySheetTile type="bottle" />
      <SteadySheetTile type="nappy" />
      <SleepTile childId={childId} sleep={sleep} />
      <SteadySheetTile />
    </Row>
  );
};

export default memo(QuickTiles);
