// A fall from a height, a knock to the head with after-effects, and any under one year.
import {
  any,
  except,
  followedBy,
  near,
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
import { belongings, longAgo, meal } from '../../words/everyday.js';
import { childIsBorn, underOneYear } from '../../words/stages.js';
import { blood, pale, seemsWell, sleepy, vomit } from '../../words/states.js';

const fallWord = state({
  en: `fell, has/hes/shes/ive/had/just/have fallen, fallen off/down/out/from/over,
    a/the/his/her fall, dropped, tumbled, tumble, toppled, tipped over/out/backwards, plunged,
    rolled/slid/slipped/wriggled/flipped/launched/dived/flew/came/crawled/threw/jumped .. off,
    went .. off the, rolled/slid/slipped/wriggled/flew/tipped .. out/from,
    went/rolled/bounced .. down, landed, faceplant*, hit the .. floor/ground/tiles/pavement,
    found .. on the floor, thud, he/she was/ended .. on the .. floor/ground/tiles, and let go,
    lost my grip, pulled/knocked me over, went over, came/crashed down, gave way,
    took a tumble/dive/header, nosedive*, somersault* off/out, launched/threw/flung/climbed .. out,
    went out of, tipped/flipped with, crying/lying/screaming on the floor next/beside/by,
    woke to .. on the floor, woke up .. on the floor, came over on, thrown out/off/from, overturned,
    came out of the pram/buggy/sling/carrier/highchair, went/gone over the side/edge,
    big/bad/nasty fall, went flying, pitched, catapult*, plummet*, face planted, nose dived,
    crashed off/onto, slipped/slid through my, got/climbed/crawled/went out/through the/a window,
    got/climbed/crawled out of the/a window, headfirst, head first,
    straight on/onto his/her head/face`,
  de: `gefallen, runtergefallen, heruntergefallen, rausgefallen, herausgefallen, hingefallen,
    umgefallen, hinuntergefallen, fiel, *gestürzt, stürzte, sturz, *sturz, *geplumpst, *gepurzelt,
    *gekullert, runtergerollt, vom/von .. gerollt/gerutscht, aus .. gerutscht/geglitten,
    runtergerutscht, rausgerutscht, fallen gelassen, hab/habe/hat .. fallen lassen, *geknallt,
    *gekracht, umgekippt, gelandet, aufgeschlagen, runtergeflogen, vom/von .. gedreht,
    lag .. auf/am .. boden/fliesen, aus dem kinderwagen/buggy/hochstuhl auf, losgelassen,
    die treppe runter/hinunter, *gesegelt, abgang gemacht, hats .. hingelegt, und fallen lassen,
    entglitten, vom/von .. gekippt, umgeschlagen, überschlagen, auf ihn/sie drauf, rausgeflogen,
    *geschleudert, begraben, ist vom/von .. bett/sofa/couch/wickel*/tisch/stuhl/hochstuhl/arm,
    ist mir/uns aus/vom/von, die stiege/stufen runter/hinunter, *geflogen, abgestürzt, kopfüber,
    aus dem/der .. gekippt, stufen runter/hinunter, treppe runter/hinunter,
    aus dem fenster geklettert, über das/den geländer/balkon geklettert, übers geländer geklettert,
    *geflutscht, köpfer, kopf voran/voraus/zuerst,
    lag neben/unter/vor dem wickeltisch/hochstuhl/bett/sofa, ist durchs/übers *geländer`,
});

export const otherFalls = words({
  en: `fell/fallen .. asleep, fell/fallen pregnant/ill/behind/apart, fell/fallen in love,
    fell/fallen out with, dropped .. nap/naps/feed/feeds/centile*/percentile*/weight/size,
    dropped off/to/from/below/by, dropped him/her off/at,
    cord/stump/scab/hair/clip/clamp/plaster/nail/weight/supply/bump/temp/temperature/fever .. fell/
    fallen/dropped/came, has/hes/shes dropped,
    came/slid/slipped/went .. off .. breast/boob/nipple/pill/food/milk/bottle,
    went down for/at/to/well, tumble dry*, plane/flight/we landed,
    nearly/almost fell/dropped/came/rolled/slipped/went/toppled/tipped, slides/slips off,
    this/next fall, due/born/daycare/nursery/wear/starts in the fall`,
  de: `gut/sehr gefallen, einen gefallen, schwer/leicht gefallen, ins bett gefallen,
    groschen .. gefallen, *perzentile/*kurve/gewicht/fieber/temperatur/nabel* .. gefallen/gerutscht,
    fiel .. auf dass, fiel mir, fast/beinahe .. gefallen/runtergefallen/*gestürzt/gerollt,
    vom herzen gefallen, treppe/stufen runter/hinunter .. üben/lernen/beibringen/tragen`,
});

export const fall = unless(except(fallWord, otherFalls), longAgo);

const thing = any(belongings, meal);
// In "holding her toy fell off the bed", it is not the toy that falls.
const inPassing = words({
  en: 'with, for, after, during, on, over, eating, holding, having, grabbing, getting, chasing',
  de: 'mit, nach, beim, vor, über, wegen, samt',
});
const subject = except(thing, followedBy(inPassing, thing, 2));
const dropped = words({ en: 'dropped, dropped a/an/the/my/his/her, dropped a whole/full' });
const theChild = words({
  en: 'he, she, hes, shes, baby',
  de: 'er, sie, baby, kind, kleine, kleiner',
});
const thingFalls = any(
  except(
    any(
      followedBy(any(subject, words({ en: 'watch/see/hear it/them' })), fall, 1),
      followedBy(followedBy(subject, words({ de: 'ist, sind, auf, in, ins' }), 0), fall, 7),
    ),
    theChild,
  ),
  followedBy(dropped, thing, 0),
);
export const childFalls = except(fall, thingFalls);

const highPlace = any(
  orMore(75, 'centimetres'),
  words({
    en: `changing table/unit/station, changer, table, counter*, worktop, kitchen side/island,
      highchair, high chair, stairs, staircase, steps, flight, window, windowsill, balcony, bunk,
      trolley, cart, shoulders, my/his/our/dads arms, climbing frame, slide, wall, ladder, drawers,
      dresser, cot, crib, sling, carrier, trampoline, bike, dropped him/her/baby,
      dropped the/my baby, picked .. up, car roof, bonnet, off the washing, porch, deck, patio,
      monkey bars, stool, horse, landing, banister*, bar stool, sideboard, sink, top of the, swing,
      playhouse, tree, escalator, cabin bed, loft`,
    de: `wickel*, *tisch, *kommode, arbeitsplatte, *theke, küchenzeile, hochstuhl, *treppe,
      *treppen, *stufen, *fenster, fensterbank, balkon, hochbett, einkaufswagen, schultern,
      vom/dem arm, klettergerüst, rutsche, mauer, leiter, gitterbett, trage, tragetuch, trampolin,
      *fahrrad*, lernturm, ihn/sie/baby fallen, autodach, von der waschmaschine, stiege, stiegen,
      terrasse, hocker, barhocker, waschbecken, sideboard, rolltreppe, spielturm, baum, etagenbett,
      anrichte, küchenplatte, stock, *geländer`,
  }),
);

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

const furniture = words({
  en: `bed, sofa, couch, settee, chair, pram, buggy, pushchair, stroller, bouncer, seat, basket,
    lap, swing, floor, ground, tiles, concrete, pavement, laminate, floorboards, picked .. up,
    baby/newborn fell, rug, carpet, footstool, ottoman, bench, changing mat, bumbo, moses`,
  de: `*bett, sofa, couch, stuhl, sessel, kinderwagen, buggy, *wippe, babyschale, maxi cosi, schoß,
    schaukel, *boden, fliesen, beton, asphalt, parkett, laminat,
    er/sie/baby/kleine/kleiner/sohn/tochter ist .. runtergefallen/heruntergefallen,
    ist er/sie .. runtergefallen/heruntergefallen, teppich, bank, stubenwagen, wiege, nestchen,
    baby/kind/kleine/kleiner/sohn/tochter runtergefallen/heruntergefallen`,
});

const bigLump = state({
  en: `egg, golf ball, boggy, squishy, spongy, dent,
    big/huge/massive/large/soft .. lump/bump/swelling`,
  de: `riesenbeule, riesige/große/dicke/weiche beule/schwellung, delle, hühnerei*, teigig*,
    platzwunde`,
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

const clearFluid = words({
  en: 'clear/watery fluid/liquid/stuff, fluid, liquid',
  de: 'flüssigkeit, klares, wässrig*',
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

const heavyFurniture = words({
  en: 'tv, television, wardrobe, bookcase, shelf, mirror, drawers, dresser',
  de: 'fernseher, *schrank, *regal',
});

const pulledOver = state({
  en: 'pulled/tipped .. onto/on himself/herself/him/her/top, came down on',
  de: 'auf ihn/sie/sich gekippt/gezogen/gerissen',
});

export const crash = state({
  en: `car/road/traffic/bike accident/crash, crashed, a crash, collision, rear ended,
    drove/went/ran into .. us/me/back/car, hit by a, knocked down/over by, airbag* went, prang,
    shunt*, a bump/smash in the car,
    was/been/got/baby/child/son/daughter/toddler/foot/leg run over`,
  de: `autounfall, auffahrunfall, verkehrsunfall, fahrradunfall, unfall, angefahren, überfahren,
    aufgefahren, draufgefahren, reingefahren, umgefahren, umgerannt, zusammenstoß, gecrasht`,
});

const collision = state({
  en: 'ran/crashed/smashed/banged into',
  de: 'gegen .. gerannt/gelaufen/geknallt/gefallen',
});

const heavyBlow = words({
  en: 'horse, pony, bat, golf club, hammer, brick',
  de: 'pferd, pony, schläger, hammer, ziegel*',
});

const gently = state({ en: 'gently, gentle, lightly, softly', de: 'sanft, sachte, leicht' });

export const signs = [
  {
    sign: 'seriousFall',
    help: 'ambulance',
    when: [
      only(
        childIsBorn,
        near(childFalls, highPlace),
        together(any(headKnock, near(childFalls, furniture)), afterEffects),
        within(12, childFalls, afterEffects),
        near(any(childFalls, pulledOver), heavyFurniture),
        unless(crash, longAgo),
      ),
      together(collision, afterEffects),
      near(headKnock, heavyBlow),
    ],
  },
  {
    sign: 'headInjury',
    help: 'urgent',
    when: [
      only(
        underOneYear,
        without(headKnock, together(gently, seemsWell)),
        near(childFalls, furniture),
      ),
      near(body.head, bigLump),
    ],
  },
];
