// Words that hint at an everyday question. None of them can silence a clear sign.
import { any, state, words } from '../concepts.js';
import { seemsWell } from './states.js';

export const asking = words({
  en: `how, why, when do/does/will/can/should/is, what, whats, where,
    can/should/do/could/shall i/we, is/does/will/can it/that/this, does/will/can/should/is he/she,
    are they/there/these, wonder*, any, will/does/do/could his/her/my/they,
    would/will/does/is/can a/an, do/does/should/can/will they, are/is these/those, worth, or not,
    any good, hows`,
  de: `wie kann/soll/oft/viel/lange/bekomme/kriege/mache, warum, wieso, wann,
    was kann/ist/sind/brauch*/nehme/ziehe, wo, kann/soll/darf/muss ich/man, ist/geht das, gibt es,
    ob, wie .. ich/man, ist/sind die/der/diese .. noch/ok/okay/normal/schlimm/gut, hilft ein/eine,
    bringt ein/eine, oder lieber, oder nicht, was passiert/bedeutet`,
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
    can i still, just curious/wondering/want/checking, out of interest, for future`,
  de: `ab wann, wann kann/darf/soll/sollte/muss/fängt/fangen/kommt/kommen/hört/ist/wird,
    wie viel/viele/oft/lange/lang, wieviel,
    wie kann/bekomme/kriege/gewöhne/bringe/geht/funktioniert, welche, welcher, welches, welchen,
    besten, beste, tipps, tipp, ideen, tricks, empfehl*, lohnt, sinnvoll,
    darf/dürfen ich/wir/man/er/sie, braucht man, brauche/brauchen ich/wir, was hilft, warum,
    genug, phase, schub, bereit, was brauche/brauchen, wollte .. fragen/wissen, reicht das,
    wie mache/macht, nur wissen, nur neugierig, aus interesse`,
});

export const askingIfNormal = state({
  en: `is that/this/it .. normal/common/ok/okay/typical, normal for/at,
    just teething/wind/hormones, normal, typical`,
  de: 'ist das/es .. normal/üblich/ok/okay, normal in/für/mit, normal',
});

export const habit = words({
  en: `always, often, sometimes, whenever, every night/day/evening/morning, lately, recently,
    these days, for weeks/months, loves, likes, hates, learning, learnt, discovered`,
  de: `oft, manchmal, meistens, jeden abend/tag/morgen, jede nacht, abends, neuerdings,
    in letzter zeit, seit wochen/monaten/kurzem, liebt, mag, hasst, gern, gerne, lernt, entdeckt`,
});

export const dailyLife = words({
  en: `nap, naps, routine, bedtime, regression, schedule, wean*, solids, recipe*, snack*,
    teething, tooth, dummy, toy, toys, nursery, childminder, holiday, travel*, flight, buy,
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
    wakes himself/herself, blocked duct, engorge*, starting food/solids, carpal, folic,
    first/new/milk teeth, clingy, velcro, thumb, cabbage, varicose, veiny, restless legs`,
  de: `*schläfchen, mittagsschlaf, tagschlaf, routine, *ritual, einschlaf*, durchschlaf*, beikost,
    *brei, rezept*, snack*, zahn*, schnuller, spielzeug*, kita, krippe, urlaub, reise*, flug,
    kaufen, marke, tog, schlafsack, puck*, krabbel*, meilenstein*, wörter, wutanf*, töpfchen,
    *pumpen, abstill*, milchmenge, sterilis*, *kurs, namen, elterngeld, elternzeit, kliniktasche,
    sport, yoga, haare, *nägel, *creme, tragetuch, bauchlage, lol, haha, süß, schluckauf,
    blähung*, pups*, spielen, spielplatz, zoo, geburtstag, weihnacht*, geschenk*, buch, bücher,
    brustwarze*, hämorr*, rückenschmerzen, neurodermitis, *akne, milchschorf, schlaftraining,
    wachphase*, wachfenster, cluster*, bäuerchen, sauger*, fingerfood, familienkost, schuhe,
    kleidung, anziehen, bh, krabbeldecke, brabbel*, sprechen, bildschirm*, geschwister*, besuch,
    arbeit*, mutterschutz, geburtsplan, pda, ultraschall, perzentile*, schwimmen, putzen,
    dehnungsstreifen, gelüste, koffein, folsäure, verhütung, beckenboden, rückbildung*,
    kühlschrank, einfrieren, wäsche, feuchttücher, eingewöhnung, sodbrennen, übelkeit,
    verstopfung, schnarch*, schnupfen, niest, wadenkrämpfe, vitamin d, becher, milchspendereflex,
    reflux, milchstau, karpal*, zähneputzen, zähnchen, erste* zähne, anhänglich, daumen,
    krampfader*`,
});

export const generalAdvice = words({
  en: `your, most/many/some babies/women/parents/children/toddlers/newborns,
    is/are common/harmless`,
  de: 'dein, deine, deinem, deiner, viele/meisten/manche babys/frauen/kinder',
});

export const everydayQuestion = any(askingToLearn, dailyLife, generalAdvice, seemsWell);

export const minorComplaint = words({
  en: `flat spot/head, sticky/gunky/goopy/watery .. eye/eyes, red/rosy/flushed cheeks,
    dry/rough/flaky skin/patches, creases, milk spots, latch on, lump in my breast,
    spits/spit up after, sprays, night sweats, comfy, in the ribs, elastic,
    when hes/shes cross/angry/frustrated/tired, on his/her front, feeling sick, no pain, clicking,
    bald patch, ear wax, tongue tie, mosquito*, grazed, seems to love/like, keep checking,
    listen* to`,
  de: `platte*/flache* hinterkopf, verklebt*, rote bäckchen/backen/wangen,
    trockene/raue haut/stellen, pickelchen, harte stelle, ohrenschmalz, zungenband*, mückenstich*,
    schürfwunde, lieblingsseite, keine schmerzen, in die rippen,
    schaue/kontrolliere ständig/dauernd`,
});
