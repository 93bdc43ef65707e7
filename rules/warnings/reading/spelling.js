import { distance } from 'fastest-levenshtein';

import { DIRECTION, ENDINGS, KEY_WORDS, NOT_TYPOS, STRONG_VERBS } from '../words/spelling.js';
import { addTo } from './maps.js';

const SHORTEST_WORD = 4;
const SHORTEST_PART = 5;
const SHORTEST_SOUND = 6;
const LONGEST_WORD = 24;
const LENGTH_FOR_ONE_SLIP = 6;
const LENGTH_FOR_TWO_SLIPS = 10;

// "wkae" for "wake", "stif" for "stiff" and "limpp" for "limp".
const fumblesOf = (word) =>
  Array.from(word.slice(1)).flatMap((letter, index) => {
    const before = word.slice(0, index + 1);
    const after = word.slice(index + 2);
    const swapped = before + after.slice(0, 1) + letter + after.slice(1);
    return [swapped, letter === after[0] ? before + after : before + letter + letter + after];
  });

// "sheet" for "sheets" and "dickem" for "dicke".
const otherFormsOf = (word, endings) =>
  endings.map((ending) => (word.endsWith(ending) ? word.slice(0, -ending.length) : word + ending));

// "unaliving" for "unalive".
const baseFormsOf = (word) => {
  const base = word.replace(/(ing|ed)$/, '');
  return base.length < SHORTEST_WORD ? [] : [base, `${base}e`];
};

// "Grillkohle" holds "Grill", and "runtergeschubst" holds "geschubst".
const partsOf = (word) => {
  const parts = [word.replace(DIRECTION, '')];
  for (let cut = SHORTEST_WORD; cut <= word.length - SHORTEST_WORD; cut += 1) {
    parts.push(word.slice(0, cut), word.slice(cut).replace(/^ge.*/, ''));
  }
  return parts.filter((part) => part.length >= SHORTEST_PART);
};

// "schluckte" for "geschluckt", "gestöhnt" for "stöhnt", and "trank" for "getrunken".
const otherTensesOf = (word) => {
  if (word.endsWith('te')) return [word.slice(0, -1), `ge${word.slice(0, -1)}`];
  if (/^ge.{4,}t$/.test(word)) return [word.slice(2)];
  return STRONG_VERBS.get(word) ?? [];
};

const RELATIVES = { en: baseFormsOf, de: (word) => [...partsOf(word), ...otherTensesOf(word)] };

// "hemoraging" sounds like "haemorrhaging".
const soundOf = (word) =>
  word[0] +
  word
    .slice(1)
    .replace(/[aeiouyh]/g, '')
    .replace(/(.)\1/g, '$1');

// A wrong letter often makes another real word ("cooking"), so only the key words allow one.
const isSlipFor = (word, { target, isKeyWord }) => {
  const lengthGap = Math.abs(word.length - target.length);
  if (!isKeyWord) return lengthGap === 1 && distance(word, target) === 1;

  const slips = target.length >= LENGTH_FOR_TWO_SLIPS ? 2 : 1;
  return lengthGap <= slips && distance(word, target) <= slips;
};

/** Makes a function that lists the known words of which an unknown word may be a typo. */
export const createSpeller = (patterns, language) => {
  const keyWords = KEY_WORDS[language];
  const known = new Set([
    ...keyWords,
    ...[...patterns].map((pattern) => pattern.replace(/\*/g, '')),
  ]);

  const targetsByInitial = new Map();
  for (const target of known) {
    const isKeyWord = keyWords.has(target);
    if (isKeyWord || target.length >= LENGTH_FOR_ONE_SLIP) {
      addTo(targetsByInitial, target[0], { target, isKeyWord });
    }
  }

  const longKeyWordsBySound = new Map(
    [...keyWords]
      .map((keyWord) => [soundOf(keyWord), keyWord])
      .filter(([sound]) => sound.length >= SHORTEST_SOUND),
  );

  return (word) => {
    if (word.length < SHORTEST_WORD || word.length > LONGEST_WORD || NOT_TYPOS.has(word)) return [];

    const variants = [
      ...fumblesOf(word),
      ...otherFormsOf(word, ENDINGS[language]),
      ...RELATIVES[language](word),
      longKeyWordsBySound.get(soundOf(word)),
    ];
    const slips = (targetsByInitial.get(word[0]) ?? []).filter((entry) => isSlipFor(word, entry));
    return [
      ...variants.filter((variant) => known.has(variant)),
      ...slips.map(({ target }) => target),
    ];
  };
};
