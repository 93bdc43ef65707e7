import { wordSet } from './wordSet.js';

const byWord = (rows) =>
  new Map(rows.flatMap(([text, meaning]) => [...wordSet(text)].map((word) => [word, meaning])));

export const NUMBER_WORDS = byWord([
  ['half halbe halben', 0.5],
  ['one ein eine einen einem einer', 1],
  ['anderthalb eineinhalb', 1.5],
  ['two couple zwei beiden', 2],
  ['three few third drei paar dritte dritten', 3],
  ['four several fourth vier mehrere mehreren vierte vierten', 4],
  ['five fifth fuenf funf fuenfte fuenften fuenfter', 5],
  ['six sixth sechs sechste sechsten sechster', 6],
  ['seven seventh sieben siebte siebten siebter', 7],
  ['eight acht', 8],
  ['nine neun', 9],
  ['ten zehn', 10],
  ['eleven elf', 11],
  ['twelve zwoelf', 12],
  ['thirteen dreizehn', 13],
  ['fourteen vierzehn', 14],
  ['fifteen fuenfzehn', 15],
  ['sixteen sechzehn', 16],
  ['eighteen achtzehn', 18],
  ['twenty zwanzig', 20],
  ['thirty dreissig', 30],
  ['fuenfunddreissig', 35],
  ['achtunddreissig', 38],
  ['neununddreissig', 39],
  ['forty vierzig', 40],
  ['fifty fuenfzig', 50],
  ['sixty sechzig', 60],
  ['seventy siebzig', 70],
  ['eighty achtzig', 80],
]);

export const UNITS = byWord([
  ['s sec secs second seconds sek sekunde sekunden', { kind: 'seconds', factor: 1 }],
  ['min mins minute minutes minuten minuetig', { kind: 'minutes', factor: 1 }],
  ['h hr hrs hour hours std stunde stunden', { kind: 'hours', factor: 1 }],
  ['d day days tag tage tagen', { kind: 'days', factor: 1 }],
  ['w wo wk wks week weeks woche wochen', { kind: 'days', factor: 7 }],
  ['mo mth mths month months monat monate monaten', { kind: 'days', factor: 30 }],
  ['cm centimetres centimeters zentimeter', { kind: 'centimetres', factor: 1 }],
  ['m metre metres meter meters metern', { kind: 'centimetres', factor: 100 }],
  ['ft feet', { kind: 'centimetres', factor: 30 }],
  ['x times mal', { kind: 'times', factor: 1 }],
]);

/** Words beside a number which show that it is not a temperature. */
export const OTHER_COUNTS = {
  before:
    wordSet(`sleep weaning week woche ssw size groesse gr aged age im bin turning turned spf lsf
    circumference kopfumfang ku perzentile page seite number nummer bus linie weigh wiege werde turn pumped`),
  prices: wordSet('cost costs costing spent kostet kosten paid £ € $'),
  after: wordSet(`ml mls oz ounces g gr gram grams gramm kg kilo kilos lb lbs pounds mg iu ie mm
    inches % percent prozent th st nd rd centile percentile perzentile ssw years year jahre jahren
    € euro euros quid words woerter worte km miles bpm breaths atemzuege`),
};

/** Hours to add to a time of day that ends in one of these words. */
export const CLOCK_WORDS = byWord([
  ['am uhr', 0],
  ['pm', 12],
]);

export const NOW_WORDS = wordSet('now its jetzt inzwischen');
