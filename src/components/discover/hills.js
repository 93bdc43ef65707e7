// The shape of the leap timeline: each window is a hill. Days count from the due date.
import { range, sum } from 'd3-array';
import { area, curveMonotoneX } from 'd3-shape';

// A hill runs out gently past its window, as the dates are only rough.
const FOOT_DAYS = 5;
const SAMPLES = 24;

const peakOf = ({ startDay, endDay }) => 26 + (endDay - startDay);

const footOf = ({ startDay, endDay }) => ({
  firstDay: startDay - FOOT_DAYS,
  days: endDay - startDay + 2 * FOOT_DAYS,
});

const hillHeightOn = (leap, day) => {
  const { firstDay, days } = footOf(leap);
  const share = (day - firstDay) / days;
  return share > 0 && share < 1 ? peakOf(leap) * Math.sin(Math.PI * share) ** 2 : 0;
};

export const landHeightOn = (leaps, day) => sum(leaps, (leap) => hillHeightOn(leap, day));

export const hillPath = (leap, x, ground) => {
  const { firstDay, days } = footOf(leap);
  const outline = area(x, ground, (day) => ground - hillHeightOn(leap, day)).curve(curveMonotoneX);
  return outline(range(SAMPLES + 1).map((step) => firstDay + (days * step) / SAMPLES));
};
