// Words that hint at an emergency but prove nothing alone.
import { any, measure, state, words } from '../concepts.js';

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
    out of character, turning into, instead of, this worried, like normal, his/her/a normal`,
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
    as if/though, colour/color/size of, sort/kind of, stuff, something,
    is/are/its/hes/shes/was/went/gone like`,
  de: `wie ein/eine/ne/nen/bei, aus/an wie, als ob/würde/wäre/hätte, so ein/eine/ne, zeug,
    irgendwie, irgendwas, ist/war/sind wie, wie unter/im/aus`,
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
  en: `lolls, lolling, lolled, flop*, slump*, droop*, dangl*, hanging, limp, heavy, weak, weaker,
    feeble, silent, silence*, quiet, staring, stare, stares, glazed, glassy, dazed, drowsy, keel*,
    unsteady, confused, worn out, exhausted looking, thinner, skinny, losing weight, out of it,
    motionless, very still, drift*, slipping away, hollow, totally/completely still, focusing,
    episode, peep, barely there, vacant, lifeless, spaced`,
  de: `hängt, hängen, sackt, kippt, schlapp, schwach, schwächer, lautlos, stumm, starrt, glasig,
    benommen, verwirrt, dünner, nimmt ab, abgemagert, wegdämmer*, döst, leise, antwortet,
    erschöpft, ganz still, betäubt, abwesend, teilnahms*`,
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
    fling*, clawing, clutching, locked, quiver*, spasm*`,
  de: `zuck, zuckt, zucken, steif, starr, zitter*, verkrampft, krümmt, windet, schmatzt,
    überstreckt, pumpt, rudert, verdreht, ruckt, unter strom`,
});

export const oddLook = state({
  en: `dusky, tinge*, drained, sweat*, clammy, burning, freezing, icy, swell*, swollen, puffed,
    puffy, bulg*, sunk*, blister*, bubbl*, bruis*, ooz*, blotch*, stained, lump, dent, peeling,
    gush*, trickl*, soak*, pouring, flood*, numb, tingl*, bent, crooked, bigger than, smell,
    smells`,
  de: `verfärbt, schweiß*, glüh*, eiskalt*, *schwillt, *geschwollen, dicker, *wölbt, blasen,
    bluterg*, fleckig, beule, delle, eingefallen, schwall*, tröpfel*, taub, kribbel*, verbogen,
    schief, nass, riecht`,
});

export const colour = state({
  en: `blue*, purpl*, grey*, gray*, white, pale, yellow*, green*, red, pink*, black, brown*, dark,
    colour, color, orange, tan, coloured`,
  de: `blau, blaue*, bläulich*, lila, grau*, weiße*, blass*, gelb*, grün*, rot, rote*, rosa*,
    schwarz*, braun*, dunkel*, dunkle*, farbe`,
});

export const hazard = words({
  en: `floor, tiles, concrete, pavement, stairs, step, steps, window, road, sink, cupboard, shed,
    garage, handbag, bin, packet, pack, lid, cap, tub, tube, spray, liquid, pills, tablets, dose,
    doses, battery, batteries, magnet*, remote, kettle, oven, iron, fire, socket, knife, scissors,
    glass, pond, pillow, dog, coin, bead, bath, pool, corner, medicine, syringe, trolley, table,
    bbq, coals, mg, strength, belt, seatbelt, bike, bathwater`,
  de: `*boden, fliesen, beton, gehweg, asphalt, *treppe, *stufe, *stufen, fenster, straße, spüle,
    *schrank, schuppen, garage, handtasche, müll*, *packung, schachtel, deckel, tube, *spray,
    flüssigkeit, *tabletten, dosis, *batterie*, magnet*, fernbedienung, wasserkocher, *ofen, herd,
    feuer, steckdose, messer, schere, scherbe*, teich, kissen, schnur, hund, *wanne, *kante,
    münze, medikament*, tisch, grill, gurt, waschmaschine`,
});

export const takenIn = state({
  en: `ate, drank, swallowed, chewed, sucked, sucking on, licked, bit a/into,
    in his/her mouth/cheek, up his/her nose`,
  de: 'gegessen, *geschluckt, *gekaut, *gelutscht, *geleckt, im mund, in die nase',
});
