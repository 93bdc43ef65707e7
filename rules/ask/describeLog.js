// A week's figures in words. They are set beside what is usual and never judged against it, because
// nobody knows how much went unlogged.
import { daysLogging } from '../summaries/index.js';
import { MINUTE, WEEK_DAYS } from '../time/index.js';
import { fromStored } from '../units/index.js';

const duration = (length) => {
  const total = Math.round(length / MINUTE);
  const hours = `${Math.floor(total / 60)}\u00a0h`;
  const minutes = `${total % 60}\u00a0min`;
  if (total < 60) return minutes;
  return total % 60 === 0 ? hours : `${hours} ${minutes}`;
};

const count = (value) => String(Math.round(value * 10) / 10);

const volume = (value, unit) => `${fromStored(value, unit)} ${unit}`;

const FIGURES = {
  feeds: { format: count, one: 'feed', entries: 'feeds' },
  bottleMl: { format: volume, of: 'by bottle', entries: 'bottles' },
  breastMs: { format: duration, of: 'at the breast', entries: 'breastfeeds' },
  sleepMs: { format: duration, of: 'of sleep', entries: 'sleeps' },
  nappies: { format: count, one: 'nappy', entries: 'nappies' },
  wetNappies: { format: count, one: 'wet nappy', entries: 'wet nappies' },
  dirtyNappies: { format: count, one: 'dirty nappy', entries: 'dirty nappies' },
  pumpedMl: { format: volume, of: 'pumped', entries: 'pumping sessions' },
};

export const FIGURE_NAMES = Object.keys(FIGURES);

const describeAmount = (figure, value, { volumeUnit }) => {
  const { format, of, one, entries } = FIGURES[figure];
  const amount = format(value, volumeUnit);
  return `${amount} ${of ?? (amount === '1' ? one : entries)}`;
};

const describeDay = (figure, week, period) => {
  const [yesterday, today] = week.days
    .slice(-2)
    .map((day) =>
      day[figure] > 0 ? describeAmount(figure, day[figure], week) : `no ${FIGURES[figure].entries}`,
    );

  return {
    today: `Your log shows ${today} so far today.`,
    yesterday: `Your log shows ${yesterday} yesterday.`,
    'last night': `Days are counted from midnight, so last night is split in two: your log shows ${yesterday} in all of yesterday, and ${today} so far today.`,
  }[period];
};

const describeWeek = (figure, week) => {
  const average = describeAmount(figure, week.averages[figure], week);
  const total = FIGURES[figure].format(week.totals[figure], week.volumeUnit);
  const loggedDays = daysLogging(week.days, figure).length;
  const gaps = loggedDays < WEEK_DAYS ? `, with entries on ${loggedDays} of them` : '';
  const unfinished = week.days.at(-1)[figure] > 0 ? ' The average leaves out today.' : '';
  const spacing =
    figure === 'feeds' && week.feedIntervalMs ? `, ${duration(week.feedIntervalMs)} apart` : '';

  return `Your log shows ${average} a day on average${spacing}, and ${total} in all over the last ${WEEK_DAYS} days${gaps}.${unfinished}`;
};

/** What the log holds of one figure: on the day that `period` names, or else over the week. */
export const describeLog = (figure, week, period) => {
  if (week.totals[figure] === 0) {
    return `Your log has no ${FIGURES[figure].entries} for the last ${WEEK_DAYS} days, so there is no figure of your own to show.`;
  }
  const beganToday = daysLogging(week.days.slice(0, -1), figure).length === 0;
  return period || beganToday
    ? describeDay(figure, week, period ?? 'today')
    : describeWeek(figure, week);
};
