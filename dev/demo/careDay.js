import { HOUR, MINUTE } from '../../rules/time/index.js';

const SHORTEST_SLEEP = 25 * MINUTE;
const TIME_FOR_A_FEED = 40 * MINUTE;

export const minutes = (count) => Math.round(count) * MINUTE;

const planNaps = ({ morning, bedtime, rhythm, random }) => {
  const latestEnd = bedtime - minutes(rhythm.awake * 0.8);
  const naps = [];
  let startAt = morning + minutes(random.around(rhythm.awake, 0.1));
  while (startAt + SHORTEST_SLEEP < latestEnd) {
    const endAt = Math.min(startAt + minutes(random.around(rhythm.nap, 0.25)), latestEnd);
    naps.push({ startAt, endAt });
    startAt = endAt + minutes(random.around(rhythm.awake, 0.1));
  }
  return naps;
};

const planNight = ({ bedtime, nextMorning, rhythm, random }) => {
  const stretches = [];
  let startAt = bedtime;
  while (startAt < nextMorning) {
    const usual = stretches.length === 0 ? rhythm.longestSleep : rhythm.nightSleep;
    const wakesAt = startAt + minutes(random.around(usual));
    const endAt = wakesAt > nextMorning - 1.5 * HOUR ? nextMorning : wakesAt;
    stretches.push({ startAt, endAt });
    startAt = endAt + minutes(rhythm.breastfeed + random.between(16, 26));
  }
  return stretches;
};

/** Times about `gap` minutes apart, each brought forward rather than falling into a sleep. */
const spreadOver = (wakeSpans, gap, random) => {
  const times = [];
  let dueAt = -Infinity;
  wakeSpans.forEach(({ from, until }, index) => {
    const lastChance = Math.max(from, until - TIME_FOR_A_FEED);
    const nextWaking = wakeSpans[index + 1]?.from ?? until;
    const earlyBy = Math.min((nextWaking - lastChance) / 2, minutes(gap / 2));
    while (dueAt < lastChance + earlyBy) {
      const at = Math.min(Math.max(dueAt, from), lastChance);
      times.push(at);
      dueAt = at + minutes(random.around(gap, 0.1));
    }
  });
  return times;
};

/** When a baby sleeps, feeds and is changed, from one morning to the next. */
export const planDay = (day) => {
  const { morning, rhythm, random } = day;
  const naps = planNaps(day);
  const sleeps = [...naps, ...planNight(day)];
  const wakeSpans = sleeps.map(({ startAt }, index) => ({
    from: sleeps[index - 1]?.endAt ?? morning,
    until: startAt,
  }));

  return {
    sleeps,
    daytimeSpans: wakeSpans.slice(0, naps.length + 1),
    nappyTimes: spreadOver(wakeSpans, rhythm.nappyGap, random).map((at) => at + 2 * MINUTE),
    feedTimes: spreadOver(wakeSpans, rhythm.feedGap, random).map((at) => at + 5 * MINUTE),
  };
};
