// Skin or lips that are blue, grey, mottled or very pale.
import { any, followedBy, near, state, unless, within, without, words } from '../../concepts.js';
import * as body from '../../words/body.js';
import { sudden } from '../../words/degree.js';
import { belongings, colourfulFood, meal } from '../../words/everyday.js';
import { pale, seemsWell } from '../../words/states.js';

const alarmingColour = state({
  en: `cyano*, ashen, white as a, deathly/ghostly/deadly pale/white, colour/color .. drained,
    drained of, like a ghost/corpse, colour/color .. gone/went out/from, lost .. colour/color,
    sheet/paper/chalk white, no colour/color in his/her face/lips/cheeks, like .. wax/waxwork/death,
    looks/looked dead, white as, pale as, ghost white, white like a/paper/chalk/wax, grey/gray as,
    see through, translucent and`,
  de: `zyano*, aschfahl, aschgrau, kreidebleich, kreideweiß, leichenblass, totenblass, käseweiß,
    kalkweiß, wachsbleich, weiß wie .. wand/laken/kalk, blau angelaufen, läuft/lief .. blau an,
    farbe .. gesicht gewichen, keine farbe .. gesicht, wie .. leiche/wachs*/toter/tot/gespenst,
    bleich/blass/weiß wie ein/eine/der, weiß wie ein/eine/die, kalkbleich, schneeweiß im,
    totenbleich, wächsern, er/sie hat .. keine farbe mehr`,
});

const blueOrGrey = state({
  en: `blue, bluish, blueish, purple, purplish, purply, grey, gray, greyish, grayish, dusky,
    lilac, slate, blu, dark tinge/ring/shadow,
    funny/weird/strange/odd/wrong/horrible/awful/bad/dark colour/color,
    colour/color of putty/ash/wax/cement, violet, navy, inky, mauve, plum, blue tinged, ashy, ash,
    purpley, blueness, greyness, indigo, lavender, leaden, slatey, periwinkle, discolour*,
    discolor*, bluey grey/purple/colour/tinge/lips, bit/look/looks/are/gone/went bluey`,
  de: `blau, blaue, blauen, blaues, blauer, bläulich*, lila, violett*, grau, graue, grauen,
    gräulich*, blaugrau*, graublau*, dunkelblau*, blassgrau*, ganz dunkel, dunkel verfärbt,
    komische/seltsame/ungesunde *farbe, blaurot*, blaulila*, lilafarben, blauviolett*, aschig,
    bleigrau, blaustich*, fliederfarben, zwetschgenblau, blitzblau`,
});

const colouredThings = any(
  meal,
  belongings,
  body.stool,
  body.nappy,
  words({
    en: `eye colour/color, blue/grey/gray eyes, eyes .. blue/grey/gray, hair, vein, veins,
      birthmark*, line, strip, light, sofa, blanket, wall, walls, milk, fluff, out of the blue,
      blue spot/badge/cheese, stump, cord, stretch marks, feel* .. blue, purple crying, grey area,
      under .. eyes, nipple*, scar, learn* .. colour*, favourite colour, indicator, foremilk,
      breastmilk, blinds, curtain*, paint, gro egg, calls/calling everything, any colour, vests,
      muslin*, roots, for the nursery`,
    de: `augenfarbe, blaue/blauen/graue augen, augen .. blau, haare, ader, adern, *linie, *streifen,
      licht, sofa, decke, fussel*, mongolenfleck, nabel*, blauer/blauen/blaue fleck*, brustwarze*,
      narbe, farben lern*, lieblingsfarbe, augen .. dunkelblau/blaugrau/grau/graublau, indikator,
      *milch, pipi, vorhang, vorhänge, rollo, nennt, wäsche, nachtlicht`,
  }),
);

export const turning = words({
  en: `went, gone, going, goes, turn*, look, looks, looking, looked, hes, shes, he/she/baby is/was,
    tinge*, coloured, baby, son/daughter is`,
  de: `wird, wurde, geworden, verfärbt, sieht, wirkt, er/sie/baby ist/war, ist/war er/sie, läuft,
    lief, angelaufen, anläuft, sohn/tochter/kind/kleine/kleiner ist/war`,
});

const mottled = state({
  en: `mottl*, marbl*, lacy, lace pattern, corned beef, web/net/lace like/pattern, patchy and,
    purple/blue/grey net/web/lace/pattern/veining, blotchy and cold/pale/grey, like marble/salami`,
  de: `marmor*, netzartig*, ganz fleckig, gescheckt, scheckig, netzmuster, wie ein netz,
    wie eine landkarte`,
});

const very = words({
  en: 'very, really, so, extremely, completely, totally, unusually, awfully, gone, went, turned',
  de: 'ganz, sehr, total, extrem, richtig, auffällig, ungewöhnlich, so',
});

const white = state({ en: 'white', de: 'weiß' });

const whiteNoise = words({ en: 'noise' });

const childTurns = words({
  en: `he/she/baby went/turned/goes/turns/is/looks/looked,
    hes/shes/babys gone/going/turned/turning`,
  de: 'er/sie/baby wird/wurde',
});

export const signs = [
  {
    sign: 'skinColour',
    help: 'ambulance',
    anyone: true,
    when: [
      alarmingColour,
      unless(
        within(6, unless(blueOrGrey, colouredThings, 1), any(body.lips, body.face, body.skin)),
        colourfulFood,
        12,
      ),
      unless(unless(within(5, blueOrGrey, turning), colouredThings, 3), colourfulFood, 12),
      without(near(mottled, any(body.anyPart, turning)), seemsWell),
      without(unless(within(2, pale, any(very, sudden)), colouredThings, 3), seemsWell),
      unless(followedBy(very, white, 0), any(colouredThings, body.lips, whiteNoise), 3),
      unless(followedBy(childTurns, unless(blueOrGrey, colouredThings, 1), 0), colourfulFood, 12),
    ],
  },
];
