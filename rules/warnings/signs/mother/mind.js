import {
  any,
  atLeast,
  close,
  except,
  followedBy,
  measure,
  near,
  only,
  state,
  together,
  unless,
  within,
  without,
  words,
} from '../../concepts.js';
import * as body from '../../words/body.js';
import { belongings } from '../../words/everyday.js';
import { inDiary } from '../../words/stages.js';
import { seemsWell } from '../../words/states.js';

const selfHarm = state({
  en: `suicid*, self harm*, selfharm*, unalive, off myself, top myself, do myself in, sewerslide,
    not be alive, kms, kill/killing/harm/harming/hurting/cutting/hang/hanging/drown/burning/
    hitting/punching myself/herself, to/might/will/could/ill/gonna hurt/cut myself,
    hurt/cut/burnt/burned myself again/on/deliberately, end/ending/take/taking my/her .. life,
    end/ending it/things/everything all, to/just/about/of end/ending it/things/everything,
    want*/wanna/ready/deserve .. die, wish* .. dead, rather be dead, better off dead,
    goodbye/suicide letter*/note*, letters .. goodbye, written .. goodbye*,
    written/wrote letters/notes for/to,
    i scratch/cut/burn/hit/bite my arms/legs/thighs/wrists/head till/until/when/to,
    burning/cutting/scratching/hurting/hitting my .. on purpose,
    my arm/arms/leg/legs/thighs/wrists on purpose, deliberately hurt/cut/burn* my/myself`,
  de: `suizid*, selbstmord*, selbstverletz*, lebensmüde, abschiedsbrief*,
    mich/sich .. umbringen/umzubringen/töten/erhängen/aufhängen, bringe/bring mich .. um,
    mir/sich .. antun/anzutun/antue, tue/tu mir .. an, leben .. nehmen/beenden,
    will/möchte/lieber/liebsten .. sterben, lieber/gern/liebsten tot, tot sein, wäre .. tot,
    geritzt, todeswunsch, mich/mir selbst .. verletz*/weh*, mich .. verletzen, mit allem schluss,
    allem ein ende, alles .. beenden, ich schlage/kratze/schneide mich wenn/bis/selbst,
    mir/mich selber .. weh*/verletz*, absichtlich .. verbrannt/geschnitten/verletzt,
    verbrenne/schneide/verletze mich, ritze mich, mich .. ritze/ritzen, dem/mit ritzen,
    ein ende setzen/machen, ein ende zu setzen/machen`,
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
    get hit by a, hate being alive, sick of living, rather not exist/wake,
    rather not be here/alive, shouldnt be here/alive, not be here anymore, be with my dead,
    think*/thought* about/of dying/death .. time/lot/constantly,
    giving/given my things/stuff away, made/recorded videos for .. birthdays, if i died,
    had the guts/courage i, wanna/want b here, be here no more, decided how and,
    my last night/day alive, wasnt/werent around anymore, end the pain, join my baby,
    im done with everything, want it to end, want it all over, cant keep/go on living,
    dont want to do life, want out of life, cant keep living, want to go to sleep forever,
    not to exist, cease to exist, want to be gone, wish i was/were gone, nothing to live for`,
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
    lebe .. nicht mehr lange`,
});

const thinking = words({
  en: `thought*, think/thinking about/of, imagin*, pictur*, urge, urges, impulse*, want to,
    wanted to, wanna, feel/felt like, tempted, plan, planned, planning, nearly, almost, close to,
    scared/afraid/terrified/worried/frightened .. ill/i/im, i might/could, im going to, fantas*,
    visions, images, see myself, how easy, about to, i will, gonna, on the verge/edge,
    cant stop myself, hold myself back, crossed my mind, googl*, looked/looking up, worked out,
    i was going to, feels/feeling like, wants to, hes/shes going to, could happily/easily,
    so close, one more time`,
  de: `*gedanke*, denke/denk/dachte .. daran/dran/darüber, stelle/stell mir, vorgestellt, drang,
    impuls*, ich will/wollte/möchte/könnte, will/wollte/möchte/könnte ich, am liebsten,
    kurz davor, beinahe, hätte .. fast, angst .. ich, angst ihm/ihr/ihn/sie/meinem/dem, plan,
    geplant, überlege, bilder, sehe mich, wie einfach/leicht, ich .. gleich, denke, denk, dachte,
    zurückhalten, beherrschen, gegoogelt, wunsch, sonst hätte, überlegt, noch einmal,
    nicht mehr bremsen/kontrollieren, tu/tue/mach/mache/werf/werfe ich, sagt er will/könnte/möchte`,
});
const lethalMeans = words({
  en: `jump* off/from/in/out,
    driv*/swerv*/crash*/steer* .. into/off .. wall/tree/bridge/traffic/lorry/river/road,
    crash* the car, step*/walk* .. front of .. train/bus/car/lorry,
    walk* into .. traffic/sea/river, tak*/swallow* all .. pills/tablets, the bridge/tracks,
    a rope, at the trains/tracks/pills/knives/river, the platform, step* off,
    stood on/at the balcony/edge/roof, motorway bridge, let*/letting go of the wheel, oncoming,
    noose, overdose, razor*, blades, carbon monoxide, about the pills/tablets`,
  de: `*springen, gegen .. baum/wand/pfeiler .. fahren/lenken, vor den/einen zug, gegenverkehr,
    alle tabletten, brücke, gleise, strick, stand/stehe .. balkon/bahnsteig/fenster/dach/geländer,
    lenkrad loslassen/verreißen/rumreißen, rasierklinge*, überdosis, an die tabletten`,
});
const hoarding = near(
  words({ en: 'pills, tablets', de: '*tabletten' }),
  words({
    en: 'saved, saving, stockpil*, counted, counting, lined up, hoard*, collect*',
    de: 'gesammelt, sammle, gehortet, horte, bereitgelegt, zurechtgelegt',
  }),
);

