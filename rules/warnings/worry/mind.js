// Despair, rage and loss of touch with reality, hinted at and not said outright.
import { any, close, followedBy, near, only, twice, wholeText } from '../concepts.js';
import { firstPerson } from '../signs/mother/selfHarm.js';
import { child } from '../words/people.js';
import { inDiary } from '../words/stages.js';
import { medicine } from '../words/substances.js';
import { nothingEveryday } from './calming.js';
import * as accident from './hints/accidents.js';
import { otherAdult } from './hints/coercion.js';
import * as mind from './hints/mind.js';
import * as telling from './hints/telling.js';
import { disbelieved, losingTouch } from './hints/unreality.js';

const mindOnDeath = near(mind.leavingLife, any(mind.innerUrge, mind.darkMood));

const mindOnRage = near(any(mind.rage, close(accident.mishap, child)), mind.innerUrge, firstPerson);

const mindOnHarm = near(mind.harmfulAct, any(mind.innerUrge, mind.darkMood, mind.rage));

const mindOnMeans = followedBy(
  mind.dwelling,
  any(mind.means, medicine, near(accident.hazard, child)),
  5,
);
const meansAtHand = near(
  mind.means,
  any(mind.readying, mind.harmfulAct, mind.leavingLife, mind.darkMood),
  firstPerson,
);

const atADangerousPlace = near(mind.dangerousPlace, mind.lingering, firstPerson);
const muchOfDeath = twice(mind.leavingLife);
const muchDespair = twice(mind.darkMood);
const muchUnreality = twice(losingTouch);

export const desperation = {
  sign: 'soundsDesperate',
  subject: 'mother',
  help: 'crisis',
  findings: [
    [mind.leavingLife, 6],
    [muchOfDeath, 3],
    [mind.darkMood, 3],
    [mindOnHarm, 3],
    [mindOnMeans, 3],
    [meansAtHand, 5],
    [atADangerousPlace, 3],
    [muchDespair, 2],
    [mindOnDeath, 3],
    [mindOnRage, 3],
  ],
  hints: [
    [mind.innerUrge, 2],
    [nothingEveryday, 2],
    [mind.rage, 2],
    [firstPerson, 3],
    [telling.fear, 2],
    [medicine, 2],
    // A diary may speak of grief and of low days.
    [only(inDiary, wholeText), -6],
  ],
};

export const unreality = {
  sign: 'soundsOutOfTouch',
  subject: 'mother',
  help: 'urgent',
  findings: [
    [losingTouch, 3],
    [muchUnreality, 6],
    [disbelieved, 4],
  ],
  hints: [
    [any(firstPerson, otherAdult), 3],
    [telling.changed, 1],
    [nothingEveryday, 1],
    [telling.fear, 1],
    [mind.leavingLife, 3],
  ],
};
