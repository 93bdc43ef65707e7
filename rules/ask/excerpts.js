import { plainLinesOf, sectionsOf, withoutMarks } from '../guides/sections.js';
import { readText } from '../guides/terms.js';

const MOST_GUIDES_WITH_A_RARE_WORD = 6;

const longerWordsIn = (text) => new Set(text.toLowerCase().match(/[a-z]{4,}/g));

/**
 * Reads a phone's excerpt against our own copy of the guide. Only what that copy says is kept, so an
 * outdated app cannot revive old advice. Gives nothing for an unknown guide.
 */
export const readExcerpt = ({ guideId, passages }, { guides, country }) => {
  const guide = guides.find(({ id }) => id === guideId);
  if (!guide) return undefined;

  const { inShort, normal, helps, whenToAsk, countryNote } = sectionsOf(guide, country);
  const details = [normal, helps].flatMap(plainLinesOf);
  return {
    guide,
    whenToAsk,
    countryNote,
    inShort: withoutMarks(inShort),
    passages: passages.filter((passage) => details.includes(passage)),
    noteBearsOnQuestion: passages.includes(countryNote),
  };
};

/** An excerpt of the first passage of a guide that holds a phrase. */
export const excerptWith = ({ guideId, phrase }, guides) => {
  const passages = plainLinesOf(guides.find(({ id }) => id === guideId).body);
  return { guideId, passages: [passages.find((passage) => passage.includes(phrase))] };
};

/** The passage that names the very thing asked about, such as brie, where the short answer does not. */
export const pointedPassage = ({ guide, passages, inShort }, question, guides) => {
  const typed = longerWordsIn(question);
  const answered = longerWordsIn(`${guide.id} ${inShort}`);
  const { terms } = readText(question);
  const isAsked = (word) => typed.has(word) && terms.includes(readText(word).terms[0]);
  const isRare = (word) =>
    guides.filter(({ body }) => new RegExp(`\\b${word}\\b`, 'i').test(body)).length <=
    MOST_GUIDES_WITH_A_RARE_WORD;

  return passages.find((passage) =>
    [...longerWordsIn(passage)].some(
      (word) => isAsked(word) && !answered.has(word) && isRare(word),
    ),
  );
};