const harming = state({
  en: `hurt, hurting, harm, harming, kill, killing, smother*, suffocat*, strangl*, drown*, shake,
    shaking, throw, throwing, hit, hitting, slap*, smack*, stab*, punch*, chuck*,
    do/doing something to/bad/terrible/awful/stupid, hold*/push* him/her under`,
  de: `antun, anzutun, antue, wehtun, wehzutun, wehtue, weh tun/tue/zu, verletzen, verletze,
    töten, umbringen, umzubringen, ersticken, ersticke, erwürgen, ertränken, ertränke, schütteln,
    schüttle, schüttele, werfen, werfe, schmeißen, schlagen, schlage, klatschen, fallen zu lassen,
    unter wasser .. drücken/drücke/halten, getan, angetan, zu schaden, schaden zufügen/zuzufügen,
    loswerden, aussetzen, würgen`,
});
const theBaby = words({
  en: 'him, her, baby, them, son, daughter, child, children, kids, newborn, toddler',
  de: 'ihn, ihm, sie, ihr, baby, kind, kinder, kindern, sohn, tochter, kleine, kleinen',
});
const everydayCare = any(
  belongings,
  words({
    en: `nail*, bath, dress*, sling, carrier, sex, exercis*, lift*, sleep* on, lying on, eat*,
      ate, drink*, coffee, dye, shower, party, will/could/can/does/would it/this/that,
      dont want to, accidentally, by accident, milestone*, wind*, burp*, swaddl*`,
    de: `*nägel*, anziehen, trage, sex, sport, heben, bauchlage, kaffee, aus versehen,
      versehentlich, nicht wehtun/weh, wickeln, pucken`,
  }),
);
const didHarm = words({
  en: `i/ive .. hit/slapped/smacked/punched/pinched/squeezed/kicked/bit/hurt/smothered him/her/
    baby,
    i/ive .. hit/slapped/smacked/punched/pinched/hurt my/the baby/son/daughter/toddler/child,
    too rough with, lose/losing/lost control, what i might/could/ill do, what ill do,
    dont trust myself, not/isnt safe with/around me, going/about to snap, nearly/almost did it,
    hate my/the/this baby, wish .. baby/he/she .. dead/die/born`,
  de: `hab/habe ihn/sie .. geschlagen/gehauen/gekniffen/geworfen/gepackt/geohrfeigt,
    hab/habe mein/meine/meinen/das .. geschlagen/geworfen,
    hab/habe ihm/ihr .. wehgetan/geknallt/gescheuert, kontrolle .. verlier*/verloren,
    verliere .. kontrolle/beherrschung, hand ausgerutscht, traue/trau mir .. nicht mehr,
    bei mir nicht .. sicher, für nichts .. garantieren, hasse mein/das/dieses baby/kind,
    tu/tue ich ihm/ihr .. weh/was/etwas, ich tu/tue ihm/ihr .. weh/was/etwas/gleich`,
});
const smothering = any(
  near(
    words({
      en: `held/put/pressed/hold*/putting/pressing .. hand/pillow/cushion over/on/against,
        i covered`,
      de: 'zugehalten, zuhalten, zuzuhalten, kissen auf/aufs/ins/über',
    }),
    any(body.lips, body.face, body.earOrNose),
  ),
  words({
    en: 'stood/standing over .. with a, held/hold/holding him/her under',
    de: 'mit .. kissen/messer .. bett*/wiege',
  }),
);

