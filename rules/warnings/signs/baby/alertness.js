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
import { everydayQuestion } from '../../words/calm.js';
import { difficulty, not, sudden, unending, unusual } from '../../words/degree.js';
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

const floppy = state({
  en: `floppy, floppier, limp, rag doll, ragdoll, like a doll, dead weight,
    no muscle/tone/strength, like jelly, flops, slumped, just hang*/dangl*, wet noodle, boneless,
    lolls, lolling, lolled, just drops/falls/flop, no resistance, like a sack,
    cant hold .. head up anymore/today/now, all heavy/loose, heavy and loose, loose and heavy,
    like spaghetti/noodles/rubber, no tone, gone soft, rubbery, wobbly like, wilted,
    like a puppet/rag/dishcloth, slack, hypotoni*`,
  de: `schlaff*, wie eine/ne *puppe, nasser sack/lappen, ohne/keine/kaum/null *spannung, labberig,
    wie gummi, hängt/hängen .. nur/runter/schlapp/durch, keine kraft, schluck wasser,
    waschlappen im arm, fällt/fallen einfach .. runter/herunter, kopf .. nicht mehr halten,
    hält .. kopf nicht mehr, wie pudding/betäubt, wie ein lappen/waschlappen/sack, marionette,
    aus gummi, schlabberig, spannungslos`,
});

const harmlessSlump = any(
  belongings,
  play,
  words({
    en: `milk drunk, tummy, belly, ears, pram, buggy, on the boob/breast, into bed, on the sofa,
      larynx, plug, discharge`,
    de: 'milchkoma, bauchdecke, bauch, beckenboden, brüste, haut',
  }),
);

const waking = words({
  en: `wake, waken, woken, rouse, roused, stir, stirs, stirring, waking, wakes,
    stay/keep .. awake, come/coming round, wak`,
  de: `wach, *wecken, aufwachen, wacht, aufzuwecken, wachzukriegen, wachzubekommen, *weckbar,
    wachhalten, wachkriegen, munter bekommen/kriegen`,
});

