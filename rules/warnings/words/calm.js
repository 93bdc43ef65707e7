// Words that hint at an everyday question. None of them can silence a clear sign.
import { any, words } from '../concepts.js';
import { partlyWell } from './states.js';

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

export const everydayQuestion = any(askingToLearn, dailyLife, generalAdvice, partlyWell);
