// How names are spelt, and how to tell one from the everyday word that it may also be.
import { anyOf } from './terms.js';

const WORD = /((?:[od]['’])?[\p{L}\p{M}]+)(['’`´]s(?!\p{L}))?/giu;

const PLAIN_LETTERS = { ß: 'ss', æ: 'a', ø: 'o', œ: 'o', ł: 'l', đ: 'd', ð: 'd', ı: 'i' };

const fold = (word) =>
  word.replace(/[\p{M}'’]/gu, '').replace(/[ßæøœłđðı]/g, (letter) => PLAIN_LETTERS[letter]);

/** Jörg is typed as jorg or joerg. */
const spellingsOf = (word) => {
  const letters = word.normalize('NFD').toLowerCase();
  return [fold(letters), fold(letters.replace(/\u0308|[æøœ]/g, '$&e'))];
};

export const wordsOf = (text) => {
  const words = [];
  for (const match of text.matchAll(WORD)) {
    const [whole, word, possessive] = match;
    const gap = text.slice(words.at(-1)?.end, match.index);
    const spellings = spellingsOf(word);
    words.push({
      key: spellings[0],
      spellings,
      gap,
      start: match.index,
      end: match.index + whole.length,
      isFirst: words.length === 0 || /[.!?\n]/.test(gap),
      isCapitalised: /^\p{Lu}\p{Ll}/u.test(word),
      isPossessive: Boolean(possessive),
    });
  }
  return words;
};

/** Stands before a name or in place of one, and gives nobody away. */
export const isRole = anyOf(`baby, son, daughter, sister, brother, twin, partner, husband, wife,
  friend, mum, mummy, mom, mama, mami, mother, dad, daddy, papa, papi, father, gran, granny,
  grandma, grandad, grandpa, nan, nana, oma, opa, aunt, auntie, uncle, neighbour, dr, doctor, gp,
  midwife, nurse, pa?ediatrician, mr, mrs, ms, prof, frau, herr, hebamme, kinderar*, tochter, sohn`);

// Names and parts of a contact's label that are everyday words too, beside those that the guides use.
const ALSO_WORDS = `april may june august summer autumn winter dawn rose hope joy faith max mark
  bill pat drew chase olive ginger peanut bean pip am im an der die den von van de la le st
  ward triage surgery hotline helpline mobile office taxi lactation consultant praxis klinik`;

export const everydayWordsIn = (guides) =>
  new Set(
    [ALSO_WORDS, ...guides.map(({ body }) => body)].flatMap((text) => text.match(/\b[a-z]+\b/g)),
  );

const introducesAWord = anyOf('a, an, the, in, next, last');
const introducesAName = anyOf('dr, mr, mrs, ms, frau, herr, called, named');
const opensAClause = anyOf('and, but, because, when, if, since, so, why');
const opensAQuestion = anyOf(
  'is, was, has, does, did, can, could, should, will, may, wont, doesnt',
);

const saysWhatSomeoneDoes = anyOf(`is, isnt, was, has, hasnt, had, does, doesnt, did, didnt, can,
  cant, will, wont, keeps, seems, says, said, thinks, wants, needs, gets, got, sleeps, slept, naps,
  wakes, woke, feeds, eats, ate, drinks, cries, hates, loves, likes, refuses, *[^e]ed, only, just,
  still, never, always, and`);

const asksWhatSomeoneDoes = anyOf(`sleep*, nap*, wak*, feed*, eat*, drink*, get*, hav*, had, slept,
  need, start, go, be, cry*, grow*, teething, sit, crawl, walk, talk, ready, old`);

/** "Will won't settle" and "is Will's cot safe", but not "will he settle". */
export const readsAsName = ({ key, isPossessive, isFirst, isCapitalised }, before, after) => {
  if ((!isFirst && introducesAWord(before)) || after.toLowerCase() === key) return false;
  if (isPossessive || introducesAName(before) || (isCapitalised && !isFirst)) return true;
  if (isFirst || opensAClause(before) || isRole(before)) return saysWhatSomeoneDoes(after);
  return opensAQuestion(before) && asksWhatSomeoneDoes(after);
};
