import { hash, randomBytes, randomInt } from 'node:crypto';

export const sha256 = (text) => hash('sha256', text, 'buffer');

/** 256 random bits: too many to guess, so a plain hash is enough to store one by. */
export const newSecret = () => randomBytes(32).toString('base64url');

/** A short code for people to type. */
export const newCode = (alphabet, length) =>
  Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');
