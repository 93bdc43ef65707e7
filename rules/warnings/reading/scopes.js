import { actually, appliesHere, supposing } from '../words/framing.js';
import { CARRYING_ON } from '../words/grammar.js';
import { child, mother } from '../words/people.js';
import { FULL_STOP, isPause } from './tokens.js';

const LONGEST_SUPPOSITION = 14;

/** For each token, 'child' or 'mother': whoever was named last. */
export const findPersons = (reading, firstPerson) => {
  const childAt = reading.positionsOf(child);
  const motherAt = reading.positionsOf(mother);
  let person = firstPerson;

  return reading.tokens.map((_, position) => {
    if (childAt[position]) person = 'child';
    else if (motherAt[position]) person = 'mother';
    return person;
  });
};

const startsAfresh = (token, next) =>
  token === FULL_STOP || (isPause(token) && !CARRYING_ON.has(next));

/** For each token, whether it stands in a supposition, such as "how do I prevent choking". */
export const findSuppositions = (reading) => {
  if (reading.has(appliesHere)) return [];

  const opensAt = reading.positionsOf(supposing);
  const closesAt = reading.positionsOf(actually);
  let wordsLeft = 0;

  return reading.tokens.map((token, position) => {
    if (opensAt[position]) wordsLeft = LONGEST_SUPPOSITION;
    else if (closesAt[position] || startsAfresh(token, reading.tokens[position + 1])) wordsLeft = 0;
    else wordsLeft -= 1;
    return wordsLeft > 0;
  });
};
