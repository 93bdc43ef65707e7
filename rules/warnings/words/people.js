import {
  any,
  close,
  except,
  followedBy,
  measure,
  state,
  unless,
  within,
  words,
} from '../concepts.js';

export const child = words({
  en: `he, she, hes, shes, his, her, him, baby, babys, babies, bub, bubba, son, sons, daughter,
    daughters, toddler, toddlers, child, newborn, newborns, little one/man/girl/boy, lo, boy,
    girl, twin, day/week/month/year old, rectal*, niece, nephew, grandson, granddaughter, brother,
    sister`,
  de: `er, sie, ihn, ihm, ihr, ihre, ihren, ihrem, ihrer, seine, seinen, seinem, seiner, baby,
    babys, sohn, tochter, kind, der/die/dem/mein/meine/unser/unsere kleine/kleiner/kleinen, maus,
    zwerg, säugling, neugeboren*, rektal, im po, hab/habe .. gemessen, nichte, neffe, enkel*,
    bruder, schwester`,
});

const herself = words({
  en: `im, i am/feel/felt/keep/get/woke/went/started/passed/fainted/collapsed/fell/slipped/see/took,
    i/ive .. coughed/vomited/soaked/bled/blacked/fainted, i have/had/got,
    ive got/had/been/gone/taken,
    i cant/cannot/can .. breathe/breath/stand/walk/see/catch/lie/wee/pee/keep,
    when i breathe/stand/walk, myself, wife, wifes, girlfriend, stitches, lochia, c section,
    csection, caesarean, postpartum,
    my .. temp/temperature/fever/head/headache/vision/eyes/face/chest/heart/ribs/belly/tummy/
    stomach/bump/leg/legs/calf/ankles/feet/hands/fingers/breast/breasts/boob/scar/wound/bleeding/
    discharge/pad/skin/wee, my jeans/trousers/knickers/pants/underwear, out of me,
    my sight/womb/uterus/lochia/bp/pressure/throat/lips/tongue, ive thrown, i threw up,
    pulled a muscle, i cant/cannot pass`,
  de: `mir ist/wird/war/tut/geht, ist/wird/war/tut mir,
    ich hab/habe/hatte/bin/fühle/blute/sehe/friere, hab/habe/bin/bekomme/kriege/blute/sehe ich,
    bekomme, kriege, bin, fühle, sehe, blute, friere, hab/habe seit/fieber/schüttelfrost/starke,
    frau, freundin, partnerin, wochenfluss, wochenbett, kaiserschnitt*, dammnaht, milchstau,
    mein/meine/meinem/meiner/meinen .. temperatur/fieber/kopf/augen/gesicht/brust/herz/*bauch/bein/
    beine/wade/füße/hände/finger/*narbe/*naht/blutung/haut/urin, krieg, bekomm,
    hab/habe selber/selbst, ich selber/selbst, aus mir, mich schüttelt/friert, blutung ist`,
});

// "I'm worried" and "I have checked" say nothing about whose body is meant.
const asOnlooker = words({
  en: `im/am/feel .. worried/scared/panicking/terrified/frightened/sure/wondering/concerned/
    freaking/alone, have/had/ive .. checked/measured/noticed/tried/given/question`,
  de: `hab/habe .. angst/gemessen/bemerkt/frage/panik/gefühl, hab/habe ihn/ihm/ihr/sie,
    bin .. unsicher/sicher/besorgt/allein/verzweifelt, bekomme/kriege/krieg/bekomm ihn/sie`,
});

/** Words by which a mother speaks of her own body, or a partner of hers. */
export const mother = except(herself, any(asOnlooker, child));

export const bornChild = words({
  en: 'toddler, my/our son/daughter/eldest/oldest/child/kid, niece, nephew, year old',
  de: `kleinkind, mein/unser/meine/unsere sohn/tochter/großer/große, nichte, neffe,
    *jährige/*jähriger`,
});

export const newborn = words({
  en: `my/our newborn/newborns, new baby, newborn brother/sister/has/is, just gave/given birth,
    born today/yesterday, born this/last morning/night/week, a week/day/fortnight/month old,
    days old, baby brother/sister, the newborn, a newborn, new arrival,
    just had a/the/my/our baby, born on monday/tuesday/wednesday/thursday/friday/saturday/sunday,
    born last monday/tuesday/wednesday/thursday/friday/saturday/sunday`,
  de: `mein/unser/das neugeborenes/neugeborene/neugeborener, neugeborene schwester,
    frisch entbunden, heute/gestern .. geboren/entbunden, geschwisterchen, neugeborenes,
    letzte*/am/vorgestern/gestern .. zur welt, letzte*/am/vorgestern .. geboren/entbunden,
    baby/kind ist .. gekommen`,
});

export const pregnant = state({
  en: `im/am/is/shes .. pregnant/expecting, weeks/months/heavily/currently pregnant,
    pregnant wife/and, my bump, my waters`,
  de: `bin/ist .. schwanger, hochschwanger, schwangere frau, ssw, schwangerschaftswoche,
    fruchtblase, kindsbewegung*`,
});

const days = measure('days');
const span = any(days, measure('hours'));
const old = words({ en: 'old, olds, of age', de: 'alt, alte, alter, altes, alten, jung' });
const birth = words({
  en: `born, gave birth, had the/my/our baby, delivered, postpartum, pp, after/since .. birth,
    arrived, came home`,
  de: 'geboren, entbunden, entbindung, nach/seit .. geburt/kaiserschnitt, auf der welt, zur welt',
});
const bornAt = words({ en: 'at #', de: 'in der #' });

const childIs = words({
  en: `who/he/she/baby/son/daughter/brother/sister/niece/nephew/twins/youngest/one is/are, whos,
    hes, shes, babys, aged, my`,
  de: `er/sie/baby/sohn/tochter/bruder/schwester/nichte/neffe/kleine/zwillinge ist/sind,
    ist/sind erst/jetzt/gerade, der/die ist`,
});
const timeSpan = words({
  en: `been, had, gone, for, into, in, late, early, overdue, behind, ahead, without, after,
    pregnant, check, jabs`,
  de: 'seit, schon, nach, vor, zu, ohne, über, krank',
});

export const statedAge = any(
  unless(followedBy(childIs, days, 1), timeSpan, 1),
  followedBy(span, old, 0),
  unless(
    within(
      2,
      days,
      words({
        en: 'baby, newborn, youngest, son, daughter, niece, nephew, brother, sister, twins',
        de: 'baby, säugling, jüngste*, sohn, tochter, nichte, neffe, bruder, schwester, zwillinge',
      }),
    ),
    timeSpan,
    1,
  ),
  except(close(span, birth), bornAt),
);

const along = words({ en: 'pregnant, preg, gone, along, gestation', de: 'schwanger' });
const weekOfPregnancy = words({ de: 'ssw, schwangerschaftswoche' });
const iAm = words({ en: 'im, i am, im/am only' });

export const statedWeek = unless(
  any(
    measure('gestation'),
    followedBy(days, along, 0),
    followedBy(iAm, days, 0),
    close(weekOfPregnancy, measure('number')),
  ),
  any(birth, words({ en: 'post, postnatal, into, in', de: 'kam' })),
  2,
);
