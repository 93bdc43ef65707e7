import { wordListsIn } from './concepts.js';
import { compileLexicon } from './reading/lexicon.js';
import { read } from './reading/read.js';
import { SIGNS } from './signs/index.js';
import { nearMiss } from './signs/worry.js';
import { everydayQuestion } from './words/calm.js';
import * as framing from './words/framing.js';
import * as people from './words/people.js';

export { judgeTemperature } from './temperature.js';

const MOST_URGENT_FIRST = ['ambulance', 'poison', 'violence', 'crisis', 'urgent'];

let lexicon;

const getLexicon = () => {
  lexicon ??= compileLexicon(
    wordListsIn([
      ...SIGNS.flatMap(({ when }) => when),
      nearMiss,
      everydayQuestion,
      ...Object.values(framing),
      ...Object.values(people),
    ]),
  );
  return lexicon;
};

const readWith = (text, { ageDays = null, pregnancyWeek = null, about } = {}) =>
  read(text ?? '', { ageDays, pregnancyWeek, about }, getLexicon());

const warningsFor = ({ sign, subject, help, helpInPregnancy = help, anyone, when }, reading) => {
  const report = when.map(reading.reportOf).find(Boolean);
  if (!report) return [];

  const isHers = subject === 'mother' || (anyone && reading.personAt(report.end) === 'mother');
  if (!isHers) return [{ sign, subject, help }];
  return reading.situation.isPregnant
    ? [{ sign, subject: 'pregnancy', help: helpInPregnancy }]
    : [{ sign, subject: 'mother', help }];
};

/**
 * The most urgent warning sign in a text, as `{ sign, subject, help }`, or null.
 * Pass `about: 'mother'` for her own notes, where a bare "38.5" is hers and not the baby's.
 */
export const findWarning = (text, context) => {
  const reading = readWith(text, context);
  const warnings = SIGNS.flatMap((sign) => warningsFor(sign, reading));
  const help = MOST_URGENT_FIRST.find((kind) => warnings.some((found) => found.help === kind));
  return warnings.find((found) => found.help === help) ?? null;
};

/** Whether a text that shows no warning sign still describes a symptom or distress. */
export const soundsUnwell = (text, context) => Boolean(readWith(text, context).reportOf(nearMiss));
