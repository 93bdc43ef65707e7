import { COMMON_WORDS, CONJUNCTIONS } from '../words/grammar.js';

export const FULL_STOP = '.';
const COMMA = ',';

const SPELLED_OUT = { ä: 'ae', ö: 'oe', ü: 'ue', ß: 'ss' };
const TOKEN = /\d+(?:[.,]\d{1,3})?|[a-z]+|[.!?\n]+|[,;:()°/+%£€$]/g;

export const spellOutUmlauts = (text) => text.replace(/[äöüß]/g, (letter) => SPELLED_OUT[letter]);

const withoutApostrophes = (text) =>
  text.replace(/(\d)['’·](?=\d)/g, '$1.').replace(/['’‘`´ʼ\u00ad\u200b-\u200d]/g, '');

/** Lower case without accents or apostrophes, so that "Hört" is "hoert" and "can’t" is "cant". */
const fold = (text) =>
  spellOutUmlauts(withoutApostrophes(text).replace(/º/g, '°').normalize('NFKC').toLowerCase())
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');

const tidy = (token) => {
  if (/^[a-z]/.test(token)) return token.replace(/(.)\1{3,}/g, '$1');
  if (/^\d/.test(token)) return token.replace(',', '.');
  if (/^[.!?\n]/.test(token)) return FULL_STOP;
  return /^[;:()]/.test(token) ? COMMA : token;
};

export const tokenise = (text) => (fold(text).match(TOKEN) ?? []).map(tidy);

export const isPause = (token) => token === undefined || token === FULL_STOP || token === COMMA;

export const isClauseEnd = (token) => isPause(token) || CONJUNCTIONS.has(token);

/** 'en' or 'de', or null where the text is too short or too mixed to tell. */
export const languageOf = (tokens) => {
  const english = tokens.filter((token) => COMMON_WORDS.en.has(token)).length;
  const german = tokens.filter((token) => COMMON_WORDS.de.has(token)).length;
  if (english > 0 && german === 0) return 'en';
  return german > 0 && english === 0 ? 'de' : null;
};
