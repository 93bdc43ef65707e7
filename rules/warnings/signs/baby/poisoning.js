// Poisons, medicines, batteries, magnets and objects, even if only suspected.
import {
  any,
  close,
  except,
  followedBy,
  near,
  state,
  together,
  unless,
  within,
  without,
  words,
} from '../../concepts.js';
import * as body from '../../words/body.js';
import { askingToLearn, everydayQuestion } from '../../words/calm.js';
import { longAgo, meal } from '../../words/everyday.js';
import { pale, sleepy, vomit } from '../../words/states.js';
import { medicine, poison } from '../../words/substances.js';

const foraged = near(
  words({
    en: 'berry, berries, mushroom*, leaf, leaves, seeds, bulb*',
    de: 'beere, beeren, pilz, pilze, blatt, blätter, samen',
  }),
  words({
    en: 'garden, bush, hedge, park, woods, lawn, grass, tree, unknown, wild, dont know, no idea',
    de: `garten, strauch, busch, hecke, park, wald, wiese, rasen, spielplatz, unbekannt*,
      keine ahnung`,
  }),
);

const swallowed = state({
  en: `swallowed, ingested, gulped, downed, swigged, swig, gone/went down, ate, eaten, drank, drunk,
    glug*, gulp, chugged, necked, guzzled, slurped, wolfed, consumed, knocked back,
    finished/emptied/drained the bottle/lot/rest/pack/packet, polished off`,
  de: `*geschluckt, verschluckt, gegessen, aufgegessen, *getrunken, gefuttert, intus, *geext,
    gesüffelt, geschlürft, *gefressen, zu sich genommen, im fläschchen bekommen, schluckte,
    leer gemacht, geleert`,
});

const mouthed = any(
  swallowed,
  state({
    en: `chewed, chewing, sucked, sucking, licked, licking, bit into/through/open, bitten, munch*,
      nibbl*, mouthful, sip, sipped, tasted, in/into/round/around/from/of his/her/their mouth,
      in mouth, got into/hold/at, found him/her, caught him/her, was/been eating/drinking,
      helped himself/herself, breath smells, inhaled, on .. tongue/lips, bit a,
      had a coin/battery/magnet/go, in his/her cheek, had .. of my/his/her/grandmas/nans/dads,
      stuffed, scoffed, gnaw*, dipped, stinks/smells/reeks of, got the top/lid/cap off,
      had some/one/two/half of, took/taken one/some/two/# of, been at, put .. in his/her,
      popped one/it, spat out a/some/half/bits, squirted/sprayed .. mouth/face/eyes, bite out of,
      bite/teeth marks, as a straw/drink/lolly/teether`,
    de: `*gekaut, *kaut, *gelutscht, lutscht, *geleckt, *gebissen, zerbissen, *geknabbert,
      genuckelt, genascht, genippt, schluck, probiert, im/am mund, in/um/aus den/dem mund, erwischt,
      eingeatmet, in die finger, *rangekommen, auf der zunge, *genagt, vertilgt, verputzt, gemampft,
      hatte .. euro/münze, riecht nach, aufbekommen, aß, war am/an, genommen und, ausgespuckt,
      *gesaugt, *geschleckt, gekostet, ins gesicht/auge gesprüht/gespritzt, bissspuren,
      zahnabdrücke`,
  }),
);

const takenOnPurpose = words({
  en: `i/ive .. ate/eaten/drank/drunk/swallowed/chewed/sucked, vitamin d, teething, prescribed,
    plant based/milk, sleep pod, is it safe, can i give/take/use, should i give,
    his/her medicine/antibiotic*/calpol/dose/drops`,
  de: `ich hab/habe .. gegessen/getrunken/probiert, vitamin d, fluorid*, zahnt, zahnen,
    verschrieben, darf/kann/soll ich .. geben/nehmen, keinen/paar tropfen getrunken/milch`,
});

const poisoned = unless(
  within(9, any(poison, medicine, foraged), mouthed),
  any(takenOnPurpose, longAgo),
  3,
);

const fumes = state({
  en: `carbon monoxide, co alarm, gas leak, smoke inhalation, breathed/inhaled .. smoke/fumes,
    house fire`,
  de: 'kohlenmonoxid*, co melder, gasgeruch, rauchvergiftung, rauch eingeatmet, wohnungsbrand',
});

