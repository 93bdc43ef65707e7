// How bad, how sudden and how long.
import { any, measure, state, words } from '../concepts.js';

export const not = words({
  en: `not, isnt, arent, aint, cant, cannot, wont, couldnt, wouldnt, doesnt, dont, didnt, hasnt,
    havent, wasnt, unable, no longer, stopped, stops, barely, hardly, impossible, cannae, scarcely`,
  de: `nicht, nich, net, nimmer, kein, keine, keinen, nix, nichts, kaum, aufgehört, weder, ned,
    nit, ka, koa, nöd, nüt`,
});

export const difficulty = state({
  en: 'struggl*, trouble, difficult*, hard to, hard time, fighting for/to, a job to, problems',
  de: 'schwer, schlecht, mühe, mühsam, schwierigkeiten, probleme, kämpft, ringt',
});

export const severe = state({
  en: `severe*, terribl*, awful, horribl*, horrendous, horrific, unbearabl*, excruciating, agony,
    agonis*, agoniz*, worst, intense*, extreme*, violent*, blinding, splitting, pounding, thumping,
    banging, crushing, searing, tearing, ripping, insane*, massive*,
    really/very/so bad/badly/strong/painful, hurts/hurting so much, like crazy/mad/hell,
    doubled/doubling over, like a knife, stabbed,
    cant/cannot/barely/hardly stand/walk/move/talk/speak/bear/straighten,
    crying/screaming with/in/from, driving me mad/crazy/insane/nuts, 8/9/10 out of 10, explod*,
    on all fours, cant get up, making me scream/cry/sick, never felt, like a vice`,
  de: `stark*, stärkste*, heftig*, schlimm*, extrem*, furchtbar*, fürchterlich*, schrecklich*,
    unerträglich*, höllisch*, wahnsinnig*, brutal*, massiv*, rasend*, hämmer*, irre, mega, übelst*,
    krass*, wie verrückt, wie noch nie, nicht/kaum .. auszuhalten/aushalten,
    halte/halt .. nicht/kaum aus, kaum/nicht .. stehen/laufen/aufrecht, krümm*, wie ein messer,
    messerstich*, zerreiß*, platzt, vor schmerz*, kaum/nicht .. aufstehen, wahnsinns*`,
});

export const mild = state({
  en: `mild*, slight*, a bit, a little, bit of, tiny bit, occasional*, now and then/again,
    the odd, sometimes, minor, painless, irregular`,
  de: `leicht, leichte*, bisschen, bissl, etwas, ab und zu, gelegentlich*, manchmal,
    hin und wieder, minimal*, schmerzlos, unregelmäßig*`,
});

export const sudden = state({
  en: 'sudden*, out of nowhere, out of the blue, overnight, all at once, within minutes',
  de: 'plötzlich*, auf einmal, schlagartig, über nacht, aus dem nichts, von jetzt auf gleich',
});

export const worsening = state({
  en: `getting/got/gets/much/way worse, worsening, spreading, getting bigger, more and more,
    going downhill, deteriorat*, more .. appearing/coming`,
  de: `wird/werden/immer schlimmer/schlechter/stärker/größer, wird/werden mehr,
    wird/werden immer mehr, breitet/breiten sich, verschlechter*`,
});

export const unending = words({
  en: `wont/doesnt/cant/not/isnt/hasnt/didnt stop/stopping/stopped/shift/shifting/ease/easing/budge,
    wont/doesnt/not/isnt/dont go/going away, wont go, nonstop, non stop, constant*, continuous*,
    persistent*, relentless*, nothing .. helps/helping/works/working/touches/touching,
    not/isnt/doesnt/didnt/hasnt/wont help/helping/helped/touch/touching/touched, not letting go/up,
    done/does/did nothing, nothing shifts/stops, without a break, hasnt let up`,
  de: `hört/hören .. nicht .. auf, nicht .. aufhört/aufhören, geht/gehen .. nicht .. weg,
    nicht weggeht/weggehen, lässt .. nicht nach, ununterbrochen, pausenlos, durchgehend*,
    dauerhaft*, anhaltend*, dauerschmerz*, nichts/nix hilft,
    hilft/bringt/helfen/wirkt .. nicht/nichts/nix, trotz *tablette*/paracetamol/ibu*, ohne pause`,
});

export const repeated = words({
  en: 'keeps, keep, kept, again and again, over and over, repeated*, every time, all the time',
  de: 'immer wieder, ständig, dauernd, andauernd, mehrmals, mehrfach, wiederholt, jedes mal',
});

export const much = state({
  en: `lot, lots, loads, heavy, heavily, heavier, so much, full of, everywhere, covered, soak*,
    pouring, gush*, flood*, pool, puddle, streaming, a load, fresh, spoonful*, mouthful of,
    quite a bit`,
  de: `viel, viele, stark*, voll, voller, überall, literweise, menge, schwall*, ström*, lache,
    pfütze, durchtränkt, durchgeblutet, frisch*, ziemlich viel, nicht wenig, esslöffel`,
});

export const allDay = words({
  en: `all day/morning/afternoon, whole day,
    since yesterday/breakfast/lunch/lunchtime/bedtime/midnight,
    since last/this/early night/morning/evening, for/in hours, for/in/over a day, half a/the day`,
  de: `ganzen tag/vormittag/nachmittag, seit gestern/vorgestern/stunden,
    seit heute/heut/dem/letzter früh/morgen/nacht/frühstück/aufstehen, halben tag, seit morgens`,
});

export const hoursOrMore = (limit) =>
  any(
    measure('hours', (hours) => hours >= limit),
    allDay,
  );

export const today = words({
  en: `today, tonight, this morning/afternoon/evening, last night, yesterday, right now, just now,
    earlier, since, ago, anymore, any more`,
  de: 'heute, heut, gestern, gerade, grad, eben, vorhin, seit, seitdem, nicht mehr',
});

export const unusual = state({
  en: `weird*, strange*, odd, oddly, funny, abnormal*, unusual*, different*, wrong, scary,
    not/isnt/doesnt .. right/normal, never .. before, never heard/seen`,
  de: `komisch*, seltsam*, merkwürdig*, eigenartig*, ungewöhnlich*, ungewohnt*, anders, unnormal,
    nicht normal/richtig, noch nie`,
});
