import {
  any,
  close,
  except,
  followedBy,
  measure,
  near,
  ofChild,
  only,
  state,
  together,
  unless,
  within,
  without,
  words,
} from '../../concepts.js';
import * as body from '../../words/body.js';
import { much, unending } from '../../words/degree.js';
import { belongings, longAgo, meal } from '../../words/everyday.js';
import { childIsBorn, underOneYear, underSixMonths } from '../../words/stages.js';
import { blood, pale, red, sleepy, vomit } from '../../words/states.js';

const fallWord = state({
  en: `fell, has/hes/shes/ive/had/just/have fallen, fallen off/down/out/from/over,
    a/the/his/her fall, dropped, tumbled, tumble, toppled, tipped over/out/backwards, plunged,
    rolled/slid/slipped/wriggled/flipped/launched/dived/flew/came/crawled/went/threw/
    jumped .. off, rolled/slid/slipped/wriggled/flew/tipped .. out/from,
    went/rolled/bounced .. down, landed, faceplant*, hit the .. floor/ground/tiles/pavement,
    found .. on the floor, thud, he/she was/ended .. on the .. floor/ground/tiles, and let go,
    lost my grip, pulled/knocked me over, went over, came/crashed down, gave way,
    took a tumble/dive/header, nosedive*, somersault* off/out,
    launched/threw/flung/climbed .. out, went out of, tipped/flipped with,
    crying/lying/screaming on the floor next/beside/by, woke to .. on the floor,
    woke up .. on the floor, came over on, thrown out/off/from, overturned,
    came out of the pram/buggy/sling/carrier/highchair, went/gone over the side/edge,
    big/bad/nasty fall, went flying, pitched, catapult*, plummet*, face planted, nose dived,
    crashed off/onto, slipped/slid through my`,
  de: `gefallen, runtergefallen, heruntergefallen, rausgefallen, herausgefallen, hingefallen,
    umgefallen, hinuntergefallen, fiel, *gestürzt, stürzte, sturz, *sturz, *geplumpst, *gepurzelt,
    *gekullert, runtergerollt, vom/von .. gerollt/gerutscht, aus .. gerutscht/geglitten,
    runtergerutscht, rausgerutscht, fallen gelassen, hab/habe/hat .. fallen lassen, *geknallt,
    *gekracht, umgekippt, gelandet, aufgeschlagen, runtergeflogen, vom/von .. gedreht,
    lag .. auf/am .. boden/fliesen, aus dem kinderwagen/buggy/hochstuhl auf, losgelassen,
    die treppe runter/hinunter, *gesegelt, abgang gemacht, hats .. hingelegt, und fallen lassen,
    entglitten, vom/von .. gekippt, umgeschlagen, überschlagen, auf ihn/sie drauf, rausgeflogen,
    *geschleudert, begraben, ist vom/von .. bett/sofa/couch/wickel*/tisch/stuhl/hochstuhl/arm,
    ist mir/uns aus/vom/von, die stiege/stufen runter/hinunter, *geflogen, abgestürzt, kopfüber`,
});

const otherFalls = words({
  en: `fell/fallen .. asleep, fell/fallen pregnant/ill/behind/apart, fell/fallen in love,
    fell/fallen out with, dropped .. nap/naps/feed/feeds/centile*/percentile*/weight/size,
    dropped off/to/from/below/by, dropped him/her off/at, cord/stump/scab/hair/clip/clamp/plaster/
    nail/weight/supply/bump/temp/temperature/fever .. fell/fallen/dropped/came,
    has/hes/shes dropped,
    came/slid/slipped/went .. off .. breast/boob/nipple/pill/food/milk/bottle,
    went down for/at/to/well, tumble dry*, plane/flight/we landed,
    nearly/almost fell/dropped/came/rolled/slipped/went/toppled/tipped`,
  de: `gut/sehr gefallen, einen gefallen, schwer/leicht gefallen, ins bett gefallen,
    groschen .. gefallen,
    *perzentile/*kurve/gewicht/fieber/temperatur/nabel* .. gefallen/gerutscht, fiel .. auf dass,
    fiel mir, fast/beinahe .. gefallen/runtergefallen/*gestürzt/gerollt, vom herzen gefallen`,
});

export const fall = unless(except(fallWord, otherFalls), longAgo);
const thingFalls = any(
  followedBy(any(belongings, words({ en: 'watch/see/hear it/them' })), fall, 1),
  followedBy(words({ en: 'dropped' }), belongings, 1),
  followedBy(belongings, words({ de: 'ist, sind, auf, in, ins' }), 0),
);
const childFalls = unless(fall, thingFalls, 3);

