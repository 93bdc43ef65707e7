import {
  ALTERNATIVES,
  BECOMING,
  BEFORE_A_NOUN,
  CANNOT,
  DENIALS,
  LATE_DENIALS,
  NEVER,
  SMALL_WORDS,
  WITHOUT,
} from '../words/grammar.js';
import { isClauseEnd } from './tokens.js';

const SCOPE = 4;
const LONGEST_LIST_ITEM = 3;
const PARTICIPLE = /^(runter|raus)?ge(fallen|stuerzt|stossen)$/;

// "oh no blood" and "can't speak without gasping" both report something.
const onlyLooksLikeDenial = (tokens, position) => {
  const before = tokens.slice(Math.max(0, position - SCOPE - 1), position);
  if (WITHOUT.has(tokens[position])) return before.some((word) => CANNOT.has(word));
  return tokens[position - 1] === 'oh';
};

const followsDenial = (tokens, start) => {
  const verb = BECOMING.has(tokens[start - 1]) ? 1 : 0;
  if (NEVER.has(tokens[start - verb - 1])) return true;

  for (let position = start - 1; position >= start - SCOPE; position -= 1) {
    if (DENIALS.has(tokens[position])) return !onlyLooksLikeDenial(tokens, position);
    if (!SMALL_WORDS.before.has(tokens[position])) return false;
  }
  return false;
};

// "no fever or rash"
const endsDeniedList = (tokens, start) => {
  const link = SMALL_WORDS.before.has(tokens[start - 1]) ? start - 2 : start - 1;
  if (!ALTERNATIVES.has(tokens[link])) return false;

  for (let position = link - 1; position >= link - LONGEST_LIST_ITEM; position -= 1) {
    if (isClauseEnd(tokens[position])) return false;
    if (followsDenial(tokens, position)) return true;
  }
  return false;
};

// "nicht vom Sofa gefallen", unless it goes on "sondern vom Tisch".
const endsDeniedEvent = (tokens, start) =>
  tokens[start - 3] === 'nicht' &&
  BEFORE_A_NOUN.has(tokens[start - 2]) &&
  PARTICIPLE.test(tokens[start]) &&
  !tokens.slice(start, start + SCOPE).includes('sondern');

// "Fieber hat sie nicht". The denial must close the clause, or it may belong to the next word.
const precedesDenial = (tokens, end) => {
  for (let position = end + 1; position <= end + SCOPE + 1; position += 1) {
    if (LATE_DENIALS.has(tokens[position])) return isClauseEnd(tokens[position + 1]);
    if (!SMALL_WORDS.after.has(tokens[position])) return false;
  }
  return false;
};

/** Whether the text says that this did not happen. Only small words may stand in between. */
export const isDenied = (tokens, { start, end }) =>
  !DENIALS.has(tokens[start]) &&
  (followsDenial(tokens, start) ||
    endsDeniedList(tokens, start) ||
    endsDeniedEvent(tokens, start) ||
    precedesDenial(tokens, end));
