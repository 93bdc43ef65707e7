// States that several signs share.
import { any, except, followedBy, state, unless, within, words } from '../concepts.js';
import { not } from './degree.js';

export const bloodWord = state({
  en: 'blood, bloody, bleed, bleeds, bleeding, bled, bloodstain*, clot, clots',
  de: `blut, blute, blutet, bluten, blutete, blutend*, *geblutet, blutig*, *blutung, *blutungen,
    blutfleck*, blutfäden, blutspur*, blutklump*, blutlache, blutverlust, blutstropfen,
    blutschlieren`,
});

const bloodInAnotherSense = words({
  en: `blood test/tests/group/type/pressure/sugar/sugars/spot/results/work/sample/orange/oranges/
    taken/draw/thinner/thinners/flow/bank/donation/count, cord/give/donate/giving blood,
    bloody sleep/hell/tired/exhausted/knackered/hard/thing/awful/nightmare/expensive/annoying/hot/
    cold, this/these/so/that bloody, blood draws/samples/levels, take/takes/taking/took/draw blood,
    blood do/will/does they/you/it, faints at blood, sight of blood, tubes/vials of blood,
    in my blood, my blood is rhesus/type/group/low, made of blood, squeamish about/with blood,
    scared of blood, extra blood, storing/store/bank/banking .. blood,
    the/this/my bloody pram/car/cot/app/dummy/pump/monitor/buggy/sling, steak .. bloody,
    blood volume/cells/supply`,
  de: `blut abnehmen/abgenommen/spenden/geleckt, blut und wasser, im blut, durchblutung,
    kein blut sehen, blut wird/nehmen .. abgenommen/ab, blut aus der ferse, nabelschnurblut,
    eisen im blut, blut für/fürs/zum .. abgenommen/abnehmen/*test`,
});

export const blood = except(bloodWord, bloodInAnotherSense);

export const pain = state({
  en: `pain, pains, painful, hurt, hurts, hurting, ache, aches, aching, achy, sore, tender,
    cramp*, stabbing, agony, throbbing, killing me, doubled over, stab, stabs`,
  de: `*schmerz, *schmerzen, schmerzt, schmerzhaft*, weh, wehtut, bauchweh, *krämpfe,
    krampfartig*, stechen, stechend*, sticht, stiche, druckempfindlich`,
});

export const swollen = state({
  en: `swollen, swell*, puffy, puffed, puffing up, balloon*, blown/blew/blowing up,
    twice/double the size, oedema, edema`,
  de: `*geschwollen*, *schwillt, *schwellen, *schwellung*, aufgequollen, aufgedunsen, verquollen,
    dick, dicke, dicken, dickes, dicker, ödem*, wassereinlagerung*`,
});

export const red = state({
  en: 'red, redness, redder, inflamed, angry, crimson, scarlet, reddish, ruby',
  de: `rot, rote, roter, roten, rotes, knallrot*, feuerrot*, hellrot*, dunkelrot*, gerötet,
    rötung, entzündet, rötlich*, blutrot*, tiefrot*`,
});

export const hot = state({
  en: 'hot, boiling, burning up, roasting, on fire, scorching, hes/shes/is burning',
  de: 'heiß, heiße, heißer, heißen, glüh*, kochend',
});

export const pale = state({
  en: 'pale, paler, pasty, pallor, washed out, clammy, waxy, no colour/color',
  de: `blass, blasse, blasser, bleich, fahl, kaltschweißig, kalter schweiß, käsig im/aus,
    ist/wirkt .. käsig`,
});

export const foul = state({
  en: `foul, rotten, rotting, putrid, offensive, fishy, stink*, smelly, reek*,
    smell* .. bad/awful/off/horrible/terrible/funny/strange/vile/disgusting/rank/nasty,
    bad/awful/horrible/funny/strange/nasty/strong smell*/odour,
    smell* like .. meat/fish/death/something`,
  de: `stink*, faulig*, übelriechend*, verwes*, fischig,
    riecht .. übel/schlecht/streng/komisch/eklig/faul/unangenehm/furchtbar,
    riecht nach/wie .. fleisch/fisch/aas`,
});

