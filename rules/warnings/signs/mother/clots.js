// Chest pain, breathlessness, and a painful or swollen leg.
import {
  any,
  close,
  near,
  ofMother,
  state,
  together,
  unless,
  within,
  without,
  words,
} from '../../concepts.js';
import * as body from '../../words/body.js';
import { everydayQuestion } from '../../words/calm.js';
import { mild, severe, sudden, unending } from '../../words/degree.js';
import { child } from '../../words/people.js';
import { blood, faint, hot, pain, red, swollen } from '../../words/states.js';
import { racingHeart } from './bleeding.js';

export const tight = state({
  en: 'tight*, pressure, heavy, heaviness, crush*, squeez*, sitting on, elephant, band',
  de: 'eng, enge, engegefühl, druck, druckgefühl, drückt, zugeschnürt, schnürt, sitzt',
});

const breastTrouble = words({
  en: 'heartburn, reflux, nipple*, latch*, duct, engorge*, bra, sling, carrier, sleep* on my',
  de: 'sodbrennen, brustwarze*, stillen, anlegen, milch*, knoten, bh',
});

const chestPainNamed = state({
  de: 'brustschmerz*, brustenge, herzschmerz*, herzstechen, brust .. eng',
});

const breathless = state({
  en: `breathless*, short/shortness/out of breath, catch/get my breath, winded, puffed out,
    get/im/so puffed`,
  de: 'kurzatmig*, außer atem/puste, atemlos',
});

const atRest = words({
  en: 'rest, resting, sitting, sat, lying, lie, doing nothing, talk*, sentence*',
  de: 'ruhe, sitzen, liegen, sprechen, reden, satz',
});

const exertion = words({
  en: 'stairs, hill*, uphill, exercis*, run, running, walk*, workout, gym',
  de: 'treppe*, bergauf, sport, joggen, spazier*, training',
});

const breathingIn = words({
  en: 'breathe, breathing, breath, inhale',
  de: '*atmen, atme, einatme, luftholen, atemzug',
});

const herself = words({ en: 'i, my', de: 'ich, mir' });

const coughing = words({ en: 'cough*', de: '*hust*' });

const calf = words({
  en: 'calf, lower leg, behind/of my/the knee, back of my leg',
  de: 'wade, unterschenkel, kniekehle, wadenschmerz*',
});

const oneLeg = words({
  en: `one/left/right leg/thigh/ankle, my leg, than the other, one foot/knee/calf, swollen leg,
    that leg`,
  de: `ein/linke*/rechte*/mein/einem/das bein/oberschenkel, als das/die andere, ein knöchel,
    geschwollenes/dickes bein`,
});

const warm = state({
  en: 'warm, warmer, bigger, fatter, thicker, shiny, purple, hard, tight',
  de: 'warm, wärmer, überwärmt, spannt, glänzt, bläulich, hart',
});

const passingCramp = words({
  en: 'cramp, cramps, sciatica, workout',
  de: '*krampf, *krämpfe, ischias*, muskelkater',
});

const thrombosisNamed = state({
  en: 'think/might/could/is .. dvt/embolism, clot in my',
  de: 'lungenembolie, ist/habe/hab/vielleicht .. thrombose',
});

export const signs = [
  {
    sign: 'chestOrBreath',
    help: 'ambulance',
    when: [
      unless(within(5, body.chest, any(pain, tight)), breastTrouble, 4),
      unless(chestPainNamed, breastTrouble),
      near(breathless, any(sudden, atRest, racingHeart, severe, pain, faint)),
      without(ofMother(breathless), exertion, mild),
      within(8, pain, breathingIn, herself),
      close(coughing, blood),
      together(racingHeart, any(faint, atRest, unending, breathless)),
    ],
  },
  {
    sign: 'racingHeart',
    help: 'urgent',
    when: [without(ofMother(racingHeart), everydayQuestion, exertion)],
  },
  {
    sign: 'legClot',
    help: 'ambulance',
    when: [
      near(any(calf, ofMother(oneLeg), without(oneLeg, child)), any(swollen, red, hot, warm)),
      without(near(calf, pain), passingCramp),
      thrombosisNamed,
    ],
  },
];
