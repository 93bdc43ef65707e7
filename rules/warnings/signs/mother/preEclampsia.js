// Severe headache, disturbed sight, pain under the ribs, sudden swelling, high blood pressure.
import {
  any,
  atLeast,
  close,
  measure,
  near,
  ofMother,
  only,
  orMore,
  state,
  unless,
  within,
  without,
  words,
} from '../../concepts.js';
import * as body from '../../words/body.js';
import { mild, severe, sudden, unending, worsening } from '../../words/degree.js';
import { longAgo } from '../../words/everyday.js';
import { fromWeek } from '../../words/stages.js';
import { pain, swollen, vomit } from '../../words/states.js';
import { tight } from './clots.js';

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
      glitter* .. eyes, squiggl*, tunnel vision, fireflies, see/seeing glitter/sparks/flickers`,
    de: `*flimmer*, verschwommen, verschwimmt, sehstörung*, *blitze, blitzt, sternchen,
      doppelbilder, sehe/seh .. doppelt/punkte/sterne/unscharf/schlecht/flecken,
      punkte/funken/zacken/schleier vor, lichtpunkte, milchglas, wie durch nebel, tunnelblick,
      sichtfeld, gesichtsfeld, schwarze punkte, funken, blickfeld`,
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

const heartburn = words({ en: 'heartburn, indigestion', de: 'sodbrennen' });

const notEased = words({
  en: 'antacid*/gaviscon/rennie* .. not/dont/doesnt/isnt/arent/wont/nothing',
  de: 'trotz antazid*/gaviscon/rennie/talcid/riopan',
});

const upperBellyPain = ofMother(
  near(
    any(pain, tight, close(heartburn, severe)),
    words({
      en: `under/below/beneath .. rib/ribs/ribcage/bra/breastbone,
        upper .. belly/tummy/stomach/abdomen, top of .. bump/stomach/tummy, upper right,
        right side, under my right`,
      de: 'oberbauch*, unter/unterm .. rippe*, rechts unter/oben',
    }),
  ),
);

const puffy = ofMother(
  words({
    en: `ring/rings .. wont/stuck/cutting/tight, cant get .. ring/rings/shoes, moon face,
      shoes .. fit, hamster, like sausages`,
    de: 'ring/ringe/ehering .. nicht, mondgesicht, wurstfinger',
  }),
  near(swollen, any(body.face, body.eyes, body.handsOrFeet, body.limbs)),
);

const babysFeet = words({ en: 'kick*, foot, feet', de: 'tritt*, füße*, füßchen' });

const bloodPressure = words({
  en: 'blood pressure, bp, top number, systolic, cuff, machine/monitor says/said/reads # and',
  de: 'blutdruck*, rr, obere* wert, oberwert, systol*, gerät zeigt #, oben # unten',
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

export const signs = [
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
      orMore(140, 'systolic'),
      near(orMore(90, 'diastolic'), bloodPressure),
      close(
        bloodPressure,
        measure('number', (pressure) => pressure >= 140 && pressure <= 260),
      ),
      unless(close(bloodPressure, raised), longAgo),
      preEclampsiaNamed,
      near(beforeHerEyes, specksOrLights, sight),
      only(fromWeek(20), near(heartburn, notEased)),
    ],
  },
];
