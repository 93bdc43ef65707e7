// The building blocks of the tables. A concept finds spans of words, `{ start, end }`, in a reading.
import { isPause } from './reading/tokens.js';

const CLOSE = 3;
const SAME_THOUGHT = 7;
const NEAR = 10;

const concept = (parts, find) => ({ parts, find });

const wordList = (terms, canBeDenied) => {
  const list = { terms, canBeDenied, parts: [], find: (reading) => reading.mentionsOf(list) };
  return list;
};

/** Words for a person, body part, thing or activity. They count even after "no" or "not". */
export const words = (terms) => wordList(terms, false);

/** Words for a state or an event. They do not count when denied, as in "no fever". */
export const state = (terms) => wordList(terms, true);

/** Where the text denies any of these states. */
export const denied = (...states) =>
  concept(states, (reading) => states.flatMap(reading.denialsOf));

/** A number of one kind, such as 'hours', for which `test(value, situation)` holds. */
export const measure = (kind, test = () => true) =>
  concept([], ({ measures, situation }) =>
    measures.filter((found) => found.kind === kind && test(found.value, situation)),
  );

export const orMore = (limit, kind) => measure(kind, (value) => value >= limit);
export const orLess = (limit, kind) => measure(kind, (value) => value <= limit);

const spansOfAny = (parts, reading) => [...new Set(parts.flatMap(reading.spansOf))];

export const any = (...parts) => concept(parts, (reading) => spansOfAny(parts, reading));

/** The first concept, provided that the others occur anywhere in the text. */
export const together = (first, ...others) =>
  concept([first, ...others], (reading) =>
    reading.has(first) && others.every(reading.has) ? reading.spansOf(first) : [],
  );

/** Weaker signals that add up: at least `count` different ones occur. */
export const atLeast = (count, ...parts) =>
  concept(parts, (reading) => {
    const present = parts.filter(reading.reportOf);
    return present.length >= count ? present.flatMap(reading.spansOf) : [];
  });

export const nearest = (spanAt, { start, end }, distance) => {
  if (spanAt.length === 0) return null;

  for (let position = start; position <= end; position += 1) {
    if (spanAt[position]) return spanAt[position];
  }
  for (let step = 1; step <= distance; step += 1) {
    const found = spanAt[end + step] ?? spanAt[Math.max(0, start - step)];
    if (found) return found;
  }
  return null;
};

const join = (one, other) => ({
  start: Math.min(one.start, other.start),
  end: Math.max(one.end, other.end),
});

/** All the concepts in any order, each at most `distance` words from those listed before it. */
export const within = (distance, first, ...others) =>
  concept([first, ...others], (reading) =>
    others.reduce(
      (spans, other) =>
        spans.flatMap((span) => {
          const neighbour = nearest(reading.positionsOf(other), span, distance * reading.reach);
          return neighbour ? [join(span, neighbour)] : [];
        }),
      reading.spansOf(first),
    ),
  );

export const close = (...parts) => within(CLOSE, ...parts);
export const near = (...parts) => within(NEAR, ...parts);

/** One concept and then another in the same clause, with at most `gap` words between them. */
export const followedBy = (first, second, gap = 2) =>
  concept([first, second], (reading) =>
    reading.spansOf(first).flatMap((span) => {
      for (let position = span.end + 1; position <= span.end + 1 + gap; position += 1) {
        const next = reading.positionsOf(second)[position];
        if (next) return [join(span, next)];
        if (reading.endsClause(position)) break;
      }
      return [];
    }),
  );

/** A concept, except where its words are part of something else, as in "blood test". */
export const except = (found, otherSense) =>
  concept([found, otherSense], (reading) =>
    reading.spansOf(found).filter((span) => !nearest(reading.positionsOf(otherSense), span, 0)),
  );

/** A concept with no harmless explanation nearby. A denied one, as in "no iron", explains nothing. */
export const unless = (found, explanation, distance = SAME_THOUGHT) =>
  concept([found, explanation], (reading) =>
    reading
      .spansOf(found)
      .filter((span) => !nearest(reading.affirmedAt(explanation), span, distance)),
  );

/** A concept that is mentioned in two different places. */
export const twice = (found) =>
  concept([found], (reading) => {
    const spans = reading.spansOf(found);
    return spans.some(({ start }) => start > spans[0].end) ? spans : [];
  });

/** A concept that stands at the very start of a sentence or after a comma. */
export const opening = (found) =>
  concept([found], (reading) =>
    reading.spansOf(found).filter(({ start }) => isPause(reading.tokens[start - 1])),
  );

export const wholeText = concept([], ({ tokens }) => [{ start: 0, end: tokens.length - 1 }]);

/** The whole text, if the concept occurs anywhere in it. */
export const anywhere = (found) => together(wholeText, found);

/** The whole text, if it has no more than so many words. */
export const fewWords = (limit) =>
  concept([wholeText], (reading) => reading.spansOf(wholeText).filter(({ end }) => end < limit));

/** A concept that is nearly all that the text says, as when someone types in a panic. */
export const alone = (found) =>
  concept([found], (reading) =>
    reading
      .spansOf(found)
      .filter(({ start, end }) => reading.tokens.length - (end - start) <= CLOSE),
  );

/** A concept with none of the harmless explanations anywhere in the text. */
export const without = (found, ...explanations) =>
  concept([found, ...explanations], (reading) => {
    const isGiven = (explanation) => reading.affirmedAt(explanation).length > 0;
    return reading.has(found) && !explanations.some(isGiven) ? reading.spansOf(found) : [];
  });

/** Any of the concepts, but only where `test(situation)` holds, such as an age. */
export const only = (test, ...parts) =>
  concept(parts, (reading) => (test(reading.situation) ? spansOfAny(parts, reading) : []));

const saidOf =
  (person) =>
  (...parts) =>
    concept(parts, (reading) =>
      spansOfAny(parts, reading).filter(({ end }) => reading.personAt(end) === person),
    );

export const ofChild = saidOf('child');
export const ofMother = saidOf('mother');

export const wordListsIn = (concepts) => {
  const seen = new Set();
  const visit = (item) => {
    if (seen.has(item)) return;
    seen.add(item);
    item.parts.forEach(visit);
  };
  concepts.forEach(visit);
  return [...seen].filter(({ terms }) => terms);
};