export const vomit = state({
  en: `vomit*, puk*, throw*/threw .. up, been/being/was/is/getting sick, sicked, sicking, spew*,
    barf*, the/his/her/of/green/in sick, bring*/brought .. up, comes/coming/came .. back up,
    chuck* up, hurl*, yack*, honk*, boak*, coughed up, heaved up, sicky`,
  de: `erbr*, *kotz*, übergeben, übergibt, übergebe, gebrochen, bricht, breche, brechen,
    brechdurchfall, speib*, reihert, gereiert, hochgewürgt, göbelt`,
});

export const diarrhoea = state({
  en: `diarrh*, the runs, watery poo*/stool*/nappies, tummy/stomach/sick/sickness bug, gastro*,
    norovirus, d and v, runny/liquid/explosive poos/poops/stools/nappies, both ends`,
  de: `*durchfall, durchfälle, magen darm, magendarm*, wässrig* stuhl*/stühle/windeln,
    flüssig* stuhl*/stühle, noro*`,
});

export const faint = state({
  en: `dizzy, dizziness, lightheaded, light headed, woozy,
    feel*/felt/going/nearly/might/to/and/really faint, pass/black out, room .. spinning/spins,
    head .. spinning, keel over, legs .. jelly/gave, seeing black`,
  de: `*schwindel*, schwindlig, schwummrig, schwarz vor, kreislauf*, kipp* .. um, umzukippen,
    dreht sich alles, alles dreht sich, wackelig auf, wird .. schwarz, flau, zittrig`,
});

export const shivering = state({
  en: `shiver*, chills, rigors, the shakes, teeth .. chatter*, shaking uncontrollably,
    cant stop shaking, hot and cold`,
  de: `schüttelfrost, zähne klappern, zähneklappern, schlotter*, zitter* am ganzen, fröstel*,
    heiß und kalt, klappern .. zähne`,
});

export const sleepy = state({
  en: `drowsy, groggy, sleepier,
    very/really/so/too/unusually/extremely/super/and/weirdly/more sleepy,
    just/only .. sleeps/sleeping, just/only wants to sleep, sleeping/slept/asleep all day,
    sleeping all the time, keeps falling/dropping/drifting/nodding asleep/off, sluggish,
    no energy, dopey, weak, dozy, zonked, wiped out, lifeless looking, out for the count,
    no fight, lacklustre, subdued, hard to keep alert, cant stay awake, uninterested in everything`,
  de: `schläfrig*, benommen, schlapp, matt, kraftlos, schwach, dämmert,
    schläft nur/ständig/dauernd, nur .. schlafen, schläft fast nur, schläft den ganzen,
    extrem/ungewöhnlich/zu/auffällig müde, träge, lasch, döst nur, antriebslos, energielos,
    schlaftrunken, duselig, dösig, letschert, tranig, verschläft alles`,
});

export const feeding = words({
  en: `feed, feeds, feeding, fed, drink, drinks, drinking, drunk, drank, latch, latching, latched,
    nurse, nursing, nursed, suck, sucking, milk, fluid, fluids, bottle, bottles, breastfeed*, sip,
    sips`,
  de: `trink, trinkt, trinken, getrunken, saugt, saugen, stillen, gestillt, *mahlzeit,
    *mahlzeiten, flasche, flaschen, fläschchen, brust, nahrung, flüssigkeit, milch, schluck,
    anlegen, andocken`,
});

export const refusing = state({
  en: `refus*, reject*, turn* down/away, missed, skipped, no interest in, off his/her/the,
    sleeping/slept through .. feeds, pushes/pushing .. away, clamp* .. shut, spits out, wont open`,
  de: `*weigert, verweiger*, lehnt, ausgelassen, verschlafen, verschläft, presst .. zu/zusammen,
    dreht .. weg`,
});

