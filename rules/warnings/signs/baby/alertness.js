// Unconscious, hard to wake, floppy, or weak on one side.
import {
  any,
  close,
  except,
  followedBy,
  near,
  ofChild,
  only,
  state,
  unless,
  within,
  without,
  words,
} from '../../concepts.js';
import * as body from '../../words/body.js';
import { difficulty, not, sudden } from '../../words/degree.js';
import { belongings, longAgo, play } from '../../words/everyday.js';
import { fever } from '../../words/fever.js';
import { childIsBorn } from '../../words/stages.js';
import { seemsWell } from '../../words/states.js';

const unconscious = state({
  en: `unconscious, unresponsive, non responsive, unrousable, lifeless,
    lost/losing/loses consciousness, passed/blacked/passing/knocked out,
    knocked himself/herself/myself out, out cold, fainted, fainting, collapsed, keeled over,
    lethargic, lethargy, listless, not/barely/semi conscious, came round/to after, crumpled,
    was out/gone for # seconds/secs, dropped like a, in a coma, comatose, blacks/passes out,
    no sign* of life, unwak*, wont come to`,
  de: `bewusstlos*, ohnmächtig, ohnmacht, leblos*, reglos, regungslos, apathisch*, lethargisch*,
    teilnahmslos*, weggesackt, zusammengesackt, zusammengebrochen, zusammengeklappt, weggetreten,
    kollabiert, bewusstsein verloren, nicht/kaum .. ansprechbar, sackt .. weg/zusammen,
    bin .. umgekippt, zusammengesunken, umgefallen und war, nicht .. bei bewusstsein,
    ohne bewusstsein, komatös, kein lebenszeichen, besinnungslos`,
});

const harmlessSlump = any(
  belongings,
  play,
  words({
    en: `milk drunk, tummy, belly, ears, pram, buggy, on the boob/breast, into bed, on the sofa,
      larynx, plug, discharge, feels like jelly, cord, stump, thread`,
    de: 'milchkoma, bauchdecke, bauch, beckenboden, brüste, haut',
  }),
);

export const floppy = state({
  en: `floppy, floppier, limp, rag doll, ragdoll, like a doll, dead weight, no muscle/tone/strength,
    like jelly, flops, slumped, just hang*/dangl*, wet noodle, boneless, lolls, lolling, lolled,
    just drops/falls/flop, no resistance, like a sack, cant hold .. head up anymore/today/now,
    all heavy/loose, heavy and loose, loose and heavy, like spaghetti/noodles/rubber, no tone,
    gone soft, rubbery, wobbly like, wilted, like a puppet/rag/dishcloth, slack, hypotoni*,
    like a wet rag/flannel/cloth/towel, limply, limpness, floppiness, like a beanbag,
    flopped back/forward, no grip, cant hold/lift himself/herself up, like dough/lead, slumps,
    lies wherever i, lift his/her arm/leg and it drops/falls/flops`,
  de: `schlaff*, wie eine/ne *puppe, nasser sack/lappen, ohne/keine/kaum/null *spannung, labberig,
    wie gummi, hängt/hängen .. nur/runter/schlapp/durch, keine kraft, schluck wasser,
    waschlappen im arm, fällt/fallen einfach .. runter/herunter, kopf .. nicht mehr halten,
    hält .. kopf nicht mehr, wie pudding/betäubt, wie ein lappen/waschlappen/sack, marionette,
    aus gummi, schlabberig, spannungslos, wie ein nasser/nasses, wie aus gummi/watte/blei,
    wie gelähmt, ohne jede/jeden *spannung/halt/kraft, kopf .. kippt/fällt/sackt weg, baumeln,
    hypoton*, wie weggeschaltet/ausgeschaltet/ausgeknipst, heb/hebe .. arm und er plumpst/fällt`,
});

const waking = words({
  en: `wake, waken, woken, rouse, roused, stir, stirs, stirring, waking, wakes,
    stay/keep .. awake, come/coming round, wak`,
  de: `wach, *wecken, aufwachen, wacht, aufzuwecken, wachzukriegen, wachzubekommen, *weckbar,
    wachhalten, wachkriegen, munter bekommen/kriegen, geweckt, aufgeweckt`,
});

const hardToWake = any(
  followedBy(any(not, difficulty), waking, 3),
  followedBy(
    words({ de: 'wach zu kriegen/bekommen, wecken lässt/kann, wach krieg*/bekomm*/wird' }),
    not,
    5,
  ),
  words({
    en: `wont/cant/not/barely/hardly/doesnt .. open/opens/opening .. eyes,
      cant keep his/her eyes open, takes/took ages/forever to wake/rouse, nothing wakes/rouses`,
    de: `wacht .. nicht/kaum .. auf, macht/öffnet/kriegt/bekommt .. augen .. nicht/kaum,
      augen nicht/kaum .. auf/offen/aufhalten, kommt .. nicht zu sich, dämmert .. weg`,
  }),
);

const sleepHabits = words({
  en: `dont/not/didnt want/need/have/like to wake, not to wake, without waking, or not .. wake,
    stopped/stops/longer waking, wake/waking/wakes .. at/in/during/until/till .. night/#/morning,
    dont wake, i cant/barely/hardly stay/keep awake, i can barely/hardly stay/keep awake,
    im struggling to stay, husband/partner/dad/i doesnt/wont/dont/didnt wake,
    wake/waking .. sibling/brother/sister/toddler/neighbours, wake .. before/early/earlier,
    so i/he/she/it/we/they dont/doesnt/wont wake, not/isnt/never hard/difficult to wake`,
  de: `nicht .. wecken will/möchte/soll/muss, will/möchte/soll/muss/lieber/oder .. nicht wecken,
    ohne .. wecken, nachts nicht .. wach, wacht nachts nicht, nicht .. lange wach,
    ich .. kaum wach bleiben, hab/habe .. nicht geweckt, mich/uns nicht geweckt`,
});