const missing = state({
  en: `missing, cant find, is/are gone, unaccounted, empty, open, opened, lid/cap off, fewer, short,
    disappeared, dont know how many/much, not sure how many/much, no idea how many/much, nowhere,
    is/was off, all over the floor, scattered, spilled out, only # left, one less, top off,
    should be #, isnt/not there, in pieces/bits`,
  de: `fehlt, fehlen, verschwunden, ist/sind weg, finde .. nicht, unauffindbar, leer, leere*, offen,
    offene*, geöffnet, aufgemacht, aufbekommen, nicht wie viele/viel, nirgends, verstreut,
    nur noch #, eine weniger, zerlegt`,
});

const foundWithChild = words({
  en: `found, playing with, holding, got, handbag, bag, next to, tongue, mouth, lips, teeth,
    chewed, hands, alone, reach*, climbed, toddler, sweets, he/she opened/emptied,
    hes/shes opened/emptied, grandmas, grandads, nans, grannys, chewing`,
  de: `gefunden, gespielt, in der hand, handtasche, saß, neben, zunge, mund, lippen, allein,
    geklettert, bonbons, aufgemacht, geöffnet, ausgeräumt, opa, opas, oma, omas, kaut`,
});

const alcohol = words({
  en: 'wine, beer, alcohol, cocktail, cider, prosecco',
  de: '*wein, bier, alkohol, sekt, cocktail',
});

const childDid = words({
  en: `he/she/hes/shes/toddler/son/daughter/baby/old .. drank/drunk/swallowed/finished/downed/
    swigged`,
  de: 'er/sie/sohn/tochter/kind/kleine/kleiner hat, hat er/sie/aus',
});

const object = words({
  en: `coin, coins, penny, # p, marble, bead, beads, screw, nail, pin, needle, earring, ring, lego,
    button, staple, glass, shard, clip, hairclip, toothpick, bottle top/cap, stone, pebble,
    something, plastic, metal, foil, balloon, tack, paperclip, safety pin, drawing pin, bolt,
    washer, hair grip, ring pull, thumbtack, splinter, wire, bristle, dice, token, gem, sequin,
    charm, key`,
  de: `*münze*, geldstück, *cent, centstück, murmel, *perle, *perlen, *schraube, nagel, *nadel,
    ohrring, ring, lego*, knopf, *klammer, *scherbe*, *splitter, *spange, zahnstocher, *deckel,
    stein, kiesel*, irgendwas, irgendetwas, plastik*, reißzwecke, kleinteil*, euro, büroklammer,
    stecknadel, dübel, draht, würfel, *chip, anhänger, schlüssel, *kugel, gräte, *zwecke`,
});

const wentDown = state({
  en: 'swallowed, ingested',
  de: 'verschluckt, *geschluckt, schluckte',
});

const upNoseOrEar = words({
  en: 'up his/her nose, in his/her nose/ear',
  de: 'in die/der nase, ins ohr',
});

const gone = words({ en: 'gone, missing, cant find, disappeared', de: 'weg, fehlt, verschwunden' });

const poisoningNamed = state({
  en: 'poisoned himself/herself, hes/shes been poisoned, he/she/baby has been poisoned',
  de: 'sich vergiftet, vergiftung',
});

const childTookIn = words({
  en: `he/she/hes/shes/baby/toddler/son/daughter .. ate/drank/drunk/swallowed/eaten/licked/sucked/
    chewed a/an/some/the/my/from/half/one/something/out/on, mouthful/swig/gulp/glug of`,
  de: `hat .. *geschluckt/*gelutscht/genuckelt/*geleckt/abgebissen/genascht/genippt, hat vom/von/
    aus/am/an/ein/eine/einen/was/etwas .. getrunken/gegessen/abgebissen/*gelutscht/*gekaut/
    genuckelt/*geleckt, in den mund gesteckt/genommen/gesprüht`,
});

