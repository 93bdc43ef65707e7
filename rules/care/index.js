export * from './doubles.js';
export * from './entryProblems.js';
export * from './episodes.js';
export * from './feedTimes.js';
export * from './foods.js';
export * from './intervals.js';
export * from './latest.js';
export * from './timers.js';
