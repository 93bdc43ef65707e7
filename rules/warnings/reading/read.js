import { everydayQuestion } from '../words/calm.js';
import { OTHER_SENSES } from '../words/otherSenses.js';
import { remembering } from './maps.js';
import { findMeasures } from './measures.js';
import { findMentions } from './mentions.js';
import { isDenied } from './negation.js';
import { findPersons, findSuppositions } from './scopes.js';
import { findSituation } from './situation.js';
import { isClauseEnd, tokenise } from './tokens.js';

// Where nothing suggests an everyday question, the parts of a sign may stand further apart.
const REACH_IN_A_REPORT = 2;

const byPosition = (spans) => {
  const spanAt = [];
  for (const span of spans) {
    for (let position = span.start; position <= span.end; position += 1) spanAt[position] = span;
  }
  return spanAt;
};

/** Reads a text once, and answers what the concepts ask about it. */
export const read = (text, given, lexiconOf) => {
  const tokens = tokenise(text);
  const mentionsIn = remembering((lexicon) => findMentions(tokens, lexicon));

  const foundIn = (list) => mentionsIn(lexiconOf(list)).get(list) ?? [];
  const otherSenseAt = byPosition(OTHER_SENSES.flatMap(foundIn));
  const isLiteral = ({ start, end }) => !otherSenseAt[start] && !otherSenseAt[end];

  const reading = {
    tokens,
    reach: 1,
    measures: findMeasures(tokens),
    mentionsOf: (list) => foundIn(list).filter((span) => !span.isRuledOut && isLiteral(span)),
    denialsOf: (list) => foundIn(list).filter((span) => span.isRuledOut),
    spansOf: remembering((concept) => concept.find(reading)),
    positionsOf: remembering((concept) => byPosition(reading.spansOf(concept))),
    affirmedAt: remembering((concept) =>
      byPosition(reading.spansOf(concept).filter((span) => !isDenied(tokens, span))),
    ),
    has: (concept) => reading.spansOf(concept).length > 0,
    endsClause: (position) => isClauseEnd(tokens[position]),
  };

  const situation = findSituation(reading, given);

  const firstPerson = situation.isDiary || !situation.mayHaveChild ? 'mother' : 'child';
  const persons = findPersons(reading, firstPerson);
  const isSupposed = findSuppositions(reading);

  const reach = situation.isDiary || reading.has(everydayQuestion) ? 1 : REACH_IN_A_REPORT;
  const reportOf = (concept) => reading.spansOf(concept).find(({ end }) => !isSupposed[end]);

  return Object.assign(reading, {
    situation,
    reach,
    reportOf,
    reportsOf: remembering((concept) =>
      reading.spansOf(concept).filter(({ end }) => !isSupposed[end]),
    ),
    reportedAt: remembering((concept) => byPosition(reading.reportsOf(concept))),
    personAt: (position) => persons[position],
  });
};
