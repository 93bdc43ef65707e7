import { any, close, followedBy, measure, state, unless, words } from '../concepts.js';

export const child = words({
  en: `he, she, hes, shes, his, her, him, baby, babys, babies, bub, bubba, son, sons, daughter,
    daughters, toddler, toddlers, child, newborn, newborns, little one/man/girl/boy, lo, boy, girl,
    twin, day/week/month/year old, rectal*`,
  de: `er, sie, ihn, ihm, ihr, ihre, ihren, ihrem, ihrer, seine, seinen, seinem, seiner, baby, babys,
    sohn, tochter, kind, der/die/dem/mein/meine/unser/unsere kleine/kleiner/kleinen, maus, zwerg,
    säugling, neugeboren*, rektal, im po, hab/habe .. gemessen`,
});

/** Words by which a mother speaks of her own body, or a partner of hers. */
export const mother = words({
  en: `my, im, i am/feel/felt/keep/get/was/woke/went/started/passed/fainted/collapsed/fell/slipped,
    i/ive .. coughed/vomited/soaked/bled/lost/blacked/fainted, i have/had/got, ive got/had/been/gone,
    i cant/cannot/can .. breathe/breath/stand/walk/see/catch/lie/wee/pee, when i, myself, wife, wifes,
    girlfriend, stitches, lochia, c section, csection, caesarean, postpartum`,
  de: `mein, meine, meinem, meiner, meinen, mir, mich, ich hab/habe/hatte/bin/fühle/blute/sehe/friere,
    hab/habe/bin/bekomme/kriege/blute/sehe ich, ich bekomme/bekomm/kriege/krieg, bin, frau, freundin,
    partnerin, wochenfluss, wochenbett, kaiserschnitt*`,
});

export const newborn = words({
  en: `my/our newborn/newborns, new baby, newborn brother/sister/has/is, just gave/given birth,
    born today/yesterday, born this/last morning/night/week, a week/day/fortnight/month old, days old`,
  de: `mein/unser/das neugeborenes/neugeborene/neugeborener, neugeborene schwester, frisch entbunden,
    heute/gestern .. geboren/entbunden`,
});

export const pregnant = state({
  en: `im/am/is/shes .. pregnant/expecting, weeks/months/heavily/currently pregnant, pregnant wife/and,
    my bump`,
  de: 'bin/ist .. schwanger, hochschwanger, schwangere frau, ssw, schwangerschaftswoche',
});

const days = measure('days');
const span = any(days, measure('hours'));
const old = words({ en: 'old, olds, of age', de: 'alt, alte, alter, altes, alten, jung' });
const birth = words({
  en: 'born, gave birth, had the/my/our baby, delivered, postpartum, pp, after/since .. birth',
  de: 'geboren, entbunden, entbindung, nach/seit .. geburt/kaiserschnitt, auf der welt',
});
const bornAt = words({ en: 'at #', de: 'in der #' });

export const statedAge = any(followedBy(span, old, 0), unless(close(span, birth), bornAt, 0));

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
