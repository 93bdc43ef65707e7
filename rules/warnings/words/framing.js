import { words } from '../concepts.js';

/**
 * Opens a question about what might happen. A plain "if" or "what do I do when" is missing on
 * purpose, because people ask that way while it is happening.
 */
export const supposing = words({
  en: `in case, if/should .. ever, prevent*, to/i/we avoid, reduce/lower .. risk/chance/chances,
    so that .. doesnt/dont/cant/wont/cannot,
    so he/she/they/baby cant/wont/cannot get/reach/open/fall/choke/roll/climb,
    how will/would i/we know/tell/recognise/recognize/spot,
    what/which .. signs/symptoms of/should/to/do/would, what are .. signs/symptoms,
    look/watch out for, hypothetically, for future, for the future, be prepared,
    first aid class/course/kit/classes/box, what does/do/would/will .. feel/look like,
    difference between, babyproof*, what does .. mean by, stop/keep him/her/them/baby from,
    how/to .. stop him/her/them/baby falling/rolling/climbing/getting, is it true,
    how common/likely, at/what risk of/for, do/can/are babies/newborns/toddlers, birth plan,
    dont want my, most/many/some babies, what if .. one day, prepare for, learn/learning what to do,
    protect* against/from, socket cover*, will it/there be a, what age, i read/heard that babies,
    stop/stops .. getting/being burnt/hurt/trapped/caught, what colour should,
    anti choking/choke/scald, safe in a, in the event of,
    so he/she/they/baby cant/wont/cannot swallow/touch/pull/grab,
    can/could a baby/newborn/toddler suffocate/drown/choke/overheat, will he/she/i get a/an,
    how far apart should, when do i need to push, before he/she ever, keep him/her/them safe from,
    guard against, to stop falls/burns/accidents, what is a/an/the mucus/show/sweep,
    what is pre eclampsia/preeclampsia, do/does .. always break/go/hurt, when the time/day comes,
    just curious, out of curiosity/interest, so i dont/never drop/nod/roll/scald, says/say never,
    course/class/video/leaflet about, course/class/video on choking/what/how,
    video/reel of a baby/child/toddler, so he/she/they/it/baby doesnt/dont, to/i/we childproof,
    childproofing, to/i/we baby/child proof, baby/child proofing,
    jab/jabs/vaccine/vaccines stop/stops/protect/protects/cover/covers`,
  de: `falls .. mal/jemals/irgendwann, für den fall/notfall/ernstfall, im ernstfall,
    wenn .. irgendwann/jemals, vorbeug*, vorzubeugen, beuge ich/man, vermeid*, verhinder*,
    schütze ich, zur vorbereitung, vorbereitet sein, vorsorglich, theoretisch,
    aus interesse/neugier, interessehalber, woran würde/erkennt,
    woran merke/erkenne ich später/eigentlich, was sind .. anzeichen/symptome/warnzeichen,
    welche anzeichen/symptome/warnzeichen, unterschied zwischen, erste hilfe kurs/set,
    stimmt es dass, wie häufig ist/sind, sichere ich, wie fühlen/fühlt sich,
    können/machen/haben babys/neugeborene, geburtsplan, viele/manche babys, lerne ich,
    vorbereiten auf, schutz gegen/vor, schützen vor, steckdosensicherung*, kindersicherung* nötig,
    man sagt, angeblich, in welchem alter, ab welchem alter, wie .. babys/neugeborene normalerweise,
    atmen babys/neugeborene, schützt/schützen/schütze/schutz .. vor/gegen, wenn er/sie sich mal,
    von einem kind gelesen, im kurs ging, für später, in welchem abstand,
    was ist der/ein/eine schleimpfropf/blasensprung/präeklampsie,
    was sind senkwehen/übungswehen/vorwehen, wie befestige/sichere/verstaue, wo bewahre/bewahrt,
    wie selten/wahrscheinlich ist/sind,
    damit er/sie/es/man/keiner/nichts/das/der/die .. nicht/kein/keine/nichts/nie,
    kann ein baby .. ersticken/ertrinken/überhitzen, video/kurs/buch über/zum,
    damit nichts/kein/keine, damit keiner .. kann, kindersicher, impfung schützt`,
});

/** Returns from a supposition to what is happening. */
export const actually = words({
  en: `because, cos, coz, but, now, today, tonight, yesterday, earlier, since, ago, already, still,
    this morning/afternoon/evening, last night, and hes/shes/he/she/im/ive, as hes/shes/he/she,
    he/she/baby/i just/keeps/keep/went, hes/shes/ive got/been/gone/just, mine, anyway, then, hers,
    ours, his was/is/does/did`,
  de: `weil, aber, jetzt, gerade, grad, eben, heute, gestern, vorhin, seit, nämlich, trotzdem,
    und er/sie/ich, dabei, plötzlich, ihre/seine war/ist, unsere/unserer hat/ist/war`,
});

/** Shows that a general question is about this child after all. */
export const appliesHere = words({
  en: `hers/his/mine is/are/does/do/has/did too, because/as/cos hers/his/mine,
    because/as/cos he/she is/does/has/did, like he/she/mine is/does/has, asking because,
    i think he/she/hes/shes/ive/im, might have it/that`,
  de: `meiner/meine/unserer/unsere hat/macht/ist das, so ist es gerade, frage weil, nämlich,
    ich glaube/glaub er/sie`,
});
