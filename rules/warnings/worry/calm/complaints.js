// Small troubles that sound bodily and are part of most families' weeks.
import {
  any,
  close,
  followedBy,
  near,
  ofChild,
  ofMother,
  only,
  state,
  words,
} from '../../concepts.js';
import * as body from '../../words/body.js';
import { colourfulFood, meal } from '../../words/everyday.js';
import { fever, temperatureWithinLimits } from '../../words/fever.js';
import { mayBePregnant } from '../../words/stages.js';
import { blood, pain, vomit } from '../../words/states.js';

const usualStool = words({
  en: `green*, yellow*, brown*, orange, mustard*, khaki, hard, firm, soft, loud, smelly, strain*,
    days, korma, seedy, seeds, peanut butter, playdough`,
  de: `grün*, *gelb, gelb*, *braun, braun*, orange, hart*, fest*, weich*, stinkt, drückt, tage,
    tagen, körnchen, senf*`,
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
  en: 'cold, cool, chilly, sweaty, peeling, dry, flaky, flaking',
  de: 'kalt*, kühl*, schwitzig*, schuppt, trocken*, schält, pellt',
});

const wristsOrAnkles = words({ en: 'wrists, ankles', de: 'handgelenken, knöcheln' });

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

const noddingOff = words({
  de: 'fallen .. die augen zu, fallen beim .. die augen zu',
});

const cordStump = words({ en: 'cord, stump', de: 'nabel*' });
const aTrace = words({ en: 'dried, tiny, speck', de: '*getrocknet*, winzig*, krust*' });

const readyToStop = words({
  en: 'dont want to pump/breastfeed/nurse/express',
  de: 'nicht mehr stillen/abpumpen/pumpen/kochen/tragen/hören',
});

const inTheNappy = any(body.stool, body.nappy);
const meconium = words({
  en: 'meconium, first nappy/poo, transitional, from black to',
  de: 'mekonium, kindspech, übergangsstuhl, erste* windel*, von schwarz zu',
});
const firstDays = ({ oldestDays }) => oldestDays !== null && oldestDays <= 5;
const harmlessMark = words({
  en: `stork/strawberry/birth mark*, birthmark*, marks from .. socks/nappy/elastic, linea,
    dark line`,
  de: 'storchenbiss, blutschwämmchen, abdrücke, linea',
});
const bruiseOrGraze = words({ en: 'bruis*, graze*, scrape*', de: 'blaue* fleck*, *schürf*' });
const shins = words({ en: 'shin, shins, knee, knees', de: 'schienbein*, knie, knien' });
const canWalk = ({ ageDays }) => ageDays > 365;
const kicks = words({ en: 'kicks me/my, kicking me/my', de: 'tritt mich/mir, tritt .. kräftig' });
const tantrumOver = words({
  en: 'wrong colour/color cup/plate/bowl/spoon/socks, because his/her/the toast/banana/biscuit/cup',
  de: 'becher/teller/löffel .. falsche farbe, weil der/die keks/banane/becher',
});

export const usualComplaint = any(
  close(body.stool, usualStool),
  near(inTheNappy, any(meal, colourfulFood)),
  only(firstDays, meconium),
  harmlessMark,
  only(canWalk, near(bruiseOrGraze, shins)),
  only(mayBePregnant, kicks),
  tantrumOver,
  close(vomit, once),
  milkSpots,
  near(close(blood, aTrace), cordStump),
  noddingOff,
  readyToStop,
  temperatureWithinLimits,
  followedBy(any(blood, fever), isOver, 4),
  ofMother(close(blood, gumsOrNose)),
  close(pain, achingParts),
  ofChild(close(any(body.handsOrFeet, wristsOrAnkles), coolOrFlaky)),
  close(nappyArea, chafed),
  near(outOfBreath, exertion),
);
