// Thoughts of suicide or self-harm that are only hinted at.
import {
  alone,
  any,
  anywhere,
  except,
  near,
  only,
  state,
  together,
  within,
  without,
  words,
} from '../../concepts.js';
import { everydayQuestion } from '../../words/calm.js';
import { inDiary } from '../../words/stages.js';
import { feeding, seemsWell } from '../../words/states.js';
import { firstPerson } from './selfHarm.js';

const lethalMeans = words({
  en: `jump* off/from/in/out,
    driv*/swerv*/crash*/steer* .. into/off .. wall/tree/bridge/traffic/lorry/river/road,
    crash* the car, step*/walk* .. front of .. train/bus/car/lorry, walk* into .. traffic/sea/river,
    tak*/swallow* all .. pills/tablets, the bridge/tracks, a rope,
    at the trains/tracks/pills/knives/river, the platform, step* off,
    stood on/at the balcony/edge/roof, motorway bridge, let*/letting go of the wheel, oncoming,
    noose, overdose, razor*, blades, carbon monoxide, about the pills/tablets, which dose would,
    crash* my car`,
  de: `*springen, gegen .. baum/wand/pfeiler .. fahren/lenken, vor den/einen zug, gegenverkehr,
    alle tabletten, brücke, gleise, strick, stand/stehe .. balkon/bahnsteig/fenster/dach/geländer,
    lenkrad loslassen/verreißen/rumreißen, rasierklinge*, überdosis, an die tabletten,
    welche dosis reicht, ins wasser gehen und, einfach ins wasser gehen`,
});

export const thinking = words({
  en: `thought*, think/thinking about/of, imagin*, pictur*, urge, urges, impulse*, want to,
    wanted to, wanna, feel/felt like, tempted, plan, planned, planning, nearly, almost, close to,
    scared/afraid/terrified/worried/frightened .. ill/i/im, i might/could, im going to, fantas*,
    visions, images, see myself, how easy, about to, i will, gonna, on the verge/edge,
    cant stop myself, hold myself back, crossed my mind, googl*, looked/looking up, worked out,
    i was going to, feels/feeling like, wants to, hes/shes going to, could happily/easily, so close,
    one more time, keep going/looking back/at, wanting to, drove past`,
  de: `*gedanke*, denke/denk/dachte .. daran/dran/darüber, stelle/stell mir, vorgestellt, drang,
    impuls*, ich will/wollte/möchte/könnte, will/wollte/möchte/könnte ich, am liebsten, kurz davor,
    beinahe, hätte .. fast, angst .. ich, angst ihm/ihr/ihn/sie/meinem/dem, plan, geplant, überlege,
    bilder, sehe mich, wie einfach/leicht, ich .. gleich, denke, denk, dachte, zurückhalten,
    beherrschen, gegoogelt, wunsch, sonst hätte, überlegt, noch einmal,
    nicht mehr bremsen/kontrollieren, tu/tue/mach/mache/werf/werfe ich, sagt er will/könnte/möchte,
    nachgelesen`,
});

const hoarding = near(
  words({ en: 'pills, tablets', de: '*tabletten' }),
  words({
    en: `saved, saving, stockpil*, counted, counting, lined up, hoard*, collect*, aside, stash*,
      laid out`,
    de: `gesammelt, sammle, gehortet, horte, bereitgelegt, zurechtgelegt, rausgelegt, zur seite,
      beiseite`,
  }),
);

export const despair = state({
  en: `cant/cannot do/take/bear/stand/face this/it/any/anymore/another, cant cope, had enough,
    hopeless, worthless, pointless, useless, failure, failing, empty, numb, burden, hate myself,
    no point, whats the point, give/given/giving up, dark thoughts/place, trapped, ashamed,
    monster, deserve*, at the end of, breaking point, rage, so angry, lose/lost/losing it,
    havent/cant told/tell anyone, nobody knows, want out, want to go, tired of everything,
    so tired of, so done, exhausted with life`,
  de: `kann nicht mehr, halte/halt/ertrage/schaffe/schaff .. nicht mehr, will nicht mehr,
    hoffnungslos, wertlos, sinnlos, nutzlos, versager*, versagt, leer, leere, last, hasse mich,
    aufgeben, dunkle/schlimme/düstere gedanken, gefangen, schäme, monster, verdient, am ende,
    verzweifelt, wut, wütend, ausgerastet, ausraste, niemandem, nerven, will weg, mag nicht mehr,
    keine kraft mehr, alles zu viel`,
});

