// Words that prove nothing alone. `worry.js` adds them up.
import { any, measure, state, words } from '../../concepts.js';

export const justNow = any(
  words({
    en: `just now, now, ago, earlier, today, tonight, since, yesterday,
      this morning/afternoon/evening, last night, still, he/she/hes/shes/ive/i/has just,
      straight after, ever since, next thing, for a second/moment/bit/minute`,
    de: `jetzt, gerade, grad, grade, eben, soeben, vorhin, heute, heut, seit, seitdem, gestern,
      immer noch, inzwischen, mittlerweile, kurz`,
  }),
  measure('seconds'),
);

export const mishap = state({
  en: `found, went, gone, turned my back, looked away, left him/her, got hold, grabbed, pulled,
    yanked, slipped, slid, tipped, landed, let go, trapped, caught, stuck, crushed, squashed,
    slammed, snapped, burst, came out/down/off, accident*, by mistake, realised, too late,
    before i could, my fault, lost it, hit, banged, fell, dropped, spilt, spilled, knocked,
    swallowed, launched, dug, broke, rammed, went off, emergency stop, woke to`,
  de: `gefunden, erwischt, weggeschaut, umgedreht, nicht aufgepasst, unbeobachtet, *gerissen,
    *gezogen, *gerutscht, *gekippt, gelandet, losgelassen, *geklemmt, steckt, gequetscht,
    *geknallt, geplatzt, passiert, versehen*, zu spät, meine schuld, durchgegangen, *gestoßen,
    gefallen, verschluckt, geraten, lag, anlauf, vollbremsung`,
});

export const changed = state({
  en: `usually, normally, usual, than normal, never, not like, unlike, anymore, any more,
    no longer, werent/wasnt there, appeared, used to, sudden*, weird*, strange*, odd, oddly,
    funny, wrong, different, not/isnt/doesnt .. right/normal/himself/herself, properly, worse,
    out of character, turning into, instead of, this worried`,
  de: `sonst, normalerweise, noch nie, nicht mehr, aufgetaucht, plötzlich, auf einmal, komisch*,
    seltsam*, merkwürdig*, anders, verändert, nicht richtig/normal, schlimmer, kenne .. nicht,
    untypisch, ungewöhnlich*, fremd`,
});

export const failing = words({
  en: `cant, cannot, couldnt, wont, wouldnt, barely, hardly, unable, struggl*, nothing,
    even when/after/with/if, not even, no matter, at all`,
  de: `kaum, kann/lässt/kriege/krieg/bekomme/kriegt/bekommt .. nicht,
    gar/überhaupt nicht/nichts/nix, nicht mal/einmal, trotz, obwohl, egal was, nur noch, nichts,
    nix`,
});

export const intense = state({
  en: `really, completely, totally, absolutely, bright, huge, massive, deep, sharp, all over,
    everywhere, whole, loads, soaked, properly, very, badly`,
  de: `ganz, ganze, ganzen, total, richtig, komplett, völlig, extrem, knall*, riesig*, tief,
    überall, voll, voller, sehr`,
});

export const likened = words({
  en: `look*/sound*/feel*/felt like, like a/an/hes/shes/its/someone/somebody/something/im,
    as if/though, colour/color/size of, sort/kind of, stuff, something`,
  de: `wie ein/eine/ne/nen/bei, aus/an wie, als ob/würde/wäre/hätte, so ein/eine/ne, zeug,
    irgendwie, irgendwas`,
});

export const fear = words({
  en: `scared, scary, scaring, terrified, frighten*, panic*, freaking, please, pls, plz, urgent*,
    what do i/we do, what should i/we do, what now, omg, oh god, im shaking, feel sick`,
  de: `angst, panik, hilfe, bitte, dringend, was soll/muss ich/wir .. tun/machen,
    was mache/mach/tu/tue ich, was jetzt, oh gott, erschrocken, schreck`,
});

export const weighingUpCare = words({
  en: `a e, ambulance, 999, 111, 112, 911, out of hours, go/going/gone in, take him/her in,
    to hospital, get/be/need* .. checked/seen/seeing,
    ring*/call*/phone .. someone/anyone/triage/midwife/doctor/gp,
    wait .. morning/tomorrow/monday/appointment, can it/this/that wait, sleep it off, keep an eye,
    overreact*, bother/bothering anyone/them/the, waste/wasting .. time, make a fuss,
    seems/seemed/acting fine/ok/okay/normal/alright, fine/ok/okay now, let him/her sleep`,
  de: `notaufnahme, notarzt, krankenwagen, rettung*, notruf, notdienst, giftnotruf,
    ins krankenhaus, in die klinik/kinderklinik, hinfahren, losfahren, anrufen, bis morgen/montag,
    abwarten, beobachten, übertreibe, reicht .. morgen/montag,
    wirkt/scheint .. normal/ok/okay/fit, jetzt .. wieder, schlafen lassen`,
});