const highPlace = any(
  measure('centimetres', (height) => height >= 75),
  words({
    en: `changing table/unit/station, changer, table, counter*, worktop, kitchen side/island,
      highchair, high chair, stairs, staircase, steps, flight, window, windowsill, balcony, bunk,
      trolley, cart, shoulders, my/his/our/dads arms, climbing frame, slide, wall, ladder,
      drawers, dresser, cot, crib, sling, carrier, trampoline, bike, dropped him/her/baby,
      dropped the/my baby, picked .. up, car roof, bonnet, off the washing, porch, deck, patio,
      monkey bars, stool, horse`,
    de: `wickel*, *tisch, *kommode, arbeitsplatte, *theke, küchenzeile, hochstuhl, *treppe,
      *treppen, *stufen, *fenster, fensterbank, balkon, hochbett, einkaufswagen, schultern,
      vom/dem arm, klettergerüst, rutsche, mauer, leiter, gitterbett, trage, tragetuch, trampolin,
      *fahrrad*, lernturm, ihn/sie/baby fallen, autodach, von der waschmaschine, stiege, stiegen,
      terrasse, hocker`,
  }),
);
const furniture = words({
  en: `bed, sofa, couch, settee, chair, pram, buggy, pushchair, stroller, bouncer, seat, basket,
    lap, swing, floor, ground, tiles, concrete, pavement, laminate, floorboards, picked .. up`,
  de: `*bett, sofa, couch, stuhl, sessel, kinderwagen, buggy, *wippe, babyschale, maxi cosi,
    schoß, schaukel, *boden, fliesen, beton, asphalt, parkett, laminat,
    er/sie/baby/kleine/kleiner/sohn/tochter ist .. runtergefallen/heruntergefallen,
    ist er/sie .. runtergefallen/heruntergefallen`,
});

const knock = state({
  en: `hit, banged, bumped, knocked, whacked, smacked, cracked, bashed, smashed, struck, bonked,
    clonked, slammed, a/the bang/knock/blow/bump, head bump/injury, came down on, kicked,
    ran/crashed into`,
  de: `*gestoßen, angeschlagen, *gehauen, geschlagen, *geprallt, *gedonnert, getroffen, schlag,
    stoß, abbekommen, auf den kopf bekommen`,
});
const hardSurface = words({
  en: `on/onto/into/against/off the .. tiles/concrete/pavement/corner/edge/doorframe/frame/
    radiator/hearth`,
  de: `auf/aufs/gegen/an .. parkett/fliesen/beton/asphalt/laminat/*kante/türrahmen/heizung/
    steinboden`,
});
const headKnock = except(
  any(
    within(5, body.head, any(knock, fall)),
    followedBy(body.head, hardSurface, 2),
    state({ en: 'concuss*', de: 'gehirnerschütterung, kopfverletzung' }),
  ),
  words({ en: 'my head, head circumference/control/down', de: 'meinen kopf' }),
);
const bigLump = state({
  en: `egg, golf ball, boggy, squishy, spongy, dent,
    big/huge/massive/large/soft .. lump/bump/swelling`,
  de: `riesenbeule, riesige/große/dicke/weiche beule/schwellung, delle, hühnerei*, teigig*,
    platzwunde`,
});
const clearFluid = words({
  en: 'clear/watery fluid/liquid/stuff, fluid, liquid',
  de: 'flüssigkeit, klares, wässrig*',
});
const unsteady = state({
  en: `wobbly, unsteady, confused, dazed, sleepy, quiet, not himself/herself/right,
    acting .. strange*/weird*/odd*, didnt cry, cross eyed, squint*, pupil*, eye looks, limping,
    headache, holding his/her head, wont stop crying, inconsolable, black eyes, slurr*,
    walking funny, off balance`,
  de: `torkelt, taumelt, wackelig, verwirrt, müde, still, komisch, anders,
    nicht geweint/geschrien, schielt, pupille*, humpelt, kopfweh, hält sich den kopf,
    hört nicht auf zu`,
});
const afterEffects = any(
  vomit,
  state({ de: 'gespuckt, spuckt' }),
  sleepy,
  pale,
  bigLump,
  unsteady,
  near(body.earOrNose, any(clearFluid, blood)),
);

