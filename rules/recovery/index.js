export * from './exercises.js';
export * from './mood.js';
export * from './situation.js';
