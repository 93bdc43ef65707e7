// Thoughts of suicide or self-harm, said outright.
import { close, except, state, unless, within, words } from '../../concepts.js';

const actTaken = words({
  en: `i/ive .. took/taken/swallowed all .. pills/tablets, i/ive .. took/taken an overdose,
    took/taken/swallowed .. load/loads/lot/bunch/handful of pills/tablets, cut/slit my wrist*`,
  de: 'hab/habe .. alle .. *tabletten genommen/geschluckt, pulsader*',
});

const selfHarm = state({
  en: `suicid*, self harm*, selfharm*, unalive, off myself, top myself, do myself in, sewerslide,
    not be alive, kms,
    kill/killing/harm/harming/hurting/cutting/hang/hanging/drown/burning/hitting/punching myself/
    herself, to/might/will/could/ill/gonna hurt/cut myself,
    hurt/cut/burnt/burned myself again/on/deliberately, end/ending/take/taking my/her .. life,
    end/ending it/things/everything all, to/just/about/of end/ending it/things/everything,
    want*/wanna/ready/deserve .. die, wish* .. dead, rather be dead, better off dead,
    goodbye/suicide letter*/note*, letters .. goodbye, written .. goodbye*,
    written/wrote letters/notes for/to,
    i scratch/cut/burn/hit/bite my arms/legs/thighs/wrists/head till/until/when/to,
    burning/cutting/scratching/hurting/hitting my .. on purpose,
    my arm/arms/leg/legs/thighs/wrists on purpose, deliberately hurt/cut/burn* my/myself,
    bought/got/tied a/the rope/noose, how many .. would/does it take, lethal/fatal dose/amount,
    painless way to die/go, i punch/hit/bang/smack my own`,
  de: `suizid*, selbstmord*, selbstverletz*, lebensmüde, abschiedsbrief*,
    mich/sich .. umbringen/umzubringen/töten/erhängen/aufhängen, bringe/bring mich .. um,
    mir/sich .. antun/anzutun/antue, tue/tu mir .. an, leben .. nehmen/beenden,
    will/möchte/lieber/liebsten .. sterben, lieber/gern/liebsten tot, tot sein, wäre .. tot,
    geritzt, todeswunsch, mich/mir selbst .. verletz*/weh*, mich .. verletzen, mit allem schluss,
    allem ein ende, alles .. beenden, ich schlage/kratze/schneide mich wenn/bis/selbst,
    mir/mich selber .. weh*/verletz*, absichtlich .. verbrannt/geschnitten/verletzt,
    verbrenne/schneide/verletze mich, ritze mich, mich .. ritze/ritzen, dem/mit ritzen,
    ein ende setzen/machen, ein ende zu setzen/machen, tödliche dosis/menge, strick gekauft/besorgt,
    schmerzlos sterben`,
});

const notWantingToLive = words({
  en: `dont/doesnt/not/longer want/wanna/wanting .. alive/live/exist/living,
    dont/doesnt/not/longer want/wanna/wanting .. be here/around,
    dont/doesnt want/wanna .. wake up anymore/again/tomorrow/ever, dont/doesnt want to go on,
    dont care if i die/live/wake, sleep and not/never wake,
    wish*/hope/hoping .. not/never/didnt/wouldnt/dont wake, never wake/waking up,
    better/happier .. without me, better .. if i wasnt/werent/was/died/disappeared,
    nobody/one would .. miss/notice/care, wouldnt .. miss me,
    no point/reason .. living/live/going/life/anything/carrying, not/isnt worth living,
    cant go/carry on, want* to .. disappear/vanish, wish i .. disappear/vanish/exist/born,
    wish i wasnt/werent here/alive, when/after im gone forever, no way out, im .. a burden,
    wont be here/around .. longer/tomorrow, done with life/living, point in/of living,
    tired of living/life, stop existing, dont see .. point anymore, better off if i,
    it all to stop/end, keep myself safe, not safe .. myself/own, everything to stop/end,
    dont see myself .. here/alive/around, stay asleep forever, wish* .. go to sleep and,
    wont be here/around for/when/to, cant see a/any future, point of me,
    i wont be here/around after/soon/much, hope/wish .. lorry/bus/car/truck hits/would/hit,
    get hit by a, hate being alive, sick of living, rather not exist/wake, rather not be here/alive,
    shouldnt be here/alive, not be here anymore, be with my dead,
    think*/thought* about/of dying/death .. time/lot/constantly, giving/given my things/stuff away,
    made/recorded videos for .. birthdays, if i died, had the guts/courage i, wanna/want b here,
    be here no more, decided how and, my last night/day alive, wasnt/werent around anymore,
    end the pain, join my baby, im done with everything, want it to end, want it all over,
    cant keep/go on living, dont want to do life, want out of life, cant keep living,
    want to go to sleep forever, not to exist, cease to exist, want to be gone,
    wish i was/were gone, nothing to live for, any/only way out, not existing,
    dont deserve to live/be, world .. without me, worth more dead, nobody/one needs me,
    point of/in anything/life, i cant do this anymore, i cant do this any more,
    i feel/am .. hopeless, hate my life, regret being alive, wouldnt mind .. dying/dead,
    dont want to see .. tomorrow/morning, relieved if i died, wont have to .. with me,
    not be a problem .. longer, said .. goodbye to him/her/them for, putting my affairs,
    dont intend to be, wont see him/her grow, never have been born, grow up without me,
    deserve* .. without me, after/once im gone, look/care after/for .. when im gone,
    if a bus/car/lorry/train hit me, dont/not plan*/expect*/intend* .. around/here/alive,
    whoever has him/her next/after, wish .. had killed me, wish i had died, remember me if/when i,
    dont think i will be here, dont think ill be here`,
  de: `nicht mehr/weiter leben/weiterleben/existieren, nicht mehr da/hier sein/wäre/bin,
    nicht/nie mehr/wieder aufwachen/aufzuwachen/aufwache, ohne mich .. besser/glücklicher,
    besser .. ohne mich, mich nicht .. gäbe, niemand/keiner .. mich vermissen,
    mich .. niemand/keiner vermissen, keinen sinn mehr, leben .. keinen sinn, alles .. sinnlos,
    keinen/kein ausweg, für immer .. verschwinden/einschlafen/schlafen/weg,
    will/möchte .. verschwinden, bin .. eine last/belastung, keinen lebenswillen/lebensmut,
    dass alles aufhört/vorbei, für meine sicherheit, liebsten .. nicht mehr da,
    wäre ich .. nicht mehr, sehe keine zukunft, nie geboren, keine lust/kraft .. zu/zum leben,
    denke/denk .. an den tod, ans sterben, nicht mehr auf der welt, hasse mein leben,
    leben .. nicht mehr lebenswert, überlegt wie ich es mache/tue, weiß schon wie ich es,
    einschlafen und weg, einfach weg sein, wenn ich tot, wenn ich nicht mehr da/bin/wäre,
    schluss machen mit allem/mir, leben nicht mehr aus, schluss .. mit meinem leben,
    aus dem leben scheiden/gehen, nichts wofür .. leben, will/möchte .. weg sein,
    lebe .. nicht mehr lange, einzige* ausweg, verdiene .. nicht zu leben, welt .. ohne mich,
    niemand/keiner braucht mich, bin .. hoffnungslos, wozu .. noch leben,
    nicht mehr aufwachen will/möchte, aufwachsen sehen werde, ohne mich aufwachsen,
    wäre .. erleichtert .. tot, will nicht mehr da/hier, nie geboren worden, mich aus dem weg,
    bald nicht mehr da/hier, werde .. nicht mehr erleben,
    mit .. anderen mutter/mama .. besser*/glücklicher, wünschte .. wäre .. gestorben,
    an mich erinnern wenn`,
});

