// No text here mentions a baby, since the reader may have lost hers.
export { pregnancySigns, recoverySigns } from './signs.js';
export { lossTopic, recoverySources, recoveryTopics } from './topics.js';