export const notFeeding = any(
  except(
    followedBy(not, feeding, 3),
    words({ en: 'finish*, sure, know, tell, if, whether, spoon', de: 'sicher, ob, leer' }),
  ),
  within(5, refusing, except(feeding, words({ en: 'spoon fed/feeding' }))),
  words({
    en: `too .. to feed/latch/suck/drink/eat, feeding/drinking poorly/badly, poor feeding,
      nothing proper, after one/1/two/2 suck*, not a/one drop/sip/mouthful, only .. sips,
      nothing .. passed .. lips, nothing to drink, gone # hours with nothing, had .. an ounce since,
      had/taken/drunk/drinking nothing, less than half, half .. usual/normal,
      no milk/feed/feeds/fluids, feeding/drinking .. less,
      cant/couldnt get anything/milk/fluids/much in/into/down him/her`,
    de: `trinkt/saugt .. nicht/nichts/nix/kaum/schlecht/wenig/weniger,
      trinkt seit .. nicht/nichts/nix/kaum, zu .. zum trinken/saugen/stillen,
      keinen tropfen/schluck, dockt .. nicht, nach einem/zwei/paar zügen/schluck*,
      trinken will/mag/tut/kann .. nicht/nichts/nix/kaum/gar, trinkschwach, trinkschwäche,
      trinkfaul, trinkverweigerung, nichts/nix in ihn/sie rein, geht nichts/nix rein`,
  }),
);

const wellness = state({
  en: `happy, happily, cheerful, smiley, smiling, smiles, content, thriving, playing, giggling,
    laughing, alert, lively, otherwise fine/well/ok/normal/good, fine otherwise,
    fine/well in himself/herself, as normal/usual/always, plenty/lots/loads of wet, not bother*,
    doesnt .. bother*, unbothered, back to normal, all fine/good/clear,
    totally/completely/perfectly/feel/feeling fine/well/great, fully recovered, all better,
    went well/fine, everything is/was/looks/looked fine/normal/good/perfect, loves/loved it,
    healing well/nicely, says/said .. fine, clean and dry, keeping food down, so funny/cute,
    recovering well/nicely, turned out to be, caught him/her in time, no harm done,
    not a mark/scratch, doing well/great/fine, feeling good, laughed, giggled,
    feed*/eat*/drink*/gaining/breastfeeds fine/well/normally/great/ok, grinning, beaming,
    bright as a, full of beans, not fussed, perfectly healthy, midwife/doctor/gp .. happy/pleased,
    usual/normal smiley/happy/cheeky self, his/her usual self, as ever,
    midwife/doctor/gp .. said/says .. normal/harmless, carried on eating/playing,
    got/gets straight up, didnt/doesnt mind, temp/temperature is normal, temp normal,
    were/was/is/are all perfect/fine/normal, said .. perfect, went really/very/so well`,
  de: `fröhlich, zufrieden, munter, *fit, gut drauf/gelaunt, gute/bester laune, lacht, strahlt,
    spielt, vergnügt, quietschfidel, trinkt/isst gut/normal/super/prima,
    trinkt/isst aber/ganz gut/normal, nimmt gut/super zu, wie immer, alles gut/ok/bestens/normal,
    stört .. nicht, wieder gesund, geht .. gut, gehts .. gut, unauffällig, gelacht, heilt gut,
    entspannt, rosig, gut erholt, nichts passiert, aufgefangen, stellte sich .. heraus/raus,
    quietschvergnügt, putzmunter, grinst, bester dinge, kerngesund,
    hebamme/arzt/ärztin .. zufrieden/harmlos, hebamme/arzt/ärztin sagt/meint .. normal,
    weitergegessen, weitergespielt, wie jeden tag, gedeiht, stillt .. super/gut/normal,
    lief/war .. super/prima, geht/gehts .. prima/super/bestens, wieder die/der alte,
    wieder ganz die/der alte`,
});

const onlyBefore = words({
  en: `usually, normally, was, keep, stay, wont, cant, stopped, longer, barely, hardly, less,
    until`,
  de: 'normalerweise, war, waren, kaum, weniger, sonst immer, vorher, bis',
});

const otherwise = words({ en: 'otherwise, apart from that', de: 'sonst, ansonsten' });

export const partlyWell = except(wellness, followedBy(onlyBefore, wellness, 2));

/** A parent's own word that all is well. "Otherwise fine" leaves the complaint standing. */
export const seemsWell = unless(partlyWell, otherwise, 1);
