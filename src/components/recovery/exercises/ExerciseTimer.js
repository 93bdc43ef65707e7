import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Platform, StyleSheet, View } from 'react-native';

import { SECOND } from '../../../../rules/time/index.js';
import { COMPACT_FONT_SCALE, RADIUS, SPACE } from '../../../constants/theme.js';
import { useTone } from '../../../context/usePalette.js';
import AppText from '../../AppText.js';
import Card from '../../Card.js';
import Icon from '../../Icon.js';
import ProgressBar from '../../ProgressBar.js';

const SIZE = 164;
const DRAWN_IN = 0.62;
const LONGEST_MOVE = 1.2 * SECOND;

/** Draws in for a hold and opens out for the release, as the muscles do. */
const ExerciseTimer = ({ run, timer }) => {
  const { t } = useTranslation();
  const { soft, fill, onFill } = useTone('breast');
  const [scale] = useState(() => new Animated.Value(1));
  const { phase, round, secondsLeft, cue, hasBegun, progress } = run;
  const isCounting = hasBegun && phase !== 'done';

  useEffect(() => {
    const duration = Math.min(LONGEST_MOVE, (timer.hold.seconds * SECOND) / 2);
    const toValue = phase === 'hold' ? DRAWN_IN : 1;
    Animated.timing(scale, { toValue, duration, useNativeDriver: Platform.OS !== 'web' }).start();
  }, [phase, scale, timer]);

  return (
    <Card>
      <View style={[styles.halo, { backgroundColor: soft }]}>
        <Animated.View style={[styles.core, { backgroundColor: fill, transform: [{ scale }] }]} />
        {isCounting ? (
          <AppText
            variant="display"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={{ color: onFill }}
          >
            {secondsLeft}
          </AppText>
        ) : (
          <Icon name={hasBegun ? 'check' : 'spa'} size={48} color={onFill} />
        )}
      </View>
      <View>
        <AppText variant="title" centred>
          {hasBegun ? cue : t('exercises.guide.waiting')}
        </AppText>
        <AppText tone="muted" centred>
          {hasBegun
            ? t('exercises.guide.round', { round, rounds: timer.rounds })
            : t('exercises.guide.plan', {
                rounds: timer.rounds,
                hold: timer.hold.seconds,
                release: timer.release.seconds,
              })}
        </AppText>
      </View>
      <ProgressBar tone="breast" progress={progress} label={t('exercises.guide.progress')} />
    </Card>
  );
};

const styles = StyleSheet.create({
  halo: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZE,
    height: SIZE,
    borderRadius: RADIUS.pill,
  },
  core: {
    position: 'absolute',
    width: SIZE - SPACE.xl,
    height: SIZE - SPACE.xl,
    borderRadius: RADIUS.pill,
  },
});

export default ExerciseTimer;