export const crash = state({
  en: `car/road/traffic/bike accident/crash, crashed, a crash, collision, rear ended,
    drove/went/ran into .. us/me/back/car, hit by a, run over, knocked down/over by, airbag* went,
    prang, shunt*`,
  de: `autounfall, auffahrunfall, verkehrsunfall, fahrradunfall, unfall, angefahren, überfahren,
    aufgefahren, draufgefahren, reingefahren, umgefahren, umgerannt, zusammenstoß, gecrasht`,
});

const baby = words({
  en: 'him, her, baby, son, daughter, newborn, child, toddler, little one, month/week old',
  de: 'ihn, sie, baby, kind, sohn, tochter, kleine, kleinen, säugling',
});
const shook = state({
  en: `shook, shaken, shaked, shaking, jolted, threw, thrown, slammed, rattled, shakes him,
    tossed, flung, hurled`,
  de: '*geschüttelt, schüttelte ihn/sie/das, *gerüttelt, gebeutelt, durchgebeutelt, *geschleudert',
});
const shakenThings = any(
  belongings,
  body.head,
  body.handsOrFeet,
  body.limbs,
  meal,
  words({ en: 'up, milk, fist*, dinner, lunch, shower, party', de: 'milch, sich' }),
);

const burn = state({
  en: 'a/the/his/her/big/bad/small burn, burn on/mark, burns, burnt, burned, scald*, sunburn*',
  de: 'verbrannt, verbrennung*, verbrüh*, brandblase*, brandwunde*, sonnenbrand',
});
const hotDrink = words({
  en: `tea, coffee, kettle, soup, boiling, hot/boiled water/oil/drink/fat/chocolate, saucepan,
    pan, mug, cuppa, noodles, gravy, latte, pasta water, flask, steam`,
  de: `*tee, *kaffee, teetasse, kaffeetasse, teekanne, wasserkocher, suppe, kochend*,
    heiße* wasser/öl/fett, topf, pfanne, nudelwasser, brühe, soße, thermoskanne, inhalat*, dampf,
    heiße*`,
});
const spilling = state({
  en: `spil*, pulled, tipped, knocked, splash*, poured, went/all over, grabbed, spat, leaked,
    burst, came down, fell on, went down/on/over, down his/her, over his/her/him, splashed`,
  de: `*schüttet, *gekippt, *gezogen, *gerissen, *gespritzt, *gelaufen, abbekommen, *gegossen,
    umgestoßen, *geschwappt, ausgelaufen, geplatzt, über .. hand/arm/bein*/brust/bauch/gesicht`,
});
const hotThing = words({
  en: `oven, hob, stove, cooker, the/hot iron, straightener*, curling, radiator, fire, fireplace,
    burner, bbq, barbecue, grill, candle, heater, exhaust, hot water bottle, coals, embers, ashes,
    sparkler, lighter, lamp, bulb, toaster, fryer, hotplate`,
  de: `*ofen, *ofentür, *ofenscheibe, herd*, bügeleisen, glätteisen, lockenstab, heizung,
    heizkörper, kamin*, grill, kerze, feuer, wärmflasche, *kohle, glut, wunderkerze, feuerzeug,
    glühbirne, toaster, fritteuse, waffeleisen, backblech, auspuff`,
});
const touching = state({
  en: `touched, grabbed, put .. hand/hands/palm, fell on/against/into, leant, leaned, pressed,
    caught, went in/into/on, stepped/stood/sat/trod on/in, reached, pulled`,
  de: `*gefasst, *gegriffen, *gelangt, berührt, *gepackt, *gepatscht, gegen, getreten, gesetzt,
    gezogen`,
});
const blistered = state({
  en: 'blister*, peel*, raw, skin .. coming/came off/away, bubbl*',
  de: 'blase, blasen, haut löst/pellt/schält, löst sich, haut geht ab, offen',
});

const wound = state({
  en: 'cut, gash, wound, split, sliced, laceration',
  de: 'schnitt, *wunde, geschnitten, aufgeplatzt',
});
const deep = state({ en: 'deep, gaping, open, bone', de: 'tief*, klaff*, knochen' });
const animal = words({
  en: 'dog, cat, snake, adder, rat, fox',
  de: '*hund, katze, kater, schlange, ratte',
});

const roughHandling = words({
  en: `jerk*/rattl*/yank*/whip*/flying/snapp*/flopp* .. back and forth/forward*,
    rough with him/her/the, handled/grabbed .. roughly, head whipped/snapped,
    bounced/rocked/jiggled/swung/grabbed/squeezed/put .. too hard, too/so/really rough`,
  de: `hin und her gerissen/geschleudert/geflogen, grob gepackt/angefasst/hochgerissen,
    aufs/ins bett geschmissen/geworfen/geschleudert,
    zu fest/heftig/doll/grob geschaukelt/gewippt/gepackt/geruckelt`,
});

