// What happens in an accident, and the things that it happens with.
import { state, words } from '../../concepts.js';

export const mishap = state({
  en: `fell, fallen, dropped, slipped, slid, tripped, tipped, toppled, tumbled, rolled off/out,
    flipped, flew, flung, thrown, threw, landed, launched, crashed, smashed, shattered, hit, banged,
    bashed, bumped, whacked, cracked, struck, knocked, rammed, slammed, kicked, stamped, trod,
    stepped on, sat on, crushed, squashed, trapped, jammed, wedged, stuck, lodged, tangled, caught,
    grabbed, pulled, yanked, tugged, jerked, swung, dragged, twisted, snapped, broke, burst, popped,
    ripped, tore, sliced, stabbed, poked, pierced, dug, spilt, spilled, splashed, sprayed, squirted,
    poured, leaked, burnt, burned, touched, stung, bitten, let go, came/come out/down/off/loose,
    went/gone over/under/through/into/down, gave way, accident*, crash, emergency stop`,
  de: `*gefallen, fiel, *gestürzt, *sturz, *gerutscht, gestolpert, *gekippt, *gepurzelt, *gerollt,
    *geflogen, *geschleudert, *geworfen, gelandet, *gekracht, *geknallt, *geprallt, *gestoßen,
    *geschlagen, *gehauen, getroffen, gerammt, *getreten, *gesprungen, *gequetscht, *geklemmt,
    steckt, *gesteckt, verheddert, *gewickelt, *gepackt, *gegriffen, *gefasst, *gerissen, *gezogen,
    gezerrt, *gebrochen, zerbrochen, *geplatzt, geschnitten, *gestochen, *schüttet, *gespritzt,
    *gesprüht, ausgelaufen, verbrannt, *gebissen, losgelassen, abbekommen, geraten, passiert,
    *unfall, vollbremsung, *gefahren`,
});

export const discovery = words({
  en: `found, find him/her, turned my back, turned round/around/away, looked away, left him/her,
    left the room, came back/in, walked in, got hold/into/at, got there/to, before i could/got,
    by mistake/accident, realised, realized, too late, my fault, didnt see/notice/mean/know,
    wasnt looking/watching, woke to, woke up and/with/to/in, heard a, for a/one second/sec/moment,
    missing, cant find, empty, unattended, next thing`,
  de: `gefunden, erwischt, entdeckt, weggeschaut, umgedreht, nicht aufgepasst/gesehen/gemerkt,
    unbeobachtet, allein/alleine gelassen, kam .. zurück/rein, bevor ich, versehen*, zu spät,
    meine schuld, wollte das nicht, aufgewacht und, eine sekunde, einen moment, fehlt, fehlen,
    finde .. nicht, leer, leere*, *rangekommen`,
});

export const hazard = words({
  en: `floor, ground, tiles, concrete, pavement, patio, stairs, step, steps, window, balcony,
    ladder, wall, road, table, worktop, counter, shelf, corner, edge, door, trolley, bike, seatbelt,
    belt, kettle, oven, hob, pan, iron, fire, flame*, smoke, fumes, bbq, coals, socket, wire, cable,
    knife, scissors, blade, glass, pond, pool, bath, bucket, underwater, pillow, duvet, cord, rope,
    string, dog, horse, snake, wasp, bee`,
  de: `*boden, fliesen, parkett, beton, gehweg, asphalt, pflaster, *treppe, *stufe, *stufen,
    fenster, balkon, leiter, wand, straße, *tisch, regal, *kante, ecke, tür, fahrrad, gurt,
    wasserkocher, *ofen, herd*, pfanne, topf, bügeleisen, feuer, flamme*, rauch, qualm, dämpfe,
    grill, steckdose, *kabel, messer, schere, *scherbe*, *teich, *pool, *wanne, *eimer, kissen,
    *schnur, hund, pferd, schlange, wespe, biene`,
});

export const container = words({
  en: `packet, pack, strip, box, tub, tube, sachet, jar, refill, lid, cap, spray, liquid, powder,
    granules, crystals, gel, oil, patch, syringe, handbag, cupboard, cabinet, shed, garage, bin,
    bottle of, mg, strength`,
  de: `*packung, schachtel, dose, döschen, tube, beutel, deckel, verschluss, *spray, flüssigkeit,
    pulver, granulat, körner, kügelchen, gel, öl, *mittel, *pflaster, spritze, handtasche,
    *schrank, schuppen, garage, müll*, mg`,
});

export const takenIn = state({
  en: `ate, eaten, drank, drunk, gulped, swig*, chewed, chewing, sucked, sucking on, licked,
    bit a/into/through, mouthful, in/round/of his/her mouth/cheek, up his/her nose, swallowed`,
  de: `*gegessen, *getrunken, *geschluckt, verschluckt, *gekaut, zerkaut, kaut auf, *gelutscht,
    *geleckt, abgebissen, genascht, im mund, in den mund, in die nase`,
});
