// Movements that slow, stop or change.
import {
  any,
  close,
  except,
  followedBy,
  measure,
  near,
  only,
  state,
  together,
  unless,
  within,
  without,
  words,
} from '../../concepts.js';
import * as body from '../../words/body.js';
import { askingToLearn, generalAdvice } from '../../words/calm.js';
import { hoursOrMore, not, today, unusual } from '../../words/degree.js';
import { bornChild } from '../../words/people.js';
import { fromWeek } from '../../words/stages.js';
import { seemsWell } from '../../words/states.js';

export const movement = words({
  en: `move, moves, moved, moving, movement*, kick*, wriggl*, wiggl*, nudge*, flutter*, squirm*,
    active, roll, rolls, jab, jabs, feel/felt/feeling him/her/baby/anything/bump/them/much,
    feel/felt/feeling the/my baby, felt a thing, peep, his/her/babys pattern, punch*, prod, prods,
    thump*, somersault*, wriggly, fidget*, stir, stirred, busy, lively,
    noticed/notice him/her/anything/baby/much, booted, boots me, flicker, goes mad/crazy/wild,
    battering, taps`,
  de: `*bewegung*, bewegt, bewegen, tritt, tritte, treten, getreten, strampel*, *stupser, *aktiv,
    turnt, boxt, zappel*, spüre, spür, *gespürt, spüren, merke, gemerkt, rührt, regt, meldet, mucks,
    lebenszeichen, bemerkbar, tut sich, boxen, geboxt, kickt, geturnt, turnen, gestrampelt, klopfen,
    purzelbäume, randaliert, rumort, gerührt, geregt, regung, bemerkt, lebhaft, munter, tritten,
    tobt, rambazamba, party/disco im bauch, stups, trittzähler, kickzähler`,
});

const noMovement = any(
  close(movement, not),
  followedBy(not, movement, 6),
  followedBy(words({ en: 'no, zero' }), movement, 1),
  near(words({ de: 'spüre, spür, bewegt, merke, tritt' }), not),
);

const ownMovement = words({
  en: `i/im/ive cant/not/barely/hardly/less .. move/moving/active, bowel movement*, moving house,
    stop/stopped/stops kicking me, wont/doesnt/never/not/hasnt stop* moving/kicking/wriggling,
    cant sleep, husband/partner/dad/he cant/hasnt/couldnt .. feel/felt, from .. outside,
    havent/hasnt/not/no .. slowed/changed/reduced/change/less/fewer/decreased/stopped,
    im moving less, were/are moving house/next/in, i cant move without`,
  de: `mich .. bewegen, bewege mich, von außen, nicht .. *schlafen, papa/mann/partner .. spür*,
    nicht weniger/schwächer/anders, unverändert, keine wehen .. ruhig, umzug`,
});

const yet = words({ en: 'yet, when will/should/do', de: 'noch nicht/nichts/keine/nix, ab wann' });

const fewer = state({
  en: `less, fewer, reduced, decreas*, slow*, weak*, fainter, softer, quiet*, dropped off, changed,
    different, frantic, only .. once/twice/one/two/1/2/3, nothing, tailed off, sluggish, feeble,
    faint, subdued, lazy, lazier, muted, completely off, is off, awol,
    kicks/movement/movements .. stop/stops/ceased`,
  de: `weniger, wenig, seltener, schwächer, schwach*, ruhiger, ruhig, still, nachgelassen,
    verändert, anders, vermindert*, nur .. einmal/zweimal/1/2/3, hektisch*, träge, funkstille,
    zaghaft, faul, lahm, auf null`,
});

const quiet = state({
  en: `quiet, quieter, very/so/gone/been/completely/too still, silent, nothing from, lazy,
    a day off, sleepy today, and nothing since`,
  de: 'ruhig, ruhiger, still, stiller, funkstille, faul, und seitdem nichts/nix, wie eingeschlafen',
});

const unborn = words({
  en: 'baby, babys, he, she, hes, shes, bump, in there, little one',
  de: `baby, er, sie, kleine, kleiner, kind, bauch, krümel, zwerg, *zwerg, bauchbewohner*,
    würmchen, maus, mäuschen, wurm, böhnchen`,
});

const usually = words({
  en: 'usually, normally, usual, used to',
  de: 'sonst, normalerweise, eigentlich immer, übliche*, gewohnt*',
});

const cannotFind = words({
  en: 'cant/couldnt find/hear, no',
  de: 'finde/höre .. nicht/keine/keinen, keine/keinen',
});

const coaxing = words({
  en: `poked, prodded, poking, prodding, jiggl*, ice/iced/cold/sugary/fizzy water/drink/juice,
    lying/lay/laid/lain on my left/side, thrash*`,
  de: `*gestupst, anstupsen, geruckelt, saft/cola/kaltes getrunken, was süßes,
    auf die seite gelegt`,
});

const noAnswer = words({
  en: 'nothing, no response/reaction, not a, still no',
  de: 'nichts, nix, keine reaktion/antwort',
});

const lastFelt = words({
  en: 'last time, last felt/feel, when .. last',
  de: 'zuletzt, letzte mal, letzten mal',
});

const rousing = words({
  en: 'get/make baby/him/her .. move/moving/kick/kicking',
  de: 'im bauch wecken, zum bewegen/treten/strampeln bringen/animieren',
});

export const signs = [
  {
    sign: 'fewerMovements',
    help: 'urgent',
    when: [
      only(fromWeek(24), unless(noMovement, ownMovement, 1)),
      only(
        fromWeek(16),
        without(together(unless(noMovement, ownMovement, 1), any(today, hoursOrMore(2))), yet),
        unless(near(movement, fewer), ownMovement, 1),
        within(5, quiet, unborn),
        near(quiet, any(unusual, hoursOrMore(2))),
        together(movement, usually, near(today, any(fewer, not))),
        near(body.heart, cannotFind),
      ),
      only(fromWeek(16), within(10, coaxing, noAnswer)),
      only(fromWeek(20), near(movement, lastFelt)),
      // Any change from the usual counts, whatever its direction.
      only(
        fromWeek(20),
        without(
          together(
            except(movement, ownMovement),
            any(usually, measure('hours'), close(today, any(not, fewer))),
          ),
          seemsWell,
          askingToLearn,
          generalAdvice,
        ),
      ),
      only(fromWeek(24), without(close(usually, not, unborn), seemsWell, askingToLearn)),
      only(fromWeek(24), without(rousing, seemsWell, bornChild)),
    ],
  },
];