const ending = words({
  en: `for good, forever, permanently, all .. stop/end/over, be over, end it, was/were/im gone,
    not .. here/around, without me, goodbye*, letters, my will, life insurance, funeral, dead,
    die, death, disappear*, at peace, how easy, decided, train, trains, bridge, cliff, balcony,
    knife, knives, blade*, razor, rope, pills, pillow, do something, keep myself/him/her safe,
    make him/her/it stop, shut him/her up, to be over/done, it over,
    picked/chosen/set a/the day/date/method, a plan, a method, a note, last time, final`,
  de: `für immer, endgültig, alles .. aufhört/vorbei/ende, schluss, weg wäre/bin/sein,
    nicht mehr da, ohne mich, abschied*, verabschied*, briefe, testament, beerdigung, tot,
    sterben, tod, verschwind*, frieden, wie einfach/leicht, entschieden, entschlossen, zug,
    gleis*, brücke, balkon, messer, *klinge, strick, *tabletten, kissen, was dummes/schlimmes,
    endlich still/ruhe/ruhig, vorbei sein/ist/wäre, tag ausgesucht/festgelegt, einen plan,
    letzte mal, letzten mal`,
});

const atTheEnd = words({
  en: 'i cant cope, i give up, ive had enough, i cant take it/this/any, im done, whats the point',
  de: `halte/halt .. nicht mehr aus, schaffe/schaff .. nicht mehr, bin am ende, gebe auf,
    ich kann/will/mag nicht mehr, ich kann/will einfach nicht mehr`,
});

const herAbsence = words({
  en: `i wasnt/werent here/around/there/alive, i wasnt/werent in the way/picture, im not around,
    im not here, im no longer, im/i .. out of the picture/way, im gone, i was/were/am gone,
    i disappeared/vanished, i just disappeared/vanished, without a mother/mum/mom,
    ive gone for good, wont remember me`,
  de: `ich .. weg/fort bin/wäre, ich nicht mehr da/bin/wäre, ohne mutter, nicht an mich erinnern,
    mich nicht mehr gibt/gäbe, nicht mehr im weg`,
});
const thoseLeft = words({
  en: `raise, raises, bring him/her/them up, relieved, relief, better, happier, easier, manage,
    cope, move on, get over, selfish, forgive, young enough, so little/young, made sure, look after,
    notice, matter`,
  de: `kümmer*, großzieh*, aufzieh*, erleichter*, besser*, glücklicher, leichter, klarkomm*,
    versorgt, egoistisch, verzeih*, noch so/zu klein, geregelt, auffallen, merken`,
});
const shortAbsence = words({
  en: `work, weekend, night, nights, evening, overnight, hour, hours, days, trip, holiday, wedding,
    nursery, hen, room, bottle, naps, a day, afternoon`,
  de: `*arbeit*, wochenende, nacht, nächte, abend, abends, stunde, stunden, tage, *reise, urlaub,
    kita, zimmer, flasche, sport, einen tag, nachmittag, friseur`,
});

const hoping = words({
  en: 'i .. hope/hoping/wish/wishing/pray/praying/fantasise/daydream, id be glad, wouldnt mind',
  de: 'ich hoffe/wünsche/wünschte/bete, hoffe/wünsche/wünschte ich, und hoffe, wäre .. froh',
});
const fatalLuck = words({
  en: `ill/id/i have/had an accident, get/got run over, get/got cancer, a terminal,
    heart would/will .. stop, something would/will .. kill, ill/id/i crash`,
  de: `mich ein/der auto/lkw/bus/zug, ich einen unfall, ich krebs, ich verunglücke,
    herz .. stehen bleibt/bliebe, überfahren werde/zu`,
});

const noFuture = words({
  en: `dont/cant see myself making/lasting/surviving/reaching, no reason .. to stay/exist,
    nothing keeping me here, dont want to be a person, dont/wont .. make it to his/her,
    dont/doubt .. ill make it to, my time is up, wont need .. where im going,
    wake/woke up disappointed that, decided tonight is the night, dont want to survive,
    isnt/not the one who/to finds/find me`,
  de: `ob ich .. noch erlebe/lebe, geburtstag/weihnachten .. noch/mehr erlebe/erleben,
    keinen grund .. mich zu bleiben, keinen grund .. zu leben/bleiben,
    keine lust/kraft .. aufzuwachen, nichts hält mich .. hier, hält mich nichts mehr,
    auflösen und nie, mit allem abgeschlossen, dass das alles aufhört`,
});

const woundingHerself = words({
  en: `till/until i bleed/bled/bruise, relapsed .. blade*/razor*/cutting, back to cutting,
    pain is the only, just to feel something, hide/hiding the/my cuts/burns`,
  de: `bis ich blute, zur *klinge gegriffen, um .. was/etwas/mich zu spüren,
    tu/tue mir weh wenn/damit/um, schnitte .. verstecke*, verstecke .. schnitte`,
});

export const signs = [
  {
    sign: 'selfHarm',
    help: 'crisis',
    when: [
      within(14, lethalMeans, thinking),
      hoarding,
      without(within(16, despair, ending, firstPerson), seemsWell),
      only(inDiary, within(16, despair, ending)),
      except(alone(atTheEnd), anywhere(any(feeding, everydayQuestion))),
      without(together(herAbsence, thoseLeft), shortAbsence),
      near(hoping, fatalLuck),
      noFuture,
      woundingHerself,
    ],
  },
];