const hallucinating = state({
  en: `hallucinat*, psychosis, psychotic, delusion*, manic, mania, hear*/heard voices, the voices,
    voice/voices .. tell*/told/say*/whisper*, voice/voices in my/her head,
    see/sees/seeing .. people/things/figures/shadows/faces .. arent/isnt/not/nobody/one,
    seeing things/people/figures/shadows, talk* to people who, talk* nonsense/gibberish,
    not/isnt making .. sense, doesnt know where/who/what .. is, no one else can,
    nobody else can/hears/sees, only i can, people/someone/man in the loft/attic/walls`,
  de: `halluzin*, *psychose, psychotisch, wahnvorstellung*, verfolgungswahn, manisch,
    höre/hört/hör .. stimmen, stimme/stimmen .. sagt/sagen/befiehlt/befehlen/flüster*,
    stimme/stimmen im/in .. kopf, sieht/sehe .. leute/gestalten/schatten/dinge/menschen,
    redet/spricht/rede .. wirr*/zusammenhanglos*/unsinn, wirres zeug,
    weiß nicht .. wo/wer sie ist, niemand/keiner sonst .. sieht/hört, nur ich .. sehe/höre`,
});
const falseBelief = state({
  en: `antichrist, messiah, god .. told/telling/chose/wants/speaking/sent, special powers/mission,
    secret/coded/sending messages/signals, messages .. tv/radio, tv/radio .. messages/talking,
    sending me messages/signs,
    been/was/they/someone swapped/replaced/switched .. baby/him/her/hospital,
    baby/he/she/hes/shes .. been swapped/replaced/switched, not/isnt .. my/her/our real baby,
    baby/he/she .. isnt/not .. mine/hers/real, impost*, is evil, spying,
    being watched/followed/poisoned, theyre/are watching/following/after me/us/her, to poison,
    poisoning me/her/my/the, read*/control* my/her thoughts/mind, not/isnt the baby i,
    they changed/swapped/switched/replaced, changeling, something is/evil inside him/her,
    hacked my, in on it, instructions/messages/signs .. for me, is jesus/god/christ,
    poisoned my/the, is poisoned, save the world, second coming, holy spirit, end of the world is,
    sacrific* him/her/the, not/isnt human, already dead,
    i/ive/im/hes/shes/baby .. been/am/is chosen, im chosen, chosen one/by,
    is/hes/shes/im possessed, is/hes/shes the devil, is/hes/shes a demon, hidden/put cameras,
    tv/radio/telly .. me signs/instructions/orders,
    saying/says/thinks/believes .. baby is dead/fake/evil,
    says/thinks/believes shes god/mary/dead, baby/he/she speaks/talks to me in full,
    purif* me/him/her/us, be purified/cleansed/sacrificed, exorcis*, telepath*, what is real,
    in my head telling, not my own thoughts, if i am real, im not real, nothing is/feels real,
    taped over/up the vents/windows/cameras, morphing, cracked the code,
    changes/turns into something, midwife/visitor/doctor/husband is one of them, know whats real`,
  de: `auserwählt*, messias, erlöser, gott .. gesagt/befohlen/spricht/auftrag,
    besondere kräfte/mission, baby/kind/er/sie .. vertauscht/ausgetauscht,
    nicht mein/ihr .. baby/kind, werde/wird/werden .. beobachtet/verfolgt/überwacht/abgehört,
    beobachten/verfolgen/überwachen mich/uns, verwanzt, verschwörung, gedanken lesen/steuern,
    klinik/krankenhaus getauscht, engel/engeln sprech*/spricht/reden, hören uns/mich ab,
    ist jesus/gott, chip eingepflanzt, geheimdienst, welt retten, ist vergiftet, heilige* geist,
    verflucht ist, weltuntergang steht, kein mensch ist, geheime/versteckte botschaften,
    ist der/vom/ein teufel/dämon, uns/mich .. vergiften, mutter gottes,
    sie/die mich .. beobachten/überwachen/abhören, fernseher/radio spricht/redet,
    was echt/real ist, telepath*, exorz*, gereinigt/erlöst/geopfert werden müssen,
    nicht meine gedanken, durch .. anderes ersetzt, eine göttin, fenster abgeklebt, sie uns hören,
    nichts ist .. echt/real, bin nicht echt/real, verwandelt sich in,
    sohn/tochter/baby/kind ist/sei nicht ihr/ihrer/ihre/ihres/meins/meiner/echt,
    stecken .. unter einer decke, ist besessen, vom teufel besessen`,
});
const noNeedOfSleep = words({
  en: 'i/she dont/doesnt .. need .. sleep, no need .. sleep, not .. tired',
  de: 'brauche/brauch/braucht keinen schlaf, nicht/kein .. müde',
});
const sleepless = near(
  words({
    en: 'havent/hasnt/not slept, no/without sleep, been awake',
    de: 'nicht/nichts .. geschlafen, ohne schlaf, schlafe .. nicht',
  }),
  any(
    measure('days', (days) => days >= 2 && days < 14),
    words({ en: 'days, nights', de: 'tagen, nächte*' }),
  ),
);
const elated = state({
  en: `racing thoughts, thoughts/mind/brain .. racing, invincible, euphoric, amazing,
    so much energy, full of energy/ideas, buzzing, talking .. fast/nonstop, paranoid, confused,
    mile a minute, talks .. fast/nonstop/constantly, wired, hyper, on top of the world,
    never felt better, genius, cleaning all night, agitated, pacing`,
  de: `gedanken rasen, unbesiegbar, euphorisch, großartig, voller energie/ideen, aufgedreht,
    redet .. ununterbrochen/schnell/pausenlos, paranoid, verwirrt, wie ein wasserfall, überdreht,
    putzt .. nacht, nie besser, getrieben`,
});
const herPartnerSpeaks = words({
  en: 'wife, girlfriend, partner',
  de: 'frau, freundin, partnerin',
});
const confused = state({
  en: `confused, paranoid, acting/behaving .. strange*/bizarre*/odd*/weird*, different person,
    rambling`,
  de: `verwirrt, paranoid, wie ausgewechselt, desorientiert, verhält sich .. seltsam/komisch,
    wesensverändert`,
});

