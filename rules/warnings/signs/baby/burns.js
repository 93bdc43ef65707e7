// Burns, scalds and electric shocks.
import { any, near, state, together, unless, within, words } from '../../concepts.js';
import * as body from '../../words/body.js';
import { meal } from '../../words/everyday.js';
import { red } from '../../words/states.js';

const burn = state({
  en: 'a/the/his/her/big/bad/small burn, burn on/mark, burns, burnt, burned, scald*, sunburn*',
  de: 'verbrannt, verbrennung*, verbrüh*, brandblase*, brandwunde*, sonnenbrand',
});

const blistered = state({
  en: 'blister*, peel*, raw, skin .. coming/came off/away, bubbl*',
  de: 'blase, blasen, haut löst/pellt/schält, löst sich, haut geht ab, offen',
});

export const hotDrink = words({
  en: `tea, coffee, kettle, soup, boiling, hot/boiled water/oil/drink/fat/chocolate, saucepan,
    pan, mug, cuppa, noodles, gravy, latte, pasta water, flask, steam`,
  de: `*tee, *kaffee, teetasse, kaffeetasse, teekanne, wasserkocher, suppe, kochend*,
    heiße* wasser/öl/fett, topf, pfanne, nudelwasser, brühe, soße, thermoskanne, inhalat*, dampf,
    heiße*`,
});

const hotThing = words({
  en: `oven, hob, stove, cooker, the/hot iron, straightener*, curling, radiator, fire, fireplace,
    burner, bbq, barbecue, grill, candle, heater, exhaust, hot water bottle, coals, embers, ashes,
    sparkler, lighter, lamp, bulb, toaster, fryer, hotplate, iron fell`,
  de: `*ofen, *ofentür, *ofenscheibe, herd*, bügeleisen, glätteisen, lockenstab, heizung,
    heizkörper, kamin*, grill, kerze, feuer, wärmflasche, *kohle, glut, wunderkerze, feuerzeug,
    glühbirne, toaster, fritteuse, waffeleisen, backblech, auspuff`,
});

const themselves = words({ en: 'himself, herself, got', de: 'sich' });

const scaldOrShock = state({
  en: 'scalded, electric shock, electrocuted',
  de: 'verbrüht, stromschlag, brandblase*',
});

const spilling = state({
  en: `spil*, pulled, tipped, knocked, splash*, poured, went/all over, grabbed, spat, leaked, burst,
    came down, fell on, went down/on/over, down his/her, over his/her/him, splashed, on him/her,
    on/onto his/her, landed on, sloshed, slopped, dropped`,
  de: `*schüttet, *gekippt, *gezogen, *gerissen, *gespritzt, *gelaufen, abbekommen, *gegossen,
    umgestoßen, *geschwappt, ausgelaufen, geplatzt, über .. hand/arm/bein*/brust/bauch/gesicht,
    über ihn/sie, *gekleckert, drüber`,
});

const ontoChild = words({
  en: 'him, her, himself, herself, baby, he/she got/was',
  de: 'über, sich, brust, abbekommen',
});

const hotFood = words({
  en: 'hot/boiling soup/tea/coffee/pan/tray/tap/water',
  de: 'heiße* suppe/tee/kaffee/pfanne/topf/blech/wasser, kochend* wasser/suppe/tee/milch/öl',
});

const touching = state({
  en: `touched, grabbed, put .. hand/hands/palm, fell on/against/into, leant, leaned, pressed,
    caught, went in/into/on, stepped/stood/sat/trod on/in, reached, pulled, came down on,
    dropped on, stuck/dipped/plunged his/her hand/arm/foot/fingers,
    walked/crawled across/over/on/into, closed/clamped on, held onto`,
  de: `*gefasst, *gegriffen, *gelangt, berührt, *gepackt, *gepatscht, gegen, getreten, gesetzt,
    gezogen, auf .. gefallen, mit .. hand/händen auf/an, runtergezogen, *getaucht`,
});

const bathTooHot = words({ en: 'bath/water .. too hot', de: '*wasser .. zu heiß' });

const electricity = words({
  en: 'socket, live wire, bare wire*, cable, charger, mains, plug',
  de: 'steckdose, stromkabel, ladekabel, kabel',
});

const gotShock = state({
  en: `stuck, poked, shock*, bit through, zapped, bit a/the/into, chewed through, jolt,
    thrown back`,
  de: 'gesteckt, schlag, durchgebissen, gefasst, gebissen, durchgekaut',
});

const missedTheChild = words({
  en: `cold/iced/cooled tea/coffee/latte, didnt/none go/went/get/got on, missed him/her,
    nowhere near`,
  de: 'kalte* tee/kaffee, war nicht dabei, nichts/nix abbekommen',
});

export const signs = [
  {
    sign: 'burn',
    help: 'ambulance',
    when: [
      unless(near(burn, any(body.anyPart, blistered, hotDrink, hotThing, themselves)), meal, 1),
      scaldOrShock,
      unless(near(within(7, hotDrink, spilling), ontoChild), missedTheChild, 3),
      near(within(7, hotDrink, spilling), body.anyPart),
      near(any(hotThing, hotFood), touching),
      together(blistered, any(hotThing, hotDrink)),
      near(bathTooHot, any(red, blistered)),
      near(electricity, gotShock),
    ],
  },
];
