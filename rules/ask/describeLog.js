// A week's figures in words. They are set beside what is usual and never judged against it, because
// nobody knows how much went unlogged.
import { daysLogging } from '../summaries/index.js';
import { MINUTE } from '../time/index.js';
import { fromStored } from '../units/index.js';

const counted = (one, many) => (value) => {
  const count = Math.round(value * 10) / 10;
  return `${count} ${count === 1 ? one : many}`;
};

const duration = (length) => {
  const total = Math.round(length / MINUTE);
  const hours = `${Math.floor(total / 60)}\u00a0h`;
  const minutes = `${total % 60}\u00a0min`;
  if (total < 60) return minutes;
  return total % 60 === 0 ? hours : `${hours} ${minutes}`;
};

const timed = (what) => (value) => `${duration(value)} ${what}`;
const measured = (what) => (value, unit) => `${fromStored(value, unit)} ${unit} ${what}`;

const WORDING = {
  feeds: { entries: 'feeds', amount: counted('feed', 'feeds') },
  bottleMl: { entries: 'bottles', amount: measured('by bottle') },
  breastMs: { entries: 'breastfeeds', amount: timed('at the breast') },
  sleepMs: { entries: 'sleeps', amount: timed('of sleep') },
  nappies: { entries: 'nappies', amount: counted('nappy', 'nappies') },
  wetNappies: { entries: 'wet nappies', amount: counted('wet nappy', 'wet nappies') },
  dirtyNappies: { entries: 'dirty nappies', amount: counted('dirty nappy', 'dirty nappies') },
  pumpedMl: { entries: 'pumping sessions', amount: measured('pumped') },
};

export const FIGURE_NAMES = Object.keys(WORDING);

const describeDay = (figure, week, period) => {
  const { entries, amount } = WORDING[figure];
  const on = (day) => (day[figure] > 0 ? amount(day[figure], week.volumeUnit) : `no ${entries}`);
  const [yesterday, today] = week.days.slice(-2).map(on);

  return {
    today: `Your log shows ${today} so far today.`,
    yesterday: `Your log shows ${yesterday} yesterday.`,
    'last night': `Days are counted from midnight, so last night is split in two: your log shows ${yesterday} in all of yesterday, and ${today} so far today.`,
  }[period];
};

const describeWeek = (figure, week) => {
  const amount = (value) => WORDING[figure].amount(value, week.volumeUnit);
  const logged = daysLogging(week.days, figure);
  const span = logged.length < week.days.length ? `${logged.length} of the last 7` : 'the last 7';
  const spacing =
    figure === 'feeds' && week.feedIntervalMs
      ? `, about ${duration(week.feedIntervalMs)} apart`
      : '';

  const total = `Your log shows ${amount(week.totals[figure])} over ${span} days.`;
  if (logged.length === 1) return total;
  return `${total} The daily average, leaving out today, is ${amount(week.averages[figure])}${spacing}.`;
};

/** What the log holds of one figure: on the day that `period` names, or else over the week. */
export const describeLog = (figure, week, period) => {
  if (week.totals[figure] === 0) {
    return `No ${WORDING[figure].entries} are logged for the last 7 days, so I have no figure of your own to give.`;
  }
  const isOnlyToday = week.days.at(-1)[figure] === week.totals[figure];
  const hasEarlierDays = daysLogging(week.days, figure).length > 1;
  if (isOnlyToday && !hasEarlierDays) return describeDay(figure, week, period ?? 'today');
  return period ? describeDay(figure, week, period) : describeWeek(figure, week);
};