const collision = state({
  en: 'ran/crashed/smashed/banged into',
  de: 'gegen .. gerannt/gelaufen/geknallt/gefallen',
});

const heavyFurniture = words({
  en: 'tv, television, wardrobe, bookcase, shelf, mirror, drawers, dresser',
  de: 'fernseher, *schrank, *regal',
});
const heavyBlow = words({
  en: 'horse, pony, bat, golf club, hammer, brick',
  de: 'pferd, pony, schläger, hammer, ziegel*',
});
const shakingNamed = words({
  en: 'gave/given him/her/baby .. shake, shook him, shook the/my/our baby, been/was shaken',
  de: 'schütteltrauma, hab/habe ihn/sie .. geschüttelt',
});
const themselves = words({ en: 'himself, herself, got', de: 'sich' });
const scaldOrShock = state({
  en: 'scalded, electric shock, electrocuted',
  de: 'verbrüht, stromschlag, brandblase*',
});
const ontoChild = words({
  en: 'him, her, himself, herself, baby, he/she got/was',
  de: 'über, sich, brust, abbekommen',
});
const hotFood = words({
  en: 'hot/boiling soup/tea/coffee/pan/tray/tap/water',
  de: 'heiße* suppe/tee/kaffee/pfanne/topf/blech/wasser',
});
const bathTooHot = words({ en: 'bath/water .. too hot', de: '*wasser .. zu heiß' });
const electricity = words({ en: 'socket, live wire, bare wire*', de: 'steckdose, stromkabel' });
const gotShock = state({
  en: 'stuck, poked, shock*, bit through, zapped',
  de: 'gesteckt, schlag, durchgebissen, gefasst',
});
const bitten = state({
  en: 'bit him/her/my/the/our, bitten, mauled, attacked',
  de: 'gebissen, angefallen',
});
const woundNamed = state({ de: 'platzwunde, hundebiss, katzenbiss' });
const limbUnusedOrBent = words({
  en: `wont/not/cant/isnt/stopped/doesnt move/moving/use/using, broken, deformed,
    bent oddly/wrong/funny, crooked, heard a crack/snap/pop, hanging, funny/odd/wrong/weird angle,
    weight on, is/very/really swollen`,
  de: 'bewegt .. nicht, nicht mehr beweg*/belast*, gebrochen, schont, belastet, *geschwollen',
});
const bruise = state({
  en: 'bruise, bruises, bruising',
  de: 'blaue/blauer/blauen fleck*, bluterg*',
});
const explainedBruise = words({
  en: 'jab*, injection, heel, forceps, ventouse',
  de: '*impf*, saugglocke',
});
export const injurySigns = [
  {
    sign: 'seriousFall',
    help: 'ambulance',
    when: [
      only(
        childIsBorn,
        near(childFalls, highPlace),
        together(any(headKnock, near(childFalls, furniture)), afterEffects),
        within(12, childFalls, afterEffects),
        near(fall, heavyFurniture),
        unless(crash, longAgo),
      ),
      together(collision, afterEffects),
      near(headKnock, heavyBlow),
    ],
  },
  {
    sign: 'headInjury',
    help: 'urgent',
    when: [only(underOneYear, headKnock, near(childFalls, furniture)), near(body.head, bigLump)],
  },
  {
    sign: 'shaken',
    help: 'ambulance',
    when: [unless(within(4, shook, baby), shakenThings, 1), shakingNamed, roughHandling],
  },
  {
    sign: 'burn',
    help: 'ambulance',
    when: [
      unless(near(burn, any(body.anyPart, blistered, hotDrink, hotThing, themselves)), meal, 1),
      scaldOrShock,
      near(hotDrink, spilling, any(body.anyPart, blistered, ontoChild)),
      near(any(hotThing, hotFood), touching),
      within(12, any(hotThing, hotDrink), blistered),
      near(bathTooHot, any(red, blistered)),
      near(electricity, gotShock),
    ],
  },
  {
    sign: 'injury',
    help: 'urgent',
    when: [
      ofChild(close(wound, deep), near(blood, any(unending, much))),
      close(animal, bitten),
      woundNamed,
      only(childIsBorn, ofChild(within(4, body.limbs, limbUnusedOrBent))),
      only(underSixMonths, without(ofChild(bruise), explainedBruise)),
    ],
  },
];
