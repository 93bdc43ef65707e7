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
const toSlot = (text) => {
  const spelledOut = spellOutUmlauts(text);
  if (spelledOut === text) return new Set(text.split('/'));
  return new Set(
    `${spelledOut}/${text.replace(UMLAUTS, (letter) => WITHOUT_DOTS[letter])}`.split('/'),
  );
};

/** Makes a function that turns a word of a term into a slot, and notes its patterns once. */
const slotsInto = (patterns) =>
  remembering((text) => {
    if (text === GAP) return GAP;
    const slot = toSlot(text);
    slot.forEach((pattern) => patterns.add(pattern));
    return slot;
  });

const phrasesOf = (list, slotIn) =>
  Object.entries(list.terms).flatMap(([language, terms]) =>
    terms
      .replace(/\/\s+/g, '/')
      .split(',')
      .map((term) => ({ list, language, slots: term.trim().split(/\s+/).map(slotIn[language]) })),
  );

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
  const patternsIn = { en: new Set(), de: new Set() };
  const slotIn = { en: slotsInto(patternsIn.en), de: slotsInto(patternsIn.de) };
  const phrasesByOpening = new Map();
  for (const phrase of lists.flatMap((list) => phrasesOf(list, slotIn))) {
    phrase.slots[0].forEach((pattern) => addTo(phrasesByOpening, pattern, phrase));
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
    phrasesOpeningWith: (pattern) => phrasesByOpening.get(pattern) ?? [],
  };
};
