// Fear of another adult at home.
import { any, close, followedBy, near, twice, words } from '../concepts.js';
import { firstPerson } from '../signs/mother/selfHarm.js';
import { childActs } from '../signs/mother/violence.js';
import { bareReport, nothingEveryday } from './calming.js';
import * as accident from './hints/accidents.js';
import { coercion, otherAdult } from './hints/coercion.js';
import * as mind from './hints/mind.js';
import * as telling from './hints/telling.js';

const meOrMine = words({ en: 'me, us, my', de: 'mich, mir, uns, mein, meine, meinen' });
const he = words({ en: 'he, hes, hell, him', de: 'er, ihm' });

const coercedBySomeone = near(coercion, any(otherAdult, he), any(meOrMine, firstPerson));

const muchCoercion = twice(coercion);
const ragingAdult = followedBy(otherAdult, mind.rage, 6);
const hurtBySomeone = close(followedBy(otherAdult, accident.mishap, 6), meOrMine);

export const dangerAtHome = {
  sign: 'soundsUnsafeAtHome',
  subject: 'mother',
  help: 'violence',
  findings: [
    [coercedBySomeone, 7],
    [ragingAdult, 3],
    [hurtBySomeone, 4],
  ],
  hints: [
    [bareReport, 1],
    [muchCoercion, 4],
    [childActs, -3],
    [nothingEveryday, 2],
    [otherAdult, 2],
    [mind.rage, 2],
    [accident.mishap, 2],
    [telling.fear, 2],
    [mind.leavingLife, 2],
  ],
};
