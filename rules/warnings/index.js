import { compileLexicon } from './reading/lexicon.js';
import { read } from './reading/read.js';
import { wordListsIn } from './concepts.js';
import { SIGNS } from './signs/index.js';
import * as framing from './words/framing.js';
import * as people from './words/people.js';

export { judgeTemperature } from './temperature.js';

let lexicon;

const getLexicon = () => {
  lexicon ??= compileLexicon(
    wordListsIn([
      ...SIGNS.flatMap(({ when }) => when),
      ...Object.values(framing),
      ...Object.values(people),
    ]),
  );
  return lexicon;
};

/**
 * The most urgent warning sign in a text, as `{ sign, subject, help }`, or null.
 * Pass `about: 'mother'` for her own notes, where a bare "38.5" is hers and not the baby's.
 */
export const findWarning = (text, { ageDays = null, pregnancyWeek = null, about } = {}) => {
  if (!text) return null;

  const reading = read(text, { ageDays, pregnancyWeek, about }, getLexicon());
  const found = SIGNS.find(({ when }) => when.some(reading.reports));
  if (!found) return null;

  const { sign, subject, help } = found;
  const isExpecting = subject === 'mother' && reading.situation.isPregnant;
  return { sign, subject: isExpecting ? 'pregnancy' : subject, help };
};
