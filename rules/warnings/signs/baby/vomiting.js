// Vomit that is green, bloody, forceful or unending.
import {
  any,
  close,
  followedBy,
  measure,
  near,
  ofChild,
  only,
  orMore,
  state,
  together,
  unless,
  within,
  without,
  words,
} from '../../concepts.js';
import * as body from '../../words/body.js';
import { hoursOrMore, repeated, unending } from '../../words/degree.js';
import { belongings, colourfulFood, meal } from '../../words/everyday.js';
import { underThreeMonths } from '../../words/stages.js';
import { blood, feeding, red, seemsWell, vomit } from '../../words/states.js';
import { comparedWith, soreBottom } from './stool.js';

export const broughtUp = any(
  vomit,
  words({
    en: 'sick, spit*, spat, posset*, came up, whats come up, muslin, out of his/her mouth',
    de: '*spuckt, spucken, spucke, spucktuch, kam .. hoch/raus, *spuckte*, aus dem mund, aus mund',
  }),
);

const green = state({
  en: `green, greenish, greeny, bile, bilious, like .. spinach/grass/pesto,
    colour/color of .. spinach/grass/pesto/peas, fairy liquid, lime, highlighter,
    like .. pea/pond/slime/kale/mushy/matcha/guacamole/seaweed, khaki, olive, emerald, neon,
    colour/color of .. mint`,
  de: `*grün, grüne*, grünlich*, grasgrün*, dunkelgrün*, giftgrün*, galle, gallig*,
    wie spinat*/gras/pesto/erbsen*/waldmeister*, oliv*, khaki, neon*`,
});

const otherGreenThings = words({
  en: 'snot*, jumper, top, sofa, anything/everything green, green veg*/beans/puree/smoothie*',
  de: 'rotz, schnupfen, grüne* *brei',
});

const ateSomethingGreen = close(
  meal,
  words({
    en: 'ate, had, after, eating, tried',
    de: 'nach, gegessen, gab',
  }),
);

const oldBlood = state({
  en: `coffee ground*/granules, ground coffee, like coffee, black, dark brown, rust*,
    brown flecks/specks/bits/streaks`,
  de: `kaffeesatz*, schwarz, schwarze*, dunkelbraun*, schwarzbraun*, rostbraun*,
    braune krümel/flocken/fäden`,
});

const coffeeGrounds = state({ en: 'like coffee grounds', de: 'kaffeesatz*, bluterbrechen' });

const keepsNothingDown = words({
  en: `cant/not/cannot/hasnt/havent/wont/isnt/unable/couldnt .. keep/keeping/kept .. down,
    nothing .. stay* down, keeps/keeping/kept nothing down, wont stay down, even water comes,
    every/each feed/bottle .. flies/shoots/comes out/back/straight,
    everything .. comes .. up/back/out, cant get .. drop/fluids/anything in/into`,
  de: `behält/behalte .. nichts/nix/keinen/keine, nichts/nix .. behalten,
    nichts/nix .. bei sich/mir, bleibt .. nichts/nix .. drin*, nichts/nix bleibt .. drin*,
    nicht mal wasser, kommt .. alles wieder, alles .. kommt .. wieder raus/hoch,
    alles kommt wieder`,
});

const forceful = state({
  en: `projectile, forceful*, across the room, fountain, shoot*, shot, hits/hit the wall,
    exorcist, like a hose/jet`,
  de: 'schwall*, im strahl, hohen/hohem bogen, fontäne*, schießt',
});

const comesBack = words({ en: 'out, back', de: 'raus, zurück' });

export const everything = words({
  en: `everything, anything, nothing, every/each .. feed/bottle/sip, all .. feeds/fluids/drinks,
    at all, or, nor, even water`,
  de: `alles, nichts, nix, jede/jeder/jedem/jeden .. *mahlzeit/flasche/stillen/schluck,
    gar/überhaupt nicht, weder, komplett`,
});

const allOfIt = words({ en: 'everything', de: 'alles' });

const usualSpit = words({
  en: 'milk*, cheese, curd*, yoghurt, white, clear, water*, dribble',
  de: '*milch*, *käse, quark, joghurt, geronnen*, weiß*, klar*, wasser',
});

export const signs = [
  {
    sign: 'greenOrBloodyVomit',
    help: 'ambulance',
    anyone: true,
    when: [
      unless(
        within(10, broughtUp, unless(green, any(body.stool, belongings, otherGreenThings), 2)),
        ateSomethingGreen,
      ),
      within(10, broughtUp, any(blood, unless(oldBlood, body.stool, 2))),
      unless(within(4, broughtUp, unless(red, soreBottom, 2)), any(colourfulFood, meal)),
      coffeeGrounds,
    ],
  },
  {
    sign: 'repeatedVomiting',
    help: 'urgent',
    anyone: true,
    when: [
      keepsNothingDown,
      only(underThreeMonths, without(near(broughtUp, forceful), seemsWell)),
      together(
        near(any(broughtUp, followedBy(feeding, comesBack, 5)), forceful),
        any(
          everything,
          repeated,
          measure('times', (times) => times > 1),
        ),
      ),
      without(
        any(
          close(vomit, unending),
          ofChild(close(vomit, any(repeated, hoursOrMore(8), orMore(5, 'times'), allOfIt))),
        ),
        seemsWell,
      ),
      without(close(broughtUp, comparedWith), usualSpit, meal, seemsWell),
    ],
  },
];
