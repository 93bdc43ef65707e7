import { wordListsIn } from './concepts.js';
import { compileLexicon } from './reading/lexicon.js';
import { remembering } from './reading/maps.js';
import { read } from './reading/read.js';
import { SIGNS } from './signs/index.js';
import { everydayQuestion } from './words/calm.js';
import * as framing from './words/framing.js';
import { OTHER_SENSES } from './words/otherSenses.js';
import * as people from './words/people.js';
import { findWorry, isWorthMentioning, WORRY_CONCEPTS } from './worry/index.js';

export { judgeTemperature } from './temperature.js';

const MOST_URGENT_FIRST = ['ambulance', 'poison', 'violence', 'crisis', 'urgent'];

const signLists = new Set(
  wordListsIn([
    ...SIGNS.flatMap(({ when }) => when),
    everydayQuestion,
    ...OTHER_SENSES,
    ...Object.values(framing),
    ...Object.values(people),
  ]),
);
const hintLists = wordListsIn(WORRY_CONCEPTS).filter((list) => !signLists.has(list));

// The two vocabularies are spelled apart, so that adding a hint never changes how a sign is read.
const compile = remembering((lists) => compileLexicon([...lists]));
const lexiconOf = (list) => compile(signLists.has(list) ? signLists : hintLists);

const readWith = (text, { ageDays = null, pregnancyWeek = null, about } = {}) =>
  read(text ?? '', { ageDays, pregnancyWeek, about }, lexiconOf);

const toWarning = ({ sign, subject, help, helpInPregnancy = help, anyone }, report, reading) => {
  const isHers = subject === 'mother' || (anyone && reading.personAt(report.end) === 'mother');
  if (!isHers) return { sign, subject, help };
  return reading.situation.isPregnant
    ? { sign, subject: 'pregnancy', help: helpInPregnancy }
    : { sign, subject: 'mother', help };
};

const mostUrgentSign = (reading) => {
  const warnings = SIGNS.flatMap((sign) => {
    const report = sign.when.map(reading.reportOf).find(Boolean);
    return report ? [toWarning(sign, report, reading)] : [];
  });
  const help = MOST_URGENT_FIRST.find((kind) => warnings.some((found) => found.help === kind));
  return warnings.find((found) => found.help === help);
};

const seriousWorry = (reading) => {
  const found = findWorry(reading);
  return found && toWarning(found.sign, found.report, reading);
};

/**
 * The most urgent warning sign in a text, as `{ sign, subject, help }`, or null.
 * Pass `about: 'mother'` for her own notes, where a bare "38.5" is hers and not the baby's.
 */
export const findWarning = (text, context) => {
  const reading = readWith(text, context);
  return mostUrgentSign(reading) ?? seriousWorry(reading);
};

/** Whether a text that shows no warning sign still describes a symptom or distress. */
export const soundsUnwell = (text, context) => isWorthMentioning(readWith(text, context));