const responding = words({
  en: 'respond*, response, responsive, react*, recognis*, recogniz*, with it, know who/me, flinch*',
  de: 'reagiert, reagieren, reaktion, erkennt, bei sich, regt/rührt sich',
});

const noOrLess = words({ en: 'no, less, zero' });

const respondingToOtherThings = words({
  en: `name, sleep training, cream, allergic, egg, peanut*, dairy, jabs, vaccin*, told no, say no,
    food*`,
  de: 'namen, nein, creme, salbe, allergisch*, ei, erdnuss*, *impfung, verbote',
});

export const absent = state({
  en: `vacant*, glazed, glassy, blank, blankly, dazed, out of it, spaced out,
    star*/look* .. through me/us, just lies/lying/laying/lays there, not there, in and out of,
    disorient*, delirious, wont look at me, cant .. through to him/her, snap him/her out,
    nobody home, zoned out, didnt know i/me, drugged, sedated, not/wasnt/isnt blinking,
    in a trance, into space, into nothing, unfocused, not/isnt/doesnt/wont focus*/track*,
    no eye contact today, thousand yard, far away look, lights are on`,
  de: `abwesend, glasig*, leerer/leeren/starrer/starren blick, ins leere, durch mich/uns *durch,
    neben sich, liegt nur .. da/rum, nicht .. richtig/ganz da, verwirrt, desorientiert, kurz weg,
    nicht zu ihm/ihr durch, schaut/guckt mich nicht mehr, wie unter drogen, keine gegenwehr,
    wie eingefroren, erstarrt, nicht geblinzelt, trance, ins nichts, fixiert nicht,
    schaut/guckt .. durch mich`,
});

const lyingStill = words({
  en: `hes/shes/is/was/and/baby/lying/there not moving, he/she/baby isnt/wasnt/stopped moving,
    he/she/baby doesnt/didnt/wont move, motionless`,
  de: 'bewegt/bewegte sich .. nicht/kaum, sich nicht .. bewegt',
});

const gettingAbout = words({
  en: `yet, on, to, up, around, about, forward*, much, from, onto, into, house, crawl*, roll*, as,
    like`,
  de: 'noch nicht, vorwärts, fort, krabbel*, robb*, viel',
});

const rousing = words({
  en: `tickl*, stripp*, undress*, wet/cold cloth/flannel/wipe/wipes, pinch*, flick*, blew on,
    calling his/her, trying/tried to wake/rouse, shouted, i shout, rubb* his/her, clap* by/next/in,
    shook his/her, splash*, lights on, changed him/her, poking, prodd*`,
  de: `*kitzel*, ausgezogen, ausziehen, nasse*/kalte* waschlappen, gekniffen, angepustet, rütteln,
    versuche/versuch .. wecken, zu wecken versucht, angestupst, gestupst, gerubbelt, gezwickt,
    laut gerufen, licht an, gewickelt`,
});

const sleepsOn = words({
  en: `still out/asleep/sleeping, stays asleep, straight back, nothing, sleeps through/on,
    eyes stay, still not/wont, barely stir*, no reaction/response, eyes .. shut/closed`,
  de: `schläft .. weiter, sofort wieder, nichts, nix, augen bleiben, keine reaktion/regung,
    schläft einfach`,
});

const drooping = state({
  en: 'droop*, lopsided, dropped on, numb',
  de: 'hängt, hängend*, schief, taub',
});

const strokeLike = state({
  en: `paralys*, paralyz*, slurr*, having a stroke, one pupil, pupils .. different/unequal/uneven,
    cant .. words out, weak*/numb* on/down one side, side .. numb/weak,
    cant feel/move my legs/leg/arm/face, words .. jumbled/muddled/wrong,
    speech .. funny/wrong/garbled, cant lift my arm`,
  de: `gelähmt, lähmung*, verwaschen*, lallt, lalle, schlaganfall, eine pupille,
    pupillen .. unterschiedlich/ungleich, sprachstörung*, spüre meine/mein beine/bein/arm nicht,
    finde .. worte nicht, halbseitig*`,
});

const cannotStand = words({
  en: 'cant/wont stand/walk/sit, stagger*',
  de: 'nicht mehr stehen/laufen/sitzen, torkelt, taumelt',
});

const toOneSide = words({ en: 'one side', de: 'einer seite' });

export const signs = [
  {
    sign: 'unresponsive',
    help: 'ambulance',
    anyone: true,
    when: [
      unless(unless(unconscious, harmlessSlump, 2), longAgo),
      only(
        childIsBorn,
        unless(floppy, harmlessSlump, 2),
        except(hardToWake, sleepHabits),
        unless(close(responding, any(not, noOrLess)), respondingToOtherThings, 5),
        without(ofChild(absent), seemsWell),
        unless(lyingStill, gettingAbout, 1),
      ),
      within(12, rousing, sleepsOn),
    ],
  },
  {
    sign: 'weakness',
    help: 'ambulance',
    anyone: true,
    when: [
      close(any(body.face, body.lips), drooping),
      strokeLike,
      ofChild(near(cannotStand, any(sudden, fever, toOneSide))),
    ],
  },
];
