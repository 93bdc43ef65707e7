export * from './plan.js';
export * from './repeats.js';
export * from './rounds.js';
export * from './slots.js';
