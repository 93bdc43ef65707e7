import { INDICATORS } from '../../rules/growth/index.js';

/** A stored weight, length or head circumference in the user's units. */
export const describeAmount = (indicator, value, { format }) =>
  format[INDICATORS[indicator].quantity](value);

/** "P49". Past the first and the last percentile, a number would claim too much. */
const describePercentile = (percentile, { t }) => {
  if (percentile < 1) return t('growth.belowFirstPercentile');
  if (percentile > 99) return t('growth.aboveLastPercentile');
  return t('growth.percentile', { percentile: Math.round(percentile) });
};

/** A point's percentile or, in the first days, its change since birth. Null if it has neither. */
export const describeStanding = ({ percentile, noPercentile, changeSinceBirth }, { t }) => {
  if (percentile !== null) return describePercentile(percentile, { t });
  if (noPercentile !== 'firstDays' || changeSinceBirth === null) return null;

  return t('growth.sinceBirth', {
    sign: changeSinceBirth < 0 ? '−' : '+',
    percent: Math.abs(100 * changeSinceBirth).toFixed(1),
  });
};

/** The age at which a point is plotted. */
export const describePointAge = ({ date, ageDays, isCorrected }, child, { t, format }) => {
  if (date === child.birthDate) return t('growth.atBirth');
  if (!isCorrected || ageDays <= 0) return format.age(child, date);
  return t('growth.correctedAge', {
    age: format.age({ ...child, birthDate: child.dueDate }, date),
  });
};

/** A trend in a calm sentence, or why there is no percentile to judge it by. */
export const describeCourse = ({ latest, course }, child, { t }) => {
  const { name } = child;
  if (course) return t(`growth.course.${course}`, { name });

  const lacksBirthWeight = latest.noPercentile === 'firstDays' && latest.changeSinceBirth === null;
  return t(`growth.noPercentile.${lacksBirthWeight ? 'noBirthWeight' : latest.noPercentile}`, {
    name,
  });
};

const directionOf = (change) => {
  if (change === 0) return 'same';

  return change > 0 ? 'up' : 'down';
};

/** The step from the point before the latest, or null if there is none. */
export const describeLastStep = ({ indicator, points, latest }, { t, format }) => {
  const previous = points.filter(({ date }) => date < latest.date).at(-1);
  if (!previous) return null;

  const change = latest.value - previous.value;

  return t(`growth.step.${directionOf(change)}`, {
    amount: describeAmount(indicator, Math.abs(change), { format }),
    date: format.date(previous.date),
  });
};
