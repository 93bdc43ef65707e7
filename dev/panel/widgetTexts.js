import { lightFormat } from 'date-fns/lightFormat';

import { formatStopwatch } from '../../src/utils/format.js';

const SIDES = { left: 'Left side', right: 'Right side', both: 'Both sides' };

export const clockText = (instant) => lightFormat(instant, 'HH:mm');

export const lastFeedTexts = ({ childName, lastFeed }) => ({
  title: `${childName}’s last feed`,
  value: lastFeed ? clockText(lastFeed.startAt) : 'None yet',
  detail: lastFeed?.type === 'bottle' ? `Bottle, ${lastFeed.amountMl} ml` : SIDES[lastFeed?.side],
});

export const nextFeedTexts = ({ nextFeed }) => ({
  title: 'Next feed likely',
  value: nextFeed
    ? [nextFeed.windowStart, nextFeed.windowEnd].map(clockText).join('–')
    : 'Not known',
  detail: 'Cues come first',
});

export const liveFeedTexts = ({ childName, side, elapsedMs, runningSince }, now) => {
  const elapsed = elapsedMs + Math.max(0, now - (runningSince ?? now));
  return {
    title: runningSince ? `${childName} is feeding` : `${childName}’s feed is paused`,
    value: formatStopwatch(elapsed),
    detail: SIDES[side],
  };
};
