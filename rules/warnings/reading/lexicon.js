// Compiles word lists. Terms are separated by commas, and within a term:
//   lip/lips   either word        blut*    a word that begins so     *schmerz*  part of a compound
//   ..         up to three words  *windel  a word that ends so       #          any number

import { addTo, remembering } from './maps.js';
import { createSpeller } from './spelling.js';
import { spellOutUmlauts } from './tokens.js';

export const GAP = '..';
const ANY_NUMBER = '#';
const SHORTEST_STEM = 3;

const UMLAUTS = /[äöüß]/g;
const WITHOUT_DOTS = { ä: 'a', ö: 'o', ü: 'u', ß: 'ss' };

// People without umlauts on their keyboard write "hoert" or "hort".
const patternsOf = (text) => {
  const spelledOut = spellOutUmlauts(text);
  const dotless =
    spelledOut === text ? '' : text.replace(UMLAUTS, (letter) => WITHOUT_DOTS[letter]);
  return `${spelledOut} ${dotless}`.match(/[^\s,/]+/g) ?? [];
};

const termsOf = (list) =>
  Object.entries(list.terms).flatMap(([language, terms]) =>
    terms
      .replace(/\/\s+/g, '/')
      .split(',')
      .map((text) => ({ list, language, text: text.trim() })),
  );

const toPhrase = ({ list, language, text }) => ({
  list,
  language,
  slots: text.split(/\s+/).map((word) => (word === GAP ? GAP : new Set(patternsOf(word)))),
});

const indexStems = (patterns) => {
  const stemsByOpening = new Map();
  for (const pattern of patterns) {
    if (!pattern.includes('*')) continue;
    const stem = pattern.replace(/\*/g, '');
    addTo(stemsByOpening, stem.slice(0, SHORTEST_STEM), {
      pattern,
      stem,
      mayFollow: pattern.startsWith('*'),
      mayGoOn: pattern.endsWith('*'),
    });
  }
  return stemsByOpening;
};

const fitsAt = (word, offset, { stem, mayFollow, mayGoOn }) =>
  (mayFollow || offset === 0) &&
  (mayGoOn || offset + stem.length === word.length) &&
  word.startsWith(stem, offset);

export const compileLexicon = (lists) => {
  const vocabularyOf = (language) =>
    new Set(patternsOf(lists.map(({ terms }) => terms[language] ?? '').join(' ')));
  const patternsIn = { en: vocabularyOf('en'), de: vocabularyOf('de') };

  // A term is taken apart only once a text holds its first word, which keeps the start quick.
  const termsByOpening = new Map();
  for (const term of lists.flatMap(termsOf)) {
    patternsOf(term.text.split(/\s/, 1)[0]).forEach((pattern) =>
      addTo(termsByOpening, pattern, term),
    );
  }
  const patterns = new Set([...patternsIn.en, ...patternsIn.de]);
  const stemsByOpening = indexStems(patterns);

  const patternsFitting = (word) => {
    const fitting = patterns.has(word) ? [word] : [];
    if (/^\d/.test(word)) return [...fitting, ANY_NUMBER];

    for (let offset = 0; offset <= word.length - SHORTEST_STEM; offset += 1) {
      stemsByOpening.get(word.slice(offset, offset + SHORTEST_STEM))?.forEach((entry) => {
        if (fitsAt(word, offset, entry)) fitting.push(entry.pattern);
      });
    }
    return fitting;
  };

  return {
    patternsFitting,
    patternsIn,
    respell: { en: createSpeller(patternsIn.en, 'en'), de: createSpeller(patternsIn.de, 'de') },
    phrasesOpeningWith: remembering((pattern) => (termsByOpening.get(pattern) ?? []).map(toPhrase)),
  };
};
