// Harmless things that share their words with warning signs.
import { any, except, together, unless, words } from '../concepts.js';

export const belongings = words({
  en: `toy, toys, teddy, comforter, rattle, dummy, dummies, pacifier, bottle, bottles, spoon, bowl,
    cup, plate, bib, vest, sleepsuit, babygrow, clothes, outfit, socks, sock, hat, phone, monitor,
    remote, book, books, ball, blocks, things, food, thermometer, pump, formula, keys, app, jar,
    tin, shopping, tray, plates, cups, glasses, laptop, muslins, bibs, teat, teats, mobile,
    cracker*, biscuit*, rusk, snack, sandwich, beaker, teether, shoe, shoes, mitten*, lid, wipes,
    bunny, tower, prices, price`,
  de: `*spielzeug*, spielsachen, *kuscheltier*, teddy, rassel, schnuller, nuckel, flasche,
    fläschchen, löffel, becher, teller, lätzchen, body, bodys, strampler, kleidung, klamotten,
    socken, mütze, handy, babyphone, buch, ball, *klötze, sachen, dinge, das/sein/ihr essen,
    *thermometer, *pumpe, pulver, app, keks, brot, schuh, schuhe, brille, flaschen, sauger,
    mulltücher, spucktücher, kekse, brezel, *waffel, beißring, mobile, turm, handschuh*, gabel,
    deckel, schlüssel, fernbedienung, *preise, hase`,
});

export const colourfulFood = words({
  en: `blueberr*, blackberr*, berries, beetroot, beets, ice lolly, icing, crayon*, paint, felt tip,
    pen, ink, dye, chalk, gentian, painting, decorat*, wallpaper, cherries, slush*, lolly, lollipop,
    popsicle, blackcurrant*, red cabbage, food colouring, marker, face paint`,
  de: `*beere, *beeren, blaubeer*, heidelbeer*, rote/roter bete/beete, rotkohl, *stift, *stiften,
    fingerfarbe, kreide, abgefärbt, streichen, tapete, wandfarbe, kinderzimmer, kirsche*, *malt,
    lebensmittelfarbe, lutscher, wassereis, schlumpfeis, holunder*`,
});

export const meal = words({
  en: `puree, purees, porridge, veg, veggies, vegetable*, spinach, peas, broccoli, avocado,
    carrot*, potato*, pumpkin, squash, banana*, pasta, fruit, solids, beans, tomato*, toast,
    yoghurt, pepper, peppers, kiwi, sweetcorn, corn, raisin*, watermelon, mango, pear, lentil*,
    rice, oats, cucumber, courgette, strawberr*, raspberr*, dragon fruit, sauce`,
  de: `*brei, gemüse*, spinat*, erbsen*, brokkoli*, avocado, karotte*, möhre*, kürbis*, banane*,
    nudeln, obst, beikost, *kartoffel*, tomate*, joghurt, paprika, kiwi, erbse, mais, rosine*,
    *melone, mango, birne*, linsen, reis, hafer*, gurke*, zucchini, pastinake*, kerne, quetschie*`,
});

export const play = words({
  en: `excit*, giggl*, laugh*, game, for fun, dancing, dances, music, tantrum*, strop, protest*,
    temper, doesnt get his/her, told no, say no, pretend*, peekaboo, games, fake cough*, delight*,
    when hes/shes happy, happy screech*/squeal*/shriek*, meltdown*`,
  de: `freude, freut, aufgeregt, aufregung, lacht, lachen, kichert, spaß, tanzt, musik, *wutanf*,
    trotzanf*, trotzphase, wut, protest*, kuckuck, tut so als, vergnügen, vergnügt, begeistert`,
});

const past = words({
  en: `last year/month, months/years ago, as a child/kid/teenager/baby,
    when i was little/young/small, last/previous/first pregnancy/birth/labour,
    with my first/eldest/last, history of, runs in, been discharged,
    was/been checked/cleared/treated, all clear, fully recovered, i read/heard, run in families,
    hereditary, at her birth last, how rare`,
  de: `letztes/letzten jahr/monat, vor .. jahren/monaten, als kind, damals, früher mal,
    ersten/letzten/vorherigen schwangerschaft/geburt, beim ersten kind, abgeklärt, auskuriert,
    ausgeheilt, überstanden, gelesen dass, erblich, vererbbar`,
});

const present = words({
  en: `now, again, today, tonight, just had, but, having a, suddenly, yesterday, last night,
    this morning/afternoon/evening, just went/gone/fell, still`,
  de: 'jetzt, wieder, heute, gerade, eben, aber, plötzlich, vorhin, gestern, immer noch',
});

const someWeeksAgo = words({
  en: 'last week, week/weeks/fortnight ago, at # weeks, as a newborn, at christmas/easter',
  de: 'letzte/vorige woche, vor .. woche/wochen, in der # woche/ssw, an weihnachten/ostern',
});
const overAndDone = words({
  en: `all/been/was checked, all/completely/fully well/better/fine/gone, fine/well ever since,
    fine/well since, doctor/gp/hospital said .. fine, all well/better/fine now`,
  de: `seitdem/längst .. gut/gesund/fit/topfit, wieder gesund/fit/topfit, wochen alles gut,
    alles gecheckt/untersucht, wurde untersucht`,
});

/** Makes history of an event: it is far back, or it is over, and it is not happening again. */
export const longAgo = unless(
  any(past, together(someWeeksAgo, overAndDone)),
  except(present, overAndDone),
  10,
);
