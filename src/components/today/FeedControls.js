import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  isPaused,
  pauseFeed,
  resumeFeed,
  sideInUse,
  sideTimesOf,
  switchSide,
} from '../../../rules/care/index.js';
import { SIDES } from '../../../rules/records/kinds/care.js';
import { RADIUS, SPACE, TOUCH_TARGET } from '../../constants/theme.js';
import { usePalette } from '../../context/usePalette.js';
import AppText from '../AppText.js';
import RoundButton from '../RoundButton.js';
import Row from '../Row.js';
import Stopwatch from '../Stopwatch.js';
import Tappable from '../Tappable.js';
import { useTimerActions } from './useTimerActions.js';

const SideButton = ({ feed, side }) => {
  const { t } = useTranslation();
  const { adjust } = useTimerActions();
  const { tones, line } = usePalette();
  const isInUse = side === sideInUse(feed);
  const tone = isInUse ? 'breast' : 'muted';
  const surface = isInUse
    ? { backgroundColor: tones.breast.soft, borderColor: tones.breast.ink }
    : { borderColor: line };

  return (
    <Tappable
      role="radio"
      aria-checked={isInUse}
      style={[styles.side, surface]}
      onPress={() => adjust(feed, isInUse ? resumeFeed : switchSide)}
    >
      <AppText variant="label" tone={tone}>
        {t(`log.side.${side}`)}
      </AppText>
      <Stopwatch
        variant="detail"
        tone={tone}
        elapsedAt={(now) => sideTimesOf(feed, now)[`${side}Ms`]}
      />
    </Tappable>
  );
};

/** The time on each side, where a tap switches to that side, and pause. */
const FeedControls = ({ feed }) => {
  const { t } = useTranslation();
  const { adjust } = useTimerActions();
  const paused = isPaused(feed);

  return (
    <Row gap="sm">
      <Row role="radiogroup" aria-label={t('log.side.label')} gap="sm" style={styles.sides}>
        {SIDES.map((side) => (
          <SideButton key={side} feed={feed} side={side} />
        ))}
      </Row>
      <RoundButton
        soft
        tone="breast"
        icon={paused ? 'play-arrow' : 'pause'}
        label={t(paused ? 'log.timer.resume' : 'log.timer.pause')}
        onPress={() => adjust(feed, paused ? resumeFeed : pauseFeed)}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  sides: { flex: 1 },
  side: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'center',
    columnGap: SPACE.sm,
    minHeight: TOUCH_TARGET,
    borderWidth: 1.5,
    borderRadius: RADIUS.pill,
  },
});

export default FeedControls;