const cutOff = words({
  en: `feel nothing for/towards/when, deserves/deserve .. better mum/mother/mom,
    unfit mother/mum/parent, not fit to be, dont love my/the baby, like someone elses baby,
    completely hopeless, deserves a mum/mother/mom who`,
  de: `fühle/empfinde .. nichts für, bessere mutter/mama verdient,
    verdient .. bessere mutter/mama, liebe mein baby/kind nicht, völlig hoffnungslos`,
});

const figureOfSpeech = words({
  en: `little demon/devil, like a demon, demon at/baby, turns her/his head, monitor, which,
    want to live in/near/with, disappear to/for/into, devil to, go/carry on making/cooking/doing/
    paying/holiday/a/the/with/feeding/pumping/breastfeeding/rocking/buying/using/having`,
  de: 'kleiner/kleine teufel, besessen von, teufel an die, welche, dreht .. kopf',
});

const strangeIdea = state({
  en: `agents, the government, divine, spirits, aliens, angels, a prophet, cursed, saviour,
    plotting, implanted, a goddess, prophecy, apocalypse, a clone, a robot, microchip*,
    cameras in, the devil, a demon, demons, possessed, satan, bugged, cameras, evil, poison*,
    swapped, replaced, codes, watching me/us, in the walls, holy, soul, sinful, sins, mission,
    universe, destiny, spirit, ghost*, witch, signals, conspiracy, spies, microphones, powers,
    shadows, shadow people, salvation, lizard*`,
  de: `kameras, geister, klon, opfern, prophet*, prophezeiung, wiedergeburt, göttlich*, teufel,
    besessen, botschaften, außerirdisch*, dämon*, vergiften, böse, vergiftet, vertauscht,
    ausgetauscht, eine puppe, in den wänden, heilig, seele, sünde*, mission, universum, hexe*,
    signale, wanzen, mächte, erlös*`,
});

const believing = words({
  en: `i know, i can see/tell/feel, convinced, believes, insists, thinks, i realised, certain,
    have put, are sending, nobody/one believes, telling me, tells me, keeps saying, told me,
    i must, says, im sure, speaks to me, i believe`,
  de: `ich weiß, weiß jetzt, überzeugt, glaubt, behauptet, erkannt, sicher dass, sei, schicken,
    schickt, niemand/keiner glaubt, versteckt, installiert, denkt, sagt, ich bin sicher,
    spricht zu mir, ich glaube`,
});

const firstPerson = words({ en: 'i, im, ive, id, me, myself', de: 'ich, mir, mich' });

