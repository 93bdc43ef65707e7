import { DENIALS, FALSE_FRIENDS } from '../words/grammar.js';
import { KEY_WORDS } from '../words/spelling.js';
import { GAP } from './lexicon.js';
import { addTo, remembering } from './maps.js';
import { isDenied } from './negation.js';
import { isClauseEnd, languageOf } from './tokens.js';

const LONGEST_GAP = 3;
const LONGEST_FALSE_FRIEND = 4;

const patternsOfTokens = (tokens, language, { patternsFitting, patternsIn, respell }) => {
  const languages = language ? [language] : ['en', 'de'];
  const isKnown = (pattern) => languages.some((each) => patternsIn[each].has(pattern));

  const isKeyWordLike = (word, token) =>
    Math.abs(word.length - token.length) <= 1 &&
    languages.some((each) => KEY_WORDS[each].has(word));

  const lookUp = (token) => {
    const fitting = patternsFitting(token);
    if (isKnown(token)) return fitting;

    // "breathng" fits "breath*" and is still a typo, but "Fieberthermometer" is not a fever.
    const fitsStem = fitting.some(isKnown);
    const respellings = languages
      .flatMap((each) => respell[each](token))
      .filter((word) => !fitsStem || isKeyWordLike(word, token));
    return [...new Set([...fitting, ...respellings.flatMap(patternsFitting)])];
  };

  return tokens.map(remembering(lookUp));
};

/** Where each word list is mentioned in the tokens, as a map from list to spans. */
export const findMentions = (tokens, lexicon) => {
  const language = languageOf(tokens);
  const patternsAt = patternsOfTokens(tokens, language, lexicon);

  const endOfMatch = (phrase, index, position) => {
    const { slots, list } = phrase;
    if (index === slots.length) return position - 1;
    if (slots[index] !== GAP) {
      const fits = patternsAt[position]?.some((pattern) => slots[index].has(pattern));
      return fits ? endOfMatch(phrase, index + 1, position + 1) : null;
    }
    for (let next = position; next <= position + LONGEST_GAP; next += 1) {
      const end = endOfMatch(phrase, index + 1, next);
      if (end !== null) return end;
      if (isClauseEnd(tokens[next]) || (list.canBeDenied && DENIALS.has(tokens[next]))) break;
    }
    return null;
  };

  // "fit", "fast" and "Gift" mean something else in the other language.
  const isFalseFriend = (phrase, token) =>
    language !== null &&
    phrase.language !== language &&
    phrase.slots.length === 1 &&
    (token.length <= LONGEST_FALSE_FRIEND ||
      !phrase.slots[0].has(token) ||
      FALSE_FRIENDS.has(token));

  const mentions = new Map();
  tokens.forEach((token, start) => {
    for (const pattern of patternsAt[start]) {
      for (const phrase of lexicon.phrasesOpeningWith(pattern)) {
        const end = endOfMatch(phrase, 1, start + 1);
        if (end === null || isFalseFriend(phrase, token)) continue;
        const isRuledOut = phrase.list.canBeDenied && isDenied(tokens, { start, end });
        addTo(mentions, phrase.list, { start, end, isRuledOut });
      }
    }
  });
  return mentions;
};
