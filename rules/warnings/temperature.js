export const FEVER_C = 38;
const HIGH_FEVER_C = 39;
const VERY_HIGH_FEVER_C = 40;
const LOW_C = 36;

// Each limit is the longest that so many calendar months can be.
export const EIGHT_WEEKS = 56;
export const THREE_MONTHS = 92;
export const SIX_MONTHS = 184;

const warning = (sign, help) => ({ sign, subject: 'baby', help });

/** The warning that a child's temperature calls for, or null. At an unknown age, any fever does. */
export const judgeTemperature = ({ temperatureC, ageDays = null }) => {
  if (!Number.isFinite(temperatureC)) return null;
  const isUpTo = (days) => ageDays !== null && ageDays <= days;

  if (temperatureC < LOW_C) {
    return warning('lowTemperature', isUpTo(EIGHT_WEEKS) ? 'ambulance' : 'urgent');
  }
  if (temperatureC < FEVER_C) return null;
  if (isUpTo(THREE_MONTHS)) return warning('youngBabyFever', 'ambulance');

  const limit = isUpTo(SIX_MONTHS) ? HIGH_FEVER_C : VERY_HIGH_FEVER_C;
  return ageDays === null || temperatureC >= limit ? warning('fever', 'urgent') : null;
};