export const figureOfSpeech = words({
  en: `little demon/devil, like a demon, demon at/baby, turns her/his head, monitor, which,
    want to live in/near/with, disappear to/for/into, devil to,
    go/carry on making/cooking/doing/paying/holiday/a/the/with/feeding/pumping/breastfeeding/
    rocking/buying/using/having, like someone/somebody/hes/shes swapped/replaced/been,
    as if .. swapped/replaced, sleeps/naps/settles/eats better without me, possessed at #`,
  de: `kleiner/kleine teufel, besessen von, teufel an die, welche, dreht .. kopf,
    wie ausgetauscht/vertauscht, schläft/isst ohne mich besser, schläft/isst besser ohne mich`,
});

export const firstPerson = words({ en: 'i, im, ive, id, me, myself', de: 'ich, mir, mich' });

const death = words({
  en: `die, dying, death, dead, not existing, not being here/alive/around, not waking up,
    ending it/things/everything`,
  de: 'sterben, tod, tot, nicht mehr aufzuwachen, nicht mehr zu existieren',
});

const deathInAnotherSense = words({
  en: `cot/infant death, sids, dying for/to/of, to die for, death of me, to death,
    dead tired/of/weight/leg/arm/skin, like the dead, battery, phone, hair,
    he/she/baby .. die/dying/dies, him/her dying,
    mum/dad/mother/father/dog/cat/nan is/was dying/dead, scared/afraid/terrified/fear of,
    in childbirth/labour, lol, of embarrassment/boredom/shame`,
  de: `vor müdigkeit/hunger/langeweile, tot ins bett, er/sie/baby .. sterben/stirbt,
    angst .. sterben/tod, bei der geburt, akku, tod meiner/meines`,
});

const dwellingOn = words({
  en: `i .. think/thinking/thought/dream*/fantas* about/of, thoughts of/about,
    i .. wish/want/wanna/long/hope/pray/deserve, id rather/prefer,
    would be .. relief/easier/peaceful, feels/sounds like .. relief`,
  de: `ich denke/denk .. an/ans/daran/darüber, denke/denk ich .. an/ans/daran, gedanken an/ans,
    wünsche/wünschte, sehne, ich will/möchte, wäre .. erlösung/leichter/einfacher`,
});

const life = words({
  en: 'life, living, being alive, existing, existence',
  de: 'leben, weiterleben, dasein',
});

const worthless = words({
  en: `not/isnt worth, pointless, meaningless, no meaning/point/purpose, unbearable,
    had enough of, give/given/giving up on, cant face`,
  de: `nicht .. lebenswert/wert, sinnlos, keinen sinn, satt, unerträglich, keine lust mehr,
    abgeschlossen`,
});

const killing = words({ de: 'umbringen, umzubringen, töten' });

const iMyself = words({ de: 'ich mich' });

export const signs = [
  {
    sign: 'selfHarmUnderWay',
    help: 'ambulance',
    when: [actTaken],
  },
  {
    sign: 'selfHarm',
    help: 'crisis',
    when: [
      selfHarm,
      except(notWantingToLive, figureOfSpeech),

      close(unless(death, deathInAnotherSense, 2), dwellingOn),
      within(2, life, worthless),
      unless(close(killing, iMyself), figureOfSpeech),
    ],
  },
];