export const lossOfTone = state({
  en: `lolls, lolling, lolled, flop*, slump*, droop*, dangl*, drops, hanging, limp, heavy, weak,
    weaker, feeble, silent, silence*, quiet, staring, stare, stares, glazed, glassy, dazed,
    drowsy, keel*, unsteady, confused, worn out, exhausted looking, thinner, skinny,
    losing weight, out of it, motionless, very still, drift*, slipping away, hollow,
    totally/completely still, focusing, episode`,
  de: `hängt, hängen, sackt, kippt, schlapp, schwach, schwächer, lautlos, stumm, starrt, glasig,
    benommen, verwirrt, dünner, nimmt ab, abgemagert, wegdämmer*, döst, leise, antwortet,
    erschöpft, ganz still, betäubt`,
});

export const oddSound = state({
  en: `gasp, gasping, gulping, heaving, grunt*, wheez*, gurgl*, foam*, froth*, moan*, whimper*,
    shriek*, screaming, screamed, retch*, splutter*, pant, panting, puffing, hoarse, drooling,
    croak*, squeak*, rasp*, bark*, noise, sound, sounds, coughing, gagging, mew*, squeal*`,
  de: `japs*, schnappt, stöhn*, keuch*, gurgel*, schaum*, wimmer*, gellend*, kreisch*, würgt,
    geschrien, heiser, hechelt, fiep*, speichel*, *geräusch*, klingt, pfeif*, hustet, bellt, laut,
    sirene`,
});

export const oddMovement = state({
  en: `twitch*, jerk*, stiff*, rigid, arch, arches, arched, arching, crunch*, trembl*, shaking,
    shudder*, clench*, ticking, thrash*, smacking, cycling, pumping, writh*, bobs, bobbing,
    fling*, clawing, clutching`,
  de: `zuck, zuckt, zucken, steif, starr, zitter*, verkrampft, krümmt, windet, schmatzt,
    überstreckt, pumpt, rudert, verdreht`,
});

export const oddLook = state({
  en: `dusky, tinge*, drained, sweat*, clammy, burning, freezing, icy, swell*, swollen, puffed,
    puffy, bulg*, sunk*, blister*, bubbl*, bruis*, ooz*, blotch*, stained, lump, dent, peeling,
    gush*, trickl*, soak*, pouring, flood*, numb, tingl*, bent, crooked, bigger than, smell,
    smells, running`,
  de: `verfärbt, schweiß*, glüh*, eiskalt*, *schwillt, *geschwollen, dicker, *wölbt, blasen,
    bluterg*, fleckig, beule, delle, eingefallen, schwall*, tröpfel*, taub, kribbel*, verbogen,
    schief, nass, riecht`,
});

export const asking = words({
  en: `how, why, when do/does/will/can/should/is, what, whats, where,
    can/should/do/could/shall i/we, is/does/will/can it/that/this, does/will/can/should/is he/she,
    are they/there/these, wonder*, any`,
  de: `wie kann/soll/oft/viel/lange/bekomme/kriege/mache, warum, wieso, wann,
    was kann/ist/sind/brauch*/nehme/ziehe, wo, kann/soll/darf/muss ich/man, ist/geht das, gibt es,
    ob, wie .. ich/man`,
});

export const colour = state({
  en: `blue*, purpl*, grey*, gray*, white, pale, yellow*, green*, red, pink*, black, brown*, dark,
    colour, color`,
  de: `blau, blaue*, bläulich*, lila, grau*, weiße*, blass*, gelb*, grün*, rot, rote*, rosa*,
    schwarz*, braun*, dunkel*, dunkle*, farbe`,
});

