export { CHART_SPANS, fittingSpan, growthChart } from './chart.js';
export { FIRST_STANDING_DAY, INDICATOR_NAMES, INDICATORS } from './indicators.js';
export { findJumps } from './jumps.js';
export { valueAtZ, zScore } from './standard.js';
export { growthTrend } from './trend.js';
