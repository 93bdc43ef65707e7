export { derivedId } from './ids.js';
export { isPrivate, recordKinds } from './kinds/index.js';
export { validateFields, validateRecord } from './validate.js';
export { isSameVersion, nextUpdatedAt, supersedes } from './versions.js';