const sleepHabits = words({
  en: `dont/not/didnt want/need/have/like to wake, not to wake, without waking, so .. wake,
    or not .. wake, stopped/stops/longer waking,
    wake/waking/wakes .. at/in/during/until/till .. night/#/morning, dont wake,
    i cant/barely/hardly stay/keep awake, i can barely/hardly stay/keep awake,
    im struggling to stay, husband/partner/dad/i doesnt/wont/dont/didnt wake,
    wake/waking .. sibling/brother/sister/toddler/neighbours, wake .. before/early/earlier`,
  de: `nicht .. wecken will/möchte/soll/muss, will/möchte/soll/muss/lieber/oder .. nicht wecken,
    ohne .. wecken, nachts nicht .. wach, wacht nachts nicht, nicht .. lange wach,
    ich .. kaum wach bleiben`,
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

const responding = words({
  en: 'respond*, response, responsive, react*, recognis*, recogniz*, with it, know who/me, flinch*',
  de: 'reagiert, reagieren, reaktion, erkennt, bei sich, regt/rührt sich',
});
const respondingToOtherThings = words({
  en: `name, sleep training, cream, allergic, egg, peanut*, dairy, jabs, vaccin*, told no, say no,
    food*`,
  de: 'namen, nein, creme, salbe, allergisch*, ei, erdnuss*, *impfung, verbote',
});

const absent = state({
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

const fit = state({
  en: `seizure*, seizing, convuls*, epileptic, is/hes/shes/was/started/still/keeps fitting,
    had/having/has/have/was/like a/another fit, kind/sort of fit, febrile fit, infantile spasms,
    foam*/froth* at/from .. mouth`,
  de: `*krampfanf*, fieberkr*, krampft, krampfte, gekrampft, epileptisch*, einen/ein/art anfall,
    affektkrampf, schaum vor/vorm/am/aus, bns, blitz nick`,
});
const otherFits = words({
  en: 'fit of, fitting in/into/the/his/her, fit when/if/every/whenever/over/about, fit because/cos',
  de: 'anfall von, bauch/wade/bein krampft, anfall wenn/weil/sobald',
});

const jerking = state({
  en: `jerk*, twitch*, spasm*, shaking, shakes, shook, jolt*, judder*, trembl*, shudder*,
    flicker*, crunch*, jack knif*, jackknif*, head drops/nods, fold* forward, thrash*,
    body was going, ticking, pedal*, bicycling, lip smack*, pulsing, pulling to one side,
    electrocuted, vibrating, quiver*, spasming, bucking, flailing`,
  de: `zuck, zuckt, zucken, zuckte, zuckten, gezuckt, *zuckung*, zitter*, gezittert, ruckartig*,
    krampfen, klappt .. zusammen/vorne, klappmesser, wie unter strom, vibriert, gezappelt wie,
    geruckt, ruckelt, im gleichtakt`,
});
const stiff = state({
  en: 'stiff, stiffen*, rigid, like a board/plank, locked, clenched, tensed',
  de: `steif, steife, steifen, steifer, stocksteif, versteift, starr, verkrampft*, wie ein brett,
    überstreckt`,
});
const rhythmic = state({
  en: `rhythm*, in clusters/runs/batches, clusters of, in a row, uncontrollabl*, one side,
    whole body, all over, violently, in beats, in time, in sync, repetitive*`,
  de: `rhythm*, im takt, in serie*, hintereinander, unkontrolliert*, einseitig,
    ganzen/ganzer/ganze körper, gleichtakt, gleichmäßig*`,
});
const eyesAstray = within(
  4,
  body.eyes,
  state({
    en: `roll*, fixed, stuck to/on, flicker*, deviat*, to one/the side, went back, darting,
      staring, to the ceiling, sideways, upwards, back in his/her head, only the whites`,
    de: `verdreh*, rollen, rollt, gerollt, weggedreht, weggerollt, starr*, nach oben/hinten,
      zur seite`,
  }),
);
const drifting = words({
  en: `fall*/drift*/drop*/nod* asleep/off, in his/her sleep, dream*, milk drunk, startle*,
    put him/her down, wakes himself/herself`,
  de: 'einschlafen, einschläft, im schlaf, träum*, moro*, ablegen, weckt sich, erschreck*',
});
const goes = words({ en: 'went, gone, suddenly', de: 'wurde, geworden, plötzlich' });

export const softSpot = words({
  en: `fontanel*, soft spot/bit/part/patch, softspot, top of .. head,
    dip/dent/hollow in/on .. head, gap in .. skull, gap/hole/diamond .. skull/head`,
  de: `*fontanelle*, weiche/weichen stelle, oben am/auf .. kopf, delle/kuhle am/im/auf .. kopf,
    lücke am/im .. schädel/kopf`,
});
const bulging = state({
  en: `bulg*, swollen, swelling, raised, tense, tight, dome*, puff*, protrud*,
    stick*/pok*/push*/pop*/stand* .. out/up, hard`,
  de: `*gewölbt*, wölbt, *wölbung, gespannt*, prall*, *geschwollen,
    steht/tritt .. vor/hervor/raus/heraus/hoch, *beult, hart`,
});
const sunken = state({
  en: `sunk*, sink*, caved, dipped, dips, dipping, dip, dent*, hollow, depressed, concave,
    gone in, indent*`,
  de: 'eingefallen*, eingesunken*, *delle, eingedellt, kuhle, mulde, vertieft, nach innen',
});

const light = words({ en: 'light, lights', de: 'licht, helligkeit' });
const shunning = state({
  en: `hurts, cant stand/bear, hates, scream*, cries, away from, flinch*, sensitive, hiding,
    bother*, yelp*`,
  de: 'weh, *trägt, schreit, weint, empfindlich, stört, weg',
});

const cry = words({
  en: 'cry, cries, crying, cried, scream*, shriek*, wail*, moan*, whimper*, screech*, howl*, yowl*',
  de: `schrei, schreit, schreien, geschrien, geschrei, weint, weinen, geweint, *brüll*, *wimmer*,
    kreischt, jammert, quiekt, heult, schreie, kreischen`,
});
const oddPitch = state({
  en: `high pitch*, highpitched, shrill, piercing, weak*, feeble, faint, thin, like a cat/kitten,
    cat like, barely, never heard, not his/her normal/usual, unlike, nothing like,
    really/very/so high, mew*, siren, hardly any sound, no sound comes, silent`,
  de: `schrill*, ganz/so/sehr/extrem/ungewöhnlich hoch, hohe*, spitz*, gellend*, schwach*,
    kraftlos*, nur noch, wimmert nur, wie eine katze, noch nie, sirene, kaum ein ton, tonlos*`,
});
const inconsolable = state({
  en: `inconsolabl*, cant/wont be consoled/comforted, nothing .. calms/settles/soothes/consoles,
    in agony`,
  de: 'untröstlich, unstillbar*, nicht/nichts .. beruhigen/trösten/beruhigt, am spieß',
});
const forHours = any(
  measure('hours', (hours) => hours >= 2),
  words({ en: 'for hours, all day/night', de: 'stundenlang, seit stunden' }),
);
const habit = words({
  en: 'every/each/most evening*/night*, evenings, colic*, witching, car seat, car, bedtime',
  de: 'jeden abend, abends, *kolik*, schreistunde*, autositz, auto',
});

const rousing = words({
  en: `tickl*, stripp*, undress*, wet/cold cloth/flannel/wipe/wipes, pinch*, flick*, blew on,
    shout*, calling his/her`,
  de: '*kitzel*, ausgezogen, ausziehen, nasse*/kalte* waschlappen, gekniffen, angepustet, rütteln',
});

const sleepsOn = words({
  en: `still out/asleep/sleeping, stays asleep, straight back, nothing, sleeps through/on,
    eyes stay`,
  de: 'schläft .. weiter, sofort wieder, nichts, nix, augen bleiben',
});

const inSeries = words({ en: 'in a row, clusters', de: 'in serie*' });
const noOrLess = words({ en: 'no, less, zero' });
const lyingStill = words({
  en: 'hes/shes/is/and not moving at/or/and, he/she/baby isnt moving',
  de: 'bewegt sich .. nicht mehr',
});
const meningitisNamed = state({
  en: `cant/wont .. bend/move/turn .. neck, think*/could/might/is .. meningitis/sepsis,
    photophobi*`,
  de: `nackensteif*, genickstarre, lichtscheu, kopf .. nicht .. beugen,
    verdacht auf meningitis/sepsis, hirnhautentzündung, blutvergiftung`,
});
const lightSensitive = words({ de: 'lichtempfindlich' });
const soreNeck = state({
  en: 'stiff, rigid, yelp*, lift his/her legs/head, neck',
  de: 'steif, nacken',
});
const differentCries = words({ en: 'different cries' });
const atAStretch = words({ en: 'straight, solid', de: 'am stück, durch, ohne pause' });
const drooping = state({
  en: 'droop*, lopsided, dropped on, numb',
  de: 'hängt, hängend*, schief, taub',
});
const strokeLike = state({
  en: `paralys*, paralyz*, slurr*, having a stroke, one pupil, pupils .. different/unequal/uneven,
    cant .. words out, weak*/numb* on/down one side, side .. numb/weak`,
  de: `gelähmt, lähmung*, verwaschen*, lallt, lalle, schlaganfall, eine pupille,
    pupillen .. unterschiedlich/ungleich, sprachstörung*`,
});
const cannotStand = words({
  en: 'cant/wont stand/walk/sit, stagger*',
  de: 'nicht mehr stehen/laufen/sitzen, torkelt, taumelt',
});
const toOneSide = words({ en: 'one side', de: 'einer seite' });
export const alertnessSigns = [
  {
    sign: 'fit',
    help: 'ambulance',
    anyone: true,
    when: [
      unless(except(fit, otherFits), longAgo),
      unless(
        within(10, jerking, any(rhythmic, stiff, absent, unending, measure('minutes'))),
        any(play, belongings),
        3,
      ),
      together(jerking, inSeries),
      together(eyesAstray, any(jerking, stiff, absent, fever, floppy)),
      without(eyesAstray, drifting, seemsWell),
      without(
        ofChild(close(jerking, any(body.limbs, body.face, body.skin))),
        drifting,
        seemsWell,
        play,
        belongings,
      ),
      together(jerking, fever),
      unless(close(stiff, goes), any(play, belongings)),
      near(stiff, absent),
    ],
  },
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
        lyingStill,
      ),
      within(12, rousing, sleepsOn),
    ],
  },
  { sign: 'bulgingSoftSpot', help: 'ambulance', when: [near(softSpot, bulging)] },
  { sign: 'sunkenSoftSpot', help: 'urgent', when: [near(softSpot, sunken)] },
  {
    sign: 'stiffNeck',
    help: 'ambulance',
    when: [
      ofChild(close(body.neck, stiff)),
      together(close(body.neck, stiff), fever),
      meningitisNamed,
      together(fever, any(near(light, shunning), near(body.neck, shunning), lightSensitive)),
      without(together(near(light, shunning), soreNeck), everydayQuestion),
    ],
  },
  {
    sign: 'abnormalCry',
    help: 'ambulance',
    when: [
      only(
        childIsBorn,
        without(ofChild(within(4, cry, oddPitch)), seemsWell, play),
        without(ofChild(close(cry, unusual)), seemsWell, play, differentCries),
        without(
          ofChild(near(any(cry, inconsolable), forHours, any(unending, inconsolable, atAStretch))),
          habit,
        ),
      ),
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