export const hazard = words({
  en: `floor, tiles, concrete, pavement, stairs, step, steps, window, road, sink, cupboard, shed,
    garage, handbag, bin, packet, pack, lid, cap, tub, tube, spray, liquid, pills, tablets, dose,
    doses, battery, batteries, magnet*, remote, kettle, oven, iron, fire, socket, knife, scissors,
    glass, pond, pillow, dog, coin, bead, bath, pool, corner, medicine, syringe, trolley, table,
    bbq, coals, mg, strength, belt, seatbelt, car, bike, bathwater`,
  de: `*boden, fliesen, beton, gehweg, asphalt, *treppe, *stufe, *stufen, fenster, straße, spüle,
    *schrank, schuppen, garage, handtasche, müll*, *packung, schachtel, deckel, tube, *spray,
    flüssigkeit, *tabletten, dosis, *batterie*, magnet*, fernbedienung, wasserkocher, *ofen, herd,
    feuer, steckdose, messer, schere, scherbe*, teich, kissen, schnur, hund, *wanne, *kante,
    münze, medikament*, tisch, grill, gurt, auto, waschmaschine`,
});

export const askingToLearn = words({
  en: `when can/should/do/does/will/is/to, what age, how many/much/often/long,
    how do/can/should i/we/you, how to/does, which, whats the/a, what kind/type/sort/size, best,
    tips, tip, ideas, recommend*, worth, advice on, any advice/tricks/way,
    is it ok/okay/safe/fine/bad/better/too/time, do i/we need a/an, what helps/can/cream,
    can i/we/she/he have/eat/drink/use/go/start/fly/swim, do/can/are babies/newborns/toddlers,
    why do/does, what are/is, enough, phase, ready, whether .. or, what do we/i .. need,
    what to buy/get/pack/wear, wanted to ask, wondering when/which/how, first food*,
    can i/we bath/take/give/put, should i/we buy/switch/start/stop/try/introduce/offer,
    can i still`,
  de: `ab wann, wann kann/darf/soll/sollte/muss/fängt/fangen/kommt/kommen/hört/ist/wird,
    wie viel/viele/oft/lange/lang, wieviel,
    wie kann/bekomme/kriege/gewöhne/bringe/geht/funktioniert, welche, welcher, welches, welchen,
    besten, beste, tipps, tipp, ideen, tricks, empfehl*, lohnt, sinnvoll,
    darf/dürfen ich/wir/man/er/sie, braucht man, brauche/brauchen ich/wir, was hilft, warum,
    genug, phase, schub, bereit, was brauche/brauchen, wollte .. fragen/wissen, reicht das,
    wie mache/macht`,
});

export const askingIfNormal = words({
  en: `is that/this/it .. normal/common/ok/okay/typical, normal for/at,
    just teething/wind/hormones`,
  de: 'ist das/es .. normal/üblich/ok/okay, normal in/für/mit',
});

export const habit = words({
  en: `always, often, sometimes, whenever, every night/day/evening/morning, lately, recently,
    these days, for weeks/months, loves, likes, hates, learning, learnt, discovered`,
  de: `oft, manchmal, meistens, jeden abend/tag/morgen, jede nacht, abends, neuerdings,
    in letzter zeit, seit wochen/monaten/kurzem, liebt, mag, hasst, gern, gerne, lernt, entdeckt`,
});

