// Kept files are named by user and household, so that they can be wiped without their records.

const EXTENSIONS = { 'image/jpeg': 'jpg', 'image/png': 'png', 'application/pdf': 'pdf' };

const UNSAFE_IN_NAMES = /[\s/\\:*?"<>|%#]+/g;
// File systems allow 255 bytes, and a character takes up to four.
const MOST_NAME_CHARACTERS = 60;

export const userPrefix = (userId) => `${userId}_`;

export const householdPrefix = ({ userId, householdId }) => `${userPrefix(userId)}${householdId}_`;

export const fileName = (owner, { id, mimeType }) =>
  `${householdPrefix(owner)}file_${id}.${EXTENSIONS[mimeType]}`;

export const thumbnailName = (owner, { id }) => `${householdPrefix(owner)}thumbnail_${id}.jpg`;

/** The name under which a document leaves the app, such as "Birth certificate.pdf". */
export const readableName = ({ title, mimeType }) => {
  const characters = [...title.replace(UNSAFE_IN_NAMES, ' ')].slice(0, MOST_NAME_CHARACTERS);
  const stem = characters.join('').replace(/^[ .]+|[ .]+$/g, '');
  return `${stem || 'document'}.${EXTENSIONS[mimeType]}`;
};
