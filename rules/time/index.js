export * from './calendar.js';
export * from './units.js';
export * from './zones.js';
