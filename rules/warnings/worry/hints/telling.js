// How people tell of something that has just gone wrong, whatever it is.
import { any, measure, state, words } from '../../concepts.js';

export const justNow = words({
  en: `just now, right now, now, ago, earlier, today, tonight, yesterday, last night,
    this morning/afternoon/evening, he/she/hes/shes/ive/i/has/baby/we/it just, at the moment,
    currently, all day/morning/afternoon`,
  de: `jetzt, gerade, grade, eben, soeben, vorhin, heute, heut, gestern, vorgestern, inzwischen,
    mittlerweile, letzte nacht, vor .. minuten/stunde/stunden, ganzen tag,
    hab/hat/ist/war/hatten/bin grad`,
});

export const everSince = words({
  en: `since this/last/yesterday/then/lunch*/breakfast/tea*/dinner/midnight/about/#, ever since,
    since monday/tuesday/wednesday/thursday/friday/saturday/sunday, for/in hours/ages,
    hes/shes/its/im/is/and/but/are still`,
  de: `seit heute/heut/gestern/vorgestern/stunden/tagen/mittag/einer/zwei/drei,
    seit # stunde*/minuten/tagen/uhr, seitdem, seither, immer noch, noch immer, ewig`,
});

export const timed = any(measure('seconds'), measure('minutes'), measure('hours'));

export const counted = any(
  measure('times'),
  words({
    en: `twice, again, second/third/fourth time, counted, timed, measured, checked, tried, reads,
      reading`,
    de: 'zweimal, dreimal, viermal, fünfmal, schon wieder, gezählt, gestoppt, gemessen, versucht',
  }),
);

export const happened = words({
  en: `went, gone, turned, became, came, got, started, stopped, took, woke, stood, felt, looked,
    he/she/it/i/there was, were, hes/shes/ive/has/have/its been, theres, there is/are, appeared`,
  de: `wurde, wurden, geworden, war, waren, kam, kamen, gekommen, ging, angefangen, aufgehört, lag,
    hatte, aufgetaucht, er/sie hat, hat er/sie/sich, da ist/sind, bin, hab, habe`,
});

export const oneThingAfterAnother = words({
  en: `now hes/shes/his/her/its/im/my/theres,
    and he/she/hes/shes/his/her/its/it/im/ive/i/my/now/theres/the/theyre/is/has/was/keeps/feels/
    looks`,
  de: `und er/sie/es/ich/mir/jetzt/dann/danach/ist/hat/hab/wird/der/die/das/sein/seine/ihr/ihre/
    mein/meine/ganz/kann/will/lässt/wirkt/fühlt, jetzt ist/hat/sind/wird`,
});

export const changed = state({
  en: `usually, normally, usual, than normal/before/yesterday, never, not like, unlike, anymore,
    any more, no longer, werent/wasnt there, sudden*, out of nowhere, weird*, strange*, odd, oddly,
    funny, wrong, different, unusual*, not/isnt/doesnt .. right/normal/himself/herself, properly,
    out of character, instead of, like normal, his/her/a normal, like this`,
  de: `als sonst, sonst immer/so/nie, normalerweise, noch nie, nicht mehr, plötzlich, auf einmal,
    schlagartig, komisch*, seltsam*, merkwürdig*, eigenartig*, verdächtig, anders, verändert,
    nicht richtig/normal, kenne/kenn .. nicht, untypisch, ungewöhnlich*, auffällig*, fremd, statt,
    unheimlich*`,
});

export const failing = words({
  en: `cant, cannot, couldnt, wont, wouldnt, barely, hardly, unable, struggl*, nothing, anything,
    even when/after/with/if/though, not even, not a, no matter/difference, at all, hasnt, havent,
    isnt, only just, too weak/tired/sleepy`,
  de: `kaum, kann/lässt/kriege/krieg/bekomme/kriegt/bekommt/geht/will/hört .. nicht/kein/keine,
    gar/überhaupt nicht/nichts/nix/kein/keine, nicht mal/einmal, trotz, trotzdem, obwohl, egal was,
    nur noch, nichts, nix, keinen, zu schwach/müde`,
});

export const intense = state({
  en: `really, completely, totally, absolutely, extremely, bright, huge, massive, deep, big, hard,
    all over, everywhere, whole, loads, full of, covered, very, badly, fast, so much`,
  de: `ganz, ganze, ganzen, total, richtig, komplett, völlig, extrem, knall*, riesig*, tief,
    überall, voll, voller, sehr, doll, schnell, große*`,
});

export const likened = words({
  en: `look*/sound*/feel*/felt like, like a/an/hes/shes/its/someone/somebody/something/im,
    as if/though, colour/color/size of, sort/kind of, is/are/its/hes/shes/was/went/gone like`,
  de: `wie ein/eine/ne/nen/bei, aus/an wie, als ob/würde/wäre/hätte, so ein/eine/ne, irgendwie,
    ist/war/sind/so wie, wie unter/im/aus`,
});

export const unsure = words({
  en: `i think, think he/she/hes/shes/ive/im/its/my, might/may/must have, maybe, not sure,
    dont know, no idea, something, somethings, stuff, seems`,
  de: `glaub, glaube, vielleicht, wohl, evtl, eventuell, weiß nicht, keine ahnung, irgendwas,
    irgendetwas, sowas, zeug, ding, wirkt, scheint`,
});

export const fear = words({
  en: `scared, scaring, terrified, frighten*, panic*, freaking, please, pls, plz, urgent*,
    what do i/we do, what should i/we do, what now, omg, oh god, im shaking, dangerous, serious,
    be ok/okay/alright, help me, need help, so/really/very worried`,
  de: `angst, panik, hilfe, bitte, dringend, was soll/muss ich/wir .. tun/machen,
    was mache/mach/tu/tue ich, was jetzt, oh gott, erschrocken, schreck, sorgen, gefährlich, ernst`,
});

export const weighingUpCare = words({
  en: `a e, ambulance, 999, 111, 911, call/ring 112, out of hours, go/going/gone in,
    take him/her in, to hospital, get/be/need* .. checked/seen/seeing,
    ring*/call*/phone .. someone/anyone/triage/midwife/doctor/gp,
    wait .. morning/tomorrow/monday/appointment, can it/this/that wait, sleep it off, keep an eye,
    overreact*, bother/bothering anyone/them/the, waste/wasting .. time, make a fuss,
    seems/seemed/acting fine/ok/okay/normal/alright, fine/ok/okay now, let him/her sleep`,
  de: `notaufnahme, notarzt, krankenwagen, rettung*, notruf, notdienst, giftnotruf,
    ins krankenhaus, in die klinik/kinderklinik, hinfahren, losfahren, anrufen, bis morgen/montag,
    abwarten, beobachten, übertreibe, reicht .. morgen/montag,
    wirkt/scheint .. normal/ok/okay/fit, jetzt .. wieder, schlafen lassen`,
});
