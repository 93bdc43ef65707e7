// Jaundice that is early, late, deepening, or comes with sleepiness or poor feeding.
import { any, near, only, state, together, unless, within, words } from '../../concepts.js';
import * as body from '../../words/body.js';
import { worsening } from '../../words/degree.js';
import { belongings, colourfulFood, longAgo, meal } from '../../words/everyday.js';
import { notFeeding, sleepy, vomit } from '../../words/states.js';
import { turning } from './colour.js';

const yellow = state({
  en: `yellow, yellowish, yellowy, yellower, yellowing, yellowness, orange, golden, tanned, lemon,
    mustard, banana coloured, buttery, amber, sallow, a tan, sun tan, suntan, carrot coloured,
    highlighter, newborn tan, lemon coloured, daffodil, buttercup, egg yolk, canary,
    like turmeric/butter/custard, of turmeric/butter/custard`,
  de: `gelb, gelbe, gelben, gelber, gelbes, gelblich*, quittegelb, quittengelb, knallgelb, orange,
    gelbfärbung, gelbstich, dunkelgelb*, goldgelb*, zitronengelb*, senffarben, gebräunt, zitrone,
    quitte, dottergelb*, safran*`,
});

const yellowThings = any(
  belongings,
  body.stool,
  body.nappy,
  body.urine,
  meal,
  vomit,
  words({
    en: `flake*, flaky, crust*, scale*, scaly, scalp, gunk*, goop*, goo, sticky, discharge, snot*,
      mucus, wax, milk, colostrum, stain*, spots, pimples, heads, seedy, juice, bruise, lochia,
      cord, teeth, book, soft/runny/seedy and yellow, calls/calling everything, gro egg, line,
      strip, muslin*, vests, pepper*, yolk, soft/runny/seedy yellow, yellow one/ones`,
    de: `*schuppe*, *kruste*, kopfhaut, verklebt*, sekret, schleim, rotz, ausfluss, *milch,
      kolostrum, fleck*, pickel*, *heft, wochenfluss, nabel*, zähne, ohrenschmalz, belag, nennt,
      *streifen, *licht, paprika`,
  }),
);

export const yellowSkin = unless(yellow, yellowThings, 3);

const jaundice = unless(
  any(
    state({
      en: `jaundice*, bilirubin, a simpson, a minion, fake/spray tan,
        the yellow has reached/spread`,
      de: '*gelbsucht, *ikterus, bilirubin*, quittegelb, quittengelb',
    }),
    unless(near(yellowSkin, any(body.anyPart, turning)), any(colourfulFood, meal)),
  ),
  any(
    longAgo,
    state({
      en: `cleared, faded, fading, jaundice/yellow/yellowness/it has/is gone,
        all/nearly/completely gone, improving, getting better, less yellow, had .. jaundice`,
      de: `abgeklungen, verschwunden, ist weg/vorbei, wird besser/weniger, geht zurück,
        hatte .. *gelbsucht`,
    }),
  ),
);

const tired = state({ en: 'sleepy', de: 'müde' });

// Jaundice is common from the second day to the end of the second week.
const outsideUsualDays = ({ ageDays, oldestDays }) =>
  ageDays === null || ageDays <= 1 || oldestDays >= 14;

const deepening = any(
  worsening,
  body.limbs,
  body.handsOrFeet,
  body.belly,
  words({
    en: `yellower, more/very/really/deep/bright/so yellow/jaundiced, orange, deeper, darker,
      spread`,
    de: `gelber, quittegelb, quittengelb, knallgelb, orange, richtig/ganz/sehr/total gelb,
      intensiver`,
  }),
);

export const signs = [
  {
    sign: 'jaundiceAndUnwell',
    help: 'ambulance',
    when: [together(jaundice, any(sleepy, notFeeding, tired))],
  },
  {
    sign: 'jaundice',
    help: 'urgent',
    anyone: true,
    when: [only(outsideUsualDays, jaundice), within(10, jaundice, deepening)],
  },
];