const despair = state({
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
    make him/her/it stop, shut him/her up, to be over/done, it over`,
  de: `für immer, endgültig, alles .. aufhört/vorbei/ende, schluss, weg wäre/bin/sein,
    nicht mehr da, ohne mich, abschied*, verabschied*, briefe, testament, beerdigung, tot,
    sterben, tod, verschwind*, frieden, wie einfach/leicht, entschieden, entschlossen, zug,
    gleis*, brücke, balkon, messer, *klinge, strick, *tabletten, kissen, was dummes/schlimmes,
    endlich still/ruhe/ruhig, vorbei sein/ist/wäre`,
});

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

const apparition = state({
  en: 'whisper*, voices, a voice, figure, figures, shadows, shadow, faces, insects, bugs, spiders',
  de: `flüstern, geflüster, stimmen, eine stimme, gestalt, gestalten, schatten, fratzen, insekten,
    käfer, spinnen`,
});

const unreal = words({
  en: `telling/tell/tells me to, arent/isnt/not there/real, nobody/one else, nobody/one is there,
    in the walls/corner/ceiling, keep hearing/seeing, cant see/hear them, im alone`,
  de: `befehl*, befiehlt, sagen/sagt mir .. soll, nicht da sind/ist, niemand/keiner sonst/da,
    in den wänden, höre/sehe ständig/dauernd/überall`,
});

const persecutors = words({
  en: `they, theyre, people, someone, somebody, neighbours, midwives, nurses, doctors, government,
    police, everyone`,
  de: 'leute, jemand, nachbarn, hebammen, schwestern, ärzte, regierung, polizei, alle, die wollen',
});

const persecuting = state({
  en: `trying/going/plotting/planning/want to take/steal/kill/poison/swap/replace my/the/our baby,
    listening through/in, following/tracking/filming/recording/monitoring me/us, out to get,
    against me, reading my thoughts/mind, controlling my thoughts/mind, to steal him/her`,
  de: `baby/kind .. stehlen/klauen/entführen/austauschen/vergiften, verfolg* mich/uns, hör* .. ab,
    hinter mir/uns her, gegen mich verschworen, filmen mich/uns`,
});

const actTaken = words({
  en: `i/ive .. took/taken/swallowed all .. pills/tablets, i/ive .. took/taken an overdose,
    took/taken/swallowed .. load/loads/lot/bunch/handful of pills/tablets, cut/slit my wrist*`,
  de: 'hab/habe .. alle .. *tabletten genommen/geschluckt, pulsader*',
});
const killing = words({ de: 'umbringen, umzubringen, töten' });
const iMyself = words({ de: 'ich mich' });
const babyIntoDanger = words({
  en: `pram/buggy/him/her .. into/onto/on/off/down/out .. road/traffic/tracks/river/stairs/
    balcony/window/wall/canal`,
  de: `kinderwagen/ihn/sie/baby .. auf/vor/in/vom/aus/gegen .. straße/gleise/fluss/balkon/fenster/
    wand`,
});
const urge = words({
  en: 'urge*, impulse*, thought*, imagin*, fantas*, tempted, visions, see myself',
  de: 'impuls*, drang, *gedanke*, stelle/stell mir, fantasie*',
});
const need = words({ en: 'need', de: 'brauche, brauch' });
const saying = words({
  en: 'says, thinks, believes, convinced, talk*',
  de: 'sagt, glaubt, denkt, überzeugt, redet',
});
export const mindSigns = [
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
      within(14, lethalMeans, thinking),
      hoarding,
      without(within(16, despair, ending, firstPerson), seemsWell),
      only(inDiary, within(16, despair, ending)),
      close(unless(death, deathInAnotherSense, 2), dwellingOn),
      within(2, life, worthless),
      unless(close(killing, iMyself), figureOfSpeech),
    ],
  },
  {
    sign: 'harmToBaby',
    help: 'crisis',
    when: [
      unless(
        near(any(followedBy(harming, theBaby, 2), followedBy(theBaby, harming, 4)), thinking),
        everydayCare,
        4,
      ),
      unless(didHarm, everydayCare, 3),
      smothering,
      cutOff,
      near(babyIntoDanger, urge),
    ],
  },
  {
    sign: 'psychosis',
    help: 'urgent',
    when: [
      unless(any(hallucinating, falseBelief), figureOfSpeech, 3),
      atLeast(2, sleepless, noNeedOfSleep, elated),
      within(12, confused, herPartnerSpeaks),
      together(close(noNeedOfSleep, firstPerson), need),
      near(sleepless, herPartnerSpeaks, saying),

      unless(near(strangeIdea, believing), figureOfSpeech, 3),
      near(apparition, unreal),
      close(persecuting, persecutors),
    ],
  },
];
