import { breastTimeOf, isRunning, sideTimesOf } from '../../rules/care/index.js';
import { SIDES } from '../../rules/records/kinds/care.js';
import { joinDetails } from './format.js';

const describeBreastfeed = (feed, { t, format, now }) => {
  const onSide = (side, time) =>
    t('log.entry.onSide', { side: t(`log.side.${side}`), duration: format.duration(time) });

  const times = sideTimesOf(feed, now);
  const timedSides = SIDES.filter((side) => times[`${side}Ms`] > 0);
  if (timedSides.length > 0) {
    return joinDetails(...timedSides.map((side) => onSide(side, times[`${side}Ms`])));
  }
  const length = breastTimeOf(feed, now);
  return joinDetails(feed.side && t(`log.side.${feed.side}`), length && format.duration(length));
};

const DESCRIBERS = {
  breast: describeBreastfeed,
  bottle: ({ amountMl, milkType }, { t, format }) =>
    joinDetails(format.volume(amountMl), milkType && t(`log.milk.${milkType}`)),
  nappy: ({ nappy }, { t }) => t(`log.entry.nappy.${nappy}`),
  sleep: ({ startAt, endAt }, { format }) => (endAt ? format.duration(endAt - startAt) : ''),
  pump: ({ amountMl, side }, { t, format }) =>
    joinDetails(amountMl && format.volume(amountMl), side && t(`log.side.${side}`)),
  solids: ({ foods }) => foods?.join(', ') ?? '',
  temperature: ({ temperatureC }, { format }) => format.temperature(temperatureC),
  note: () => '',
};

/** What an entry holds, in a few words: "120 ml · Formula". */
export const describeEntry = (event, wording) =>
  isRunning(event, wording.now)
    ? wording.t('log.entry.running')
    : DESCRIBERS[event.type](event, wording);

/** The one thing to know about a finished entry: "120 ml", "Both sides 16 min". */
export const describeEntryBriefly = (event, wording) => {
  const { t, format, now } = wording;
  if (event.type === 'bottle') return format.volume(event.amountMl);
  if (event.type !== 'breast' || !event.side) return describeEntry(event, wording);
  const duration = format.duration(breastTimeOf(event, now));
  return t('log.entry.onSide', { side: t(`log.side.${event.side}`), duration });
};

/** "14:05", "21:00–05:30" or "Since 13:00". */
export const describeEntryTime = (event, { t, format, now }) => {
  const from = format.time(event.startAt);
  if (isRunning(event, now)) return t('log.entry.since', { time: from });
  if (event.type !== 'sleep' || !event.endAt) return from;
  return t('time.span', { from, to: format.time(event.endAt) });
};

/** A figure of a day's summary, in its unit. */
export const describeFigure = (figure, value, { format }) => {
  if (figure.endsWith('Ms')) return format.duration(value);
  if (figure.endsWith('Ml')) return format.volume(value);
  return String(Math.round(value * 10) / 10);
};

/** "7 feeds · 240 ml · 6 nappies · 14 h asleep" */
export const describeTotals = ({ feeds, bottleMl, nappies, sleepMs }, { t, format }) =>
  joinDetails(
    feeds && t('history.day.feeds', { count: feeds }),
    bottleMl && format.volume(bottleMl),
    nappies && t('history.day.nappies', { count: nappies }),
    sleepMs && t('history.day.sleep', { duration: format.duration(sleepMs) }),
  );
