// Small troubles that sound bodily and are part of most families' weeks.
import { any, close, followedBy, near, ofChild, ofMother, state, words } from '../../concepts.js';
import * as body from '../../words/body.js';
import { fever, temperatureWithinLimits } from '../../words/fever.js';
import { blood, pain, vomit } from '../../words/states.js';

const usualStool = words({
  en: `green*, yellow*, brown*, orange, mustard*, khaki, hard, firm, soft, loud, smelly, strain*,
    days`,
  de: `grün*, *gelb, gelb*, *braun, braun*, orange, hart*, fest*, weich*, stinkt, drückt, tage,
    tagen`,
});

const once = words({ en: 'once, a little, a bit, mouthful', de: 'einmal, bisschen, schluck' });

const gumsOrNose = words({
  en: 'gums, nose, nosebleed*, piles',
  de: 'zahnfleisch*, nase, nasenbluten, hämorr*',
});

const achingParts = words({
  en: `my/lower back, hip, hips, pelvis, wrist, wrists, nipple*, boobs, gums, tailbone, feet,
    leg cramps`,
  de: `rücken, hüfte*, becken, handgelenk*, brustwarze*, zahnfleisch, steißbein, füße,
    rückenschmerz*, wadenkrämpfe`,
});

const coolOrFlaky = words({
  en: 'cold, cool, chilly, sweaty, peeling, dry',
  de: 'kalt*, kühl*, schwitzig*, schuppt, trocken*',
});

const nappyArea = words({ en: 'bum, bottom, cheeks, chin', de: 'po, popo, wangen, backen, kinn' });
const chafed = words({ en: 'red, pink, sore, raw, rash, spots', de: 'rot*, wund*, gerötet' });

const outOfBreath = words({ en: 'out of breath, puffed', de: 'außer atem/puste' });
const exertion = words({ en: 'stairs, hill*, uphill', de: '*treppe*, bergauf' });

const isOver = state({
  en: 'stopped, lighter, finished, settled, is/nearly/all/now gone, turned/gone brown/light/pink',
  de: 'vorbei, weg, aufgehört, weniger',
});

const milkSpots = words({
  en: 'white/milk spots/dots/bumps/pimples',
  de: 'weiße* pünktchen/punkte/pickel*',
});

const noddingOff = words({ de: 'fallen .. die augen zu' });

const cordStump = words({ en: 'cord, stump', de: 'nabel*' });
const aTrace = words({ en: 'dried, tiny, speck', de: '*getrocknet*, winzig*, krust*' });

const readyToStop = words({
  en: 'dont want to pump/breastfeed/nurse/express',
  de: 'nicht mehr stillen/abpumpen/pumpen/kochen/tragen/hören',
});

export const usualComplaint = any(
  close(body.stool, usualStool),
  close(vomit, once),
  milkSpots,
  near(close(blood, aTrace), cordStump),
  noddingOff,
  readyToStop,
  temperatureWithinLimits,
  followedBy(any(blood, fever), isOver, 4),
  ofMother(close(blood, gumsOrNose)),
  close(pain, achingParts),
  ofChild(close(body.handsOrFeet, coolOrFlaky)),
  close(nappyArea, chafed),
  near(outOfBreath, exertion),
);
