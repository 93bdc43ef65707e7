import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { exerciseLength, exerciseStepAt } from '../../../../rules/recovery/index.js';
import { SECOND } from '../../../../rules/time/index.js';
import { useIsForeground } from '../../../context/PhoneContext.js';
import { useServices } from '../../../context/ServicesContext.js';
import { useKeepAwake } from '../../../context/useKeepAwake.js';

/** Runs an exercise's hold-and-release timer. It waits whenever the screen is out of sight. */
export const useExerciseTimer = (timer, onDone) => {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const [elapsed, setElapsed] = useState(0);
  const [isStarted, setIsStarted] = useState(false);

  const step = exerciseStepAt(timer, elapsed);
  const cue = timer[step.phase]?.cue ?? t(`exercises.guide.${step.phase}`);
  const isRunning = isStarted && step.phase !== 'done';
  const isTicking = isRunning && isFocused && isForeground;

  useKeepAwake(isRunning);

  useEffect(() => {
    if (!isTicking) return undefined;
    const ticker = setInterval(() => setElapsed((soFar) => soFar + SECOND), SECOND);
    return () => clearInterval(ticker);
  }, [isTicking]);

  // Each change can be felt and heard, since many of these are done lying down with closed eyes.
  const signalPhase = useEffectEvent((phase) => {
    if (phase === 'ready') return;
    AccessibilityInfo.announceForAccessibility(cue);
    if (phase === 'done') onDone();
    else haptics.tap();
  });

  useEffect(() => signalPhase(step.phase), [step.phase]);

  const toggle = () => {
    if (step.phase === 'done') setElapsed(0);
    setIsStarted(!isRunning);
  };

  return {
    ...step,
    cue,
    isRunning,
    hasBegun: isStarted || elapsed > 0,
    progress: elapsed / exerciseLength(timer),
    toggle,
  };
};
