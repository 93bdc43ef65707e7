// These signs count both in pregnancy and after the birth.
import {
  any,
  atLeast,
  close,
  measure,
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
import { mild, much, severe, sudden, unending, worsening } from '../../words/degree.js';
import { longAgo } from '../../words/everyday.js';
import { fever } from '../../words/fever.js';
import {
  blood,
  faint,
  foul,
  hot,
  pain,
  pale,
  red,
  shivering,
  swollen,
  vomit,
} from '../../words/states.js';

const lochia = words({
  en: 'lochia, discharge, my loss/flow, down there/below, coming out',
  de: 'wochenfluss, ausfluss, lochien, untenrum',
});
const pad = words({
  en: 'pad, pads, maternity/sanitary towel*, tampon*',
  de: '*binde, *binden, vorlage, vorlagen, einlage, einlagen, wochenbetteinlage*, surfbrett*',
});
const soaked = state({
  en: 'soak*, drench*, saturat*, flood*, fill*, full, through, overflow*',
  de: 'durch, durchgeblutet, durchgeweicht, durchtränkt, voll, volle, vollgeblutet, vollgesogen',
});
const hourly = any(
  measure('minutes'),
  measure('hours', (hours) => hours <= 2),
  words({
    en: 'an/per/every/the/last/half hour, hourly',
    de: 'stündlich, halbstündlich, pro/jede/der stunde, viertelstunde',
  }),
);
const breastPads = words({ en: 'breast/nursing pad*, milk, boobs', de: 'milch' });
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
const pouring = state({
  en: `pouring, gush*, flood*, running/dripping/streaming down, all over the, pool*, puddle,
    like a tap, soak*, ran/runs down, bled/bleeding through, full of, is running, faster than i`,
  de: `schwall*, läuft, ström*, *lache, pfütze, wasserhahn, durchgeblutet, schießt, voller,
    laufe aus`,
});
const herBlood = any(ofMother(blood), words({ en: 'lochia', de: 'wochenfluss, blute' }));

const racingHeart = any(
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

const tight = state({
  en: 'tight*, pressure, heavy, heaviness, crush*, squeez*, sitting on, elephant, band',
  de: 'eng, enge, engegefühl, druck, druckgefühl, drückt, zugeschnürt, schnürt, sitzt',
});
const breastTrouble = words({
  en: 'heartburn, reflux, nipple*, latch*, duct, engorge*, bra, sling, carrier, sleep* on my',
  de: 'sodbrennen, brustwarze*, stillen, anlegen, milch*, knoten, bh',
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
const coughing = words({ en: 'cough*', de: '*hust*' });

const calf = words({
  en: 'calf, lower leg, behind/of my/the knee, back of my leg',
  de: 'wade, unterschenkel, kniekehle, wadenschmerz*',
});
const oneLeg = words({
  en: 'one/left/right leg/thigh/ankle, my leg, than the other, one foot/knee/calf',
  de: 'ein/linke*/rechte*/mein/einem/das bein/oberschenkel, als das/die andere, ein knöchel',
});
const warm = state({
  en: 'warm, warmer, bigger, fatter, thicker, shiny, purple, hard, tight',
  de: 'warm, wärmer, überwärmt, spannt, glänzt, bläulich, hart',
});
const passingCramp = words({
  en: 'cramp, cramps, sciatica, workout',
  de: '*krampf, *krämpfe, ischias*, muskelkater',
});

const headache = any(
  state({ en: 'headache*, migraine, headachy', de: 'kopfschmerz*, kopfweh, migräne' }),
  ofMother(
    within(
      6,
      body.head,
      any(
        pain,
        state({
          en: 'pounding, splitting, banging, thumping, explod*, vice',
          de: 'platzt, hämmert, dröhnt, explodiert, pocht, zerspringt',
        }),
      ),
    ),
  ),
);
const disturbedSight = any(
  state({
    en: `blurry, blurred, blurring, flashing, flashes, zigzag*, zig zag*, sparkl*, floaters, aura,
      shimmer*, blind spot*, see/seeing .. stars/spots/double/dots/lights,
      spots/dots/lights/stars in/before .. eyes/vision, cant see properly/straight/clearly,
      cant focus my, streaky, halos, lights look, kaleidoscope, wavy lines, black spots/dots,
      glitter* .. eyes, squiggl*, tunnel vision`,
    de: `*flimmer*, verschwommen, verschwimmt, sehstörung*, *blitze, blitzt, sternchen,
      doppelbilder, sehe/seh .. doppelt/punkte/sterne/unscharf/schlecht/flecken,
      punkte/funken/zacken/schleier vor, lichtpunkte, milchglas, wie durch nebel, tunnelblick,
      sichtfeld, gesichtsfeld, schwarze punkte, funken`,
  }),
  close(
    words({ en: 'vision, eyesight, sight' }),
    state({
      en: `funny, weird, fuzzy, strange, odd, spots, double, changes, gone, going, tunnel, wavy,
        patchy, hole, missing, dark, cloudy, hazy, swim*`,
    }),
  ),
);
const otherSparkles = words({
  en: 'water, wine, photo*, picture*, scan, monitor, toy*, hot flashes',
  de: 'foto*, *bild, babyphone',
});
const upperBellyPain = ofMother(
  near(
    any(pain, tight, close(words({ en: 'heartburn, indigestion', de: 'sodbrennen' }), severe)),
    words({
      en: `under/below/beneath .. rib/ribs/ribcage/bra/breastbone,
        upper .. belly/tummy/stomach/abdomen, top of .. bump/stomach/tummy, upper right,
        right side, under my right`,
      de: 'oberbauch*, unter/unterm .. rippe*, rechts unter/oben',
    }),
  ),
);
const babysFeet = words({ en: 'kick*, foot, feet', de: 'tritt*, füße*, füßchen' });
const puffy = ofMother(
  words({
    en: `ring/rings .. wont/stuck/cutting/tight, cant get .. ring/rings/shoes, moon face,
      shoes .. fit, hamster, like sausages`,
    de: 'ring/ringe/ehering .. nicht, mondgesicht, wurstfinger',
  }),
  near(swollen, any(body.face, body.eyes, body.handsOrFeet, body.limbs)),
);
const bloodPressure = words({ en: 'blood pressure, bp', de: 'blutdruck*, rr' });

const wound = words({
  en: 'scar, wound, incision, stitches, tear, episiotomy',
  de: '*narbe, *wunde, *naht, dammriss, dammschnitt',
});
const festering = state({
  en: `pus, ooz*, weeping, leaking, infected, gaping, opened, opening, open, burst, split,
    come/coming/came apart/undone, smell, smells, green, gunk*`,
  de: 'eiter*, eitrig*, nässt, suppt, klafft, aufgegangen, aufgeplatzt, offen, entzündet, riecht',
});
const veryIll = state({
  en: `feel*/felt .. awful/dreadful/terrible/ill/unwell/fluey/death/dying/horrendous, flu like,
    like .. flu, hit by a`,
  de: `fühle/fühl .. elend/krank/furchtbar/sterbenskrank, hundeelend, gliederschmerzen,
    wie .. grippe, grippig`,
});

const passed = words({
  en: 'passed, toilet',
  de: 'verloren, abgegangen, toilette, klo, *koagel*, raus',
});
const nose = words({ en: 'nose', de: 'nase' });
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
  en: 'arent/not/isnt enough/coping/holding, cant keep up, doubling up',
  de: 'reichen/reicht/halten nicht',
});
const bloodbath = state({
  en: 'murder/crime scene, bloodbath, blood bath',
  de: 'blutbad, wie im schlachthaus',
});
const chestPainNamed = state({
  de: 'brustschmerz*, brustenge, herzschmerz*, herzstechen, brust .. eng',
});
const herself = words({ en: 'i, my', de: 'ich, mir' });
const thrombosisNamed = state({
  en: 'think/might/could/is .. dvt/embolism, clot in my',
  de: 'lungenembolie, ist/habe/hab/vielleicht .. thrombose',
});
const raised = state({ en: 'high, raised, shot up, through the roof', de: 'hoch, hohe*, erhöht*' });
const preEclampsiaNamed = state({
  en: 'think/might/could/is/got .. preeclampsia/eclampsia/hellp',
  de: 'ist/habe/hab/verdacht .. präeklampsie/gestose/hellp/schwangerschaftsvergiftung',
});
const beforeHerEyes = words({
  en: 'in/before/of my eyes/vision, when i look/blink, i see, im seeing, keep seeing',
  de: 'vor den/meinen augen, ich sehe/seh',
});
const specksOrLights = state({
  en: `fireflies, lights, specks, dots, spots, stars, glitter, lines, shapes, patches, swirl*,
    static`,
  de: 'punkte, pünktchen, lichter, sterne, flecken, glitzer*, kreise, schlieren, tanzen',
});
const sight = words({ en: 'eyes, vision', de: 'augen' });
export const bodySigns = [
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
    sign: 'legClot',
    help: 'ambulance',
    when: [
      near(any(calf, ofMother(oneLeg)), any(swollen, red, hot, warm)),
      without(near(calf, pain), passingCramp),
      thrombosisNamed,
    ],
  },
  {
    sign: 'preEclampsia',
    help: 'ambulance',
    helpInPregnancy: 'urgent',
    when: [
      near(
        headache,
        any(
          severe,
          unending,
          sudden,
          worsening,
          measure('days', (days) => days >= 2 && days < 7),
        ),
      ),
      unless(ofMother(disturbedSight), otherSparkles, 3),
      atLeast(2, headache, disturbedSight, upperBellyPain, puffy, ofMother(vomit)),
      without(upperBellyPain, babysFeet, mild),
      near(puffy, any(sudden, severe, body.face)),
      measure('systolic', (pressure) => pressure >= 140),
      near(
        measure('diastolic', (pressure) => pressure >= 90),
        bloodPressure,
      ),
      close(
        bloodPressure,
        measure('number', (pressure) => pressure >= 140 && pressure <= 260),
      ),
      unless(close(bloodPressure, raised), longAgo),
      preEclampsiaNamed,
      near(beforeHerEyes, specksOrLights, sight),
    ],
  },
  {
    sign: 'sepsis',
    help: 'ambulance',
    helpInPregnancy: 'urgent',
    when: [
      together(
        ofMother(fever, shivering),
        atLeast(
          2,
          fever,
          shivering,
          near(any(lochia, blood, wound), foul),
          near(body.belly, pain),
          veryIll,
          racingHeart,
          faint,
        ),
      ),
    ],
  },
  {
    sign: 'infection',
    help: 'urgent',
    when: [
      unless(ofMother(fever, shivering), longAgo),
      near(any(lochia, ofMother(blood), wound, pad), foul),
      near(wound, festering),
      near(wound, any(red, swollen, pain), any(hot, worsening, severe)),
      ofMother(near(close(body.belly, pain), any(severe, worsening))),
      together(veryIll, any(red, pain, hot)),
    ],
  },
];