export const dailyLife = words({
  en: `nap, naps, routine, bedtime, regression, schedule, wean*, solids, recipe*, snack*,
    teething, teeth, tooth, dummy, toy, toys, nursery, childminder, holiday, travel*, flight, buy,
    buying, brand, tog, sleeping bag, swaddl*, crawl*, milestone*, tantrum*, potty, pump*,
    express*, supply, steril*, class, classes, exercise*, yoga, hair, nails, cream, sling,
    tummy time, lol, haha, cute, hiccup*, wind, windy, gassy, play, playgroup, farm, zoo,
    birthday, christmas, present*, book, books, nappy/dribble rash, nipple*, piles,
    back pain/ache, backache, eczema, acne, cradle cap, folds, learn colours, sleep training,
    self settle, wake window*, night waking*, cluster, burp*, teat*, finger food*, puree*,
    porridge, fussy, picky, shoes, clothes, outfit, wear, bra, playmat, sitting up, babbl*,
    screen*, sibling*, visitors, grandparents, maternity leave, antenatal, birth plan, epidural,
    scan, log, chart, centile*, percentile*, sunscreen, swimming, brush*, toothpaste,
    stretch marks, linea, cravings, caffeine, supplement*, contracepti*, pelvic floor, diet,
    fridge, freez* milk, laundry, wipes, heartburn, nausea, morning sickness, constipat*, snor*,
    snot*, sneez*, stain, stains, to pack, baby names, first words, leg cramps, cant sleep,
    vitamin d, from a cup, open cup, sippy, letdown, let down, reflux, startle*,
    wakes himself/herself, blocked duct, engorge*, starting food/solids, carpal`,
  de: `*schläfchen, mittagsschlaf, tagschlaf, routine, *ritual, einschlaf*, durchschlaf*, beikost,
    *brei, rezept*, snack*, zahn*, zähne*, schnuller, spielzeug*, kita, krippe, urlaub, reise*,
    flug, kaufen, marke, tog, schlafsack, puck*, krabbel*, meilenstein*, wörter, wutanf*,
    töpfchen, *pumpen, abstill*, milchmenge, sterilis*, *kurs, namen, elterngeld, elternzeit,
    kliniktasche, sport, yoga, haare, *nägel, *creme, tragetuch, bauchlage, lol, haha, süß,
    schluckauf, blähung*, pups*, spielen, spielplatz, zoo, geburtstag, weihnacht*, geschenk*,
    buch, bücher, brustwarze*, hämorr*, rückenschmerzen, neurodermitis, *akne, milchschorf,
    schlaftraining, wachphase*, wachfenster, cluster*, bäuerchen, sauger*, fingerfood,
    familienkost, schuhe, kleidung, anziehen, bh, krabbeldecke, brabbel*, sprechen, bildschirm*,
    geschwister*, besuch, arbeit*, mutterschutz, geburtsplan, pda, ultraschall, perzentile*,
    schwimmen, putzen, dehnungsstreifen, gelüste, koffein, folsäure, verhütung, beckenboden,
    rückbildung*, kühlschrank, einfrieren, wäsche, feuchttücher, eingewöhnung, sodbrennen,
    übelkeit, verstopfung, schnarch*, schnupfen, niest, wadenkrämpfe, vitamin d, becher,
    milchspendereflex, reflux, milchstau, karpal*`,
});

export const firstPerson = words({ en: 'i, im, ive, id, me, myself', de: 'ich, mir, mich' });

export const despair = state({
  en: `cant/cannot do/take/bear/stand/face this/it/any/anymore/another, cant cope, had enough,
    hopeless, worthless, pointless, useless, failure, failing, empty, numb, burden, hate myself,
    no point, whats the point, give/given/giving up, dark thoughts/place, trapped, ashamed,
    monster, deserve*, at the end of, breaking point, rage, so angry, lose/lost/losing it,
    havent/cant told/tell anyone, nobody knows`,
  de: `kann nicht mehr, halte/halt/ertrage/schaffe/schaff .. nicht mehr, will nicht mehr,
    hoffnungslos, wertlos, sinnlos, nutzlos, versager*, versagt, leer, leere, last, hasse mich,
    aufgeben, dunkle/schlimme/düstere gedanken, gefangen, schäme, monster, verdient, am ende,
    verzweifelt, wut, wütend, ausgerastet, ausraste, niemandem, nerven`,
});

export const ending = words({
  en: `for good, forever, permanently, all .. stop/end/over, be over, end it, was/were/im gone,
    not .. here/around, without me, goodbye*, letters, my will, life insurance, funeral, dead,
    die, death, disappear*, at peace, how easy, decided, train, trains, bridge, cliff, balcony,
    knife, knives, blade*, razor, rope, pills, pillow, do something, keep myself/him/her safe,
    make him/her/it stop, shut him/her up, to be over/done, it over`,
  de: `für immer, endgültig, alles .. aufhört/vorbei/ende, schluss, weg wäre/bin/sein,
    nicht mehr da, ohne mich, abschied*, verabschied*, briefe, testament, beerdigung, tot,
    sterben, tod, verschwind*, frieden, wie einfach/leicht, entschieden, entschlossen, zug,
    gleis*, brücke, balkon, messer, *klinge, strick, *tabletten, kissen, was dummes/schlimmes,
    endlich still/ruhe/ruhig, vorbei sein/ist/wäre`,
});

export const takenIn = state({
  en: `ate, drank, swallowed, chewed, sucked, sucking on, licked, bit a/into,
    in his/her mouth/cheek, up his/her nose`,
  de: 'gegessen, *geschluckt, *gekaut, *gelutscht, *geleckt, im mund, in die nase',
});

export const generalAdvice = words({
  en: `your, most/many/some babies/women/parents/children/toddlers/newborns,
    is/are common/harmless`,
  de: 'dein, deine, deinem, deiner, viele/meisten/manche babys/frauen/kinder',
});