const edible = words({
  en: `milk, formula, water, juice, tea, bottle, breast*, boob, nipple, food, dinner, lunch,
    breakfast, meal, snack*, bread, cheese, egg, eggs, meat, chicken, fish, rice, biscuit*,
    cracker*, cake, chocolate, apple, berries, strawberr*, blueberr*, grape*, peanut*, nuts, honey,
    sugar, salt, ice cream, yogurt, ml, oz, well, loads, nothing, everything, less, more, hand,
    hands, fist*, finger*, thumb, toes, feet, dummy, toy, toys, teether, spoon, sand, grass, mud,
    soil, dirt, paper, cardboard, book, hair, fluff, me, my shoulder/arm/nose/chin, child, sleeve,
    muslin, cot, pea, bean, pip, pips, seed, seeds, peel, skin, crust, bathwater, trolley, window,
    floor, shoe, omelette, pancake*, curry, pizza, sandwich, soup, stew, chips, sausage*, falafel,
    hummus, muffin, croissant, scone, cereal, lemon, orange, melon, olive*, noodles, portion, bowl,
    plate`,
  de: `*milch, pre, wasser, *saft, *tee, flasche, brust*, essen, mittag*, frühstück, *brot, käse,
    ei, fleisch, fisch, reis, keks*, kuchen, schoko*, apfel*, erdbeer*, *trauben, erdnuss*, honig,
    zucker, salz, eis, ml, gut, viel, wenig, nichts, alles, mehr, hand, hände, faust, finger*,
    daumen, füße, schnuller, *spielzeug, beißring, löffel, sand, gras, erde, papier, pappe, buch,
    haare, mich, mir, kind, ärmel, kern, schale, *wasser, brezel, breze, brötchen, *kuchen, *wurst,
    würstchen, suppe, pommes, pizza, *waffel, müsli, quark, zitrone, rührei, portion, teller,
    gläschen`,
});

export const batteryOrMagnet = words({
  en: `battery, batteries, button/coin cell*, magnet, magnets, magnetic ball*/bead*, cr 2032,
    water bead*, orbeez, little round bit/thing/one, magnetic one/ones`,
  de: `*batterie, *batterien, knopfzelle*, *magnet, *magnete, *magneten, magnetkugel*, batteriefach,
    wasserperle*, magnetkette*, magnetteil*, magnetstein*, magnetstäb*, magnetperle*`,
});

const smallRoundThing = words({
  en: `silver/shiny/flat/metal .. disc/thing, hearing aid, key fob, tea light, tealight,
    from the remote, round/silver/shiny thing/things, of the remote, musical .. card, birthday card,
    airtag, bike light, flat round, kitchen/bathroom scales,
    from/of/off the/my/a watch/calculator/thermometer/torch/fob, led candle, car key,
    singing/musical book/card, silver button/circle/coin`,
  de: `silberne*/flache*/runde* .. ding/teil/scheibe, hörgerät*, autoschlüssel,
    aus der fernbedienung, grußkarte, musikkarte, armbanduhr, airtag, teelicht, fahrradlicht,
    küchenwaage, aus der/dem uhr/waage/thermometer/taschenlampe, led kerze, soundbuch,
    silberne* knopf/plättchen`,
});

const runDown = words({
  en: 'battery/batteries .. is/are/has gone flat, never/didnt got/get it open',
  de: `*batterie/*batterien ist/sind/war .. leer, *batterie/*batterien vom/von/im .. leer,
    leere* *batterie*`,
});

// Asking how it comes out again, or what to do about it, shows that it has gone in.
const gettingItOut = words({
  en: `to pass, pass through, come out in/the/by, poo/poop it out, make him/her sick/vomit/throw,
    induce vomiting, he/she only had`,
  de: `wieder raus/rauskommt, ausgeschieden, ausscheiden, erbrechen lassen/auslösen,
    zum erbrechen bringen`,
});

const leftWithinReach = words({
  en: 'left .. open/out/unattended, left the lid/cap/top off',
  de: 'offen .. gelassen/lassen, stand/lag .. offen',
});

export const signs = [
  {
    sign: 'poisoningWithSymptoms',
    help: 'ambulance',
    when: [together(poisoned, any(vomit, sleepy, pale)), fumes],
  },
  {
    sign: 'swallowed',
    help: 'poison',
    when: [
      poisoned,
      together(near(any(poison, medicine), missing), foundWithChild),
      near(alcohol, swallowed, childDid),
      near(object, wentDown),
      near(object, upNoseOrEar),
      together(near(object, mouthed), gone),
      without(followedBy(poison, body.eyes, 5), askingToLearn),
      poisoningNamed,
      // Poisons are too many to list, so whatever is not known to be harmless counts.
      without(unless(childTookIn, any(edible, meal), 4), everydayQuestion),
      near(any(poison, object), gettingItOut),
      together(close(any(poison, medicine), leftWithinReach), mouthed),
    ],
  },
  {
    sign: 'batteryOrMagnet',
    help: 'ambulance',
    when: [
      together(batteryOrMagnet, any(mouthed, gettingItOut, except(missing, runDown))),
      near(batteryOrMagnet, any(body.earOrNose, body.lips)),
      together(smallRoundThing, any(swallowed, missing)),
    ],
  },
];
