// Heavy bleeding: a pad an hour, large clots, or blood loss with faintness.
import {
  any,
  close,
  measure,
  near,
  ofMother,
  orLess,
  state,
  together,
  unless,
  within,
  without,
  words,
} from '../../concepts.js';
import * as body from '../../words/body.js';
import { much, severe, unending, worsening } from '../../words/degree.js';
import { longAgo } from '../../words/everyday.js';
import { child } from '../../words/people.js';
import { blood, faint, pale, red } from '../../words/states.js';

export const pad = words({
  en: 'pad, pads, maternity/sanitary towel*, tampon*',
  de: '*binde, *binden, vorlage, vorlagen, einlage, einlagen, wochenbetteinlage*, surfbrett*',
});

const hourly = any(
  measure('minutes'),
  orLess(2, 'hours'),
  words({
    en: 'an/per/every/the/last/half hour, hourly',
    de: 'stündlich, halbstündlich, pro/jede/der stunde, viertelstunde',
  }),
);

const breastPads = words({
  en: 'breast/nursing pad*, milk, boobs, spray*, leaking through my top, bra',
  de: 'milch, bh',
});

const soaked = state({
  en: 'soak*, drench*, saturat*, flood*, fill*, full, through, overflow*',
  de: 'durch, durchgeblutet, durchgeweicht, durchtränkt, voll, volle, vollgeblutet, vollgesogen',
});

const clot = words({
  en: 'clot, clots, lump, lumps, chunks, passed something',
  de: '*klumpen, *koagel*, *gerinnsel, brocken, *stücke, stück',
});

const large = state({
  en: `big, bigger, large, huge, massive, size, sized, golf, egg, plum, fist, lemon, orange, palm,
    liver, tennis, satsuma, clementine, apple, grapefruit, tangerine, walnut, steak, jellyfish,
    baseball, saucer`,
  de: `*groß, *große*, größer, größe, riesig*, faust*, golfball*, hühnerei*, pflaume*,
    tennisball*, leber, mandarine*, apfel*, zitrone*, walnuss*, handteller*, tischtennisball*`,
});

export const lochia = words({
  en: 'lochia, discharge, my loss/flow, down there/below, coming out',
  de: 'wochenfluss, ausfluss, lochien, untenrum',
});

const passed = words({
  en: 'passed, toilet, passing',
  de: 'verloren, abgegangen, toilette, klo, *koagel*, raus',
});

const nose = words({ en: 'nose', de: 'nase' });

const pouring = state({
  en: `pouring, gush*, flood*, running/dripping/streaming down, all over the, pool*, puddle,
    like a tap, soak*, ran/runs down, bled/bleeding through, full of, is running, faster than i`,
  de: `schwall*, läuft, ström*, *lache, pfütze, wasserhahn, durchgeblutet, schießt, voller,
    laufe aus, tropft .. aus mir`,
});

const herBlood = any(
  ofMother(blood),
  without(blood, child, body.stool, body.nappy),
  words({ en: 'lochia', de: 'wochenfluss, blute' }),
);

export const racingHeart = any(
  close(
    body.heart,
    state({
      en: `racing, pounding, hammering, thumping, fast, irregular, going mad/crazy, skipping,
        flutter*`,
      de: 'rast, hämmert, klopft, stolpert',
    }),
  ),
  state({ en: 'palpitations', de: 'herzrasen, herzstolpern' }),
);

const lessBleeding = words({
  en: 'how much/heavy/long, less, lighter',
  de: 'wie viel/stark/lange, weniger',
});

const downLegs = words({ en: 'toilet, loo, my legs', de: 'klo, toilette, beine runter' });

const haemorrhageNamed = state({
  en: 'haemorrhag*, hemorrhag*, hemorag*, hemmorag*, hemorrag*, haemorag*, bleeding out',
  de: 'verblute, verblutet, sturzblutung, blutsturz',
});

const notEnough = words({
  en: 'arent/not/isnt enough/coping/holding, cant keep up, doubling up, are useless',
  de: 'reichen/reicht/halten nicht, nix/nichts bringen, bringen nix/nichts',
});

const bloodbath = state({
  en: 'murder/crime scene, bloodbath, blood bath',
  de: 'blutbad, wie im schlachthaus',
});

export const signs = [
  {
    sign: 'haemorrhage',
    help: 'ambulance',
    when: [
      unless(within(10, pad, hourly), breastPads),
      unless(near(pad, soaked), breastPads),
      together(close(clot, large), any(blood, lochia, pad, passed)),
      near(unless(any(blood, lochia), nose, 4), pouring),
      together(herBlood, any(faint, racingHeart, pale)),
      unless(close(herBlood, any(much, severe, unending, worsening)), lessBleeding, 2),
      ofMother(near(pouring, red)),
      near(pouring, red, downLegs),
      unless(haemorrhageNamed, longAgo),
      close(pad, notEnough),
      bloodbath,
      ofMother(near(red, faint)),
    ],
  },
];
