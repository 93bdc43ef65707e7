// A child who may have got at something, or been given the wrong dose.
import { any, close, near, ofChild } from '../concepts.js';
import { given } from '../signs/baby/overdose.js';
import { batteryOrMagnet } from '../signs/baby/poisoning.js';
import * as body from '../words/body.js';
import { medicine, poison } from '../words/substances.js';
import * as accident from './hints/accidents.js';
import { TELLING } from './telling.js';

const harmfulThing = any(poison, batteryOrMagnet);

const gotAtSomething = near(
  any(harmfulThing, medicine, accident.container),
  any(accident.takenIn, accident.discovery),
);

const doseGiven = ofChild(close(medicine, given));

export const poisoning = {
  sign: 'soundsLikePoisoning',
  subject: 'baby',
  help: 'poison',
  findings: [
    [harmfulThing, 3],
    [doseGiven, 1],
    [gotAtSomething, 6],
  ],
  hints: [
    [medicine, 2],
    [accident.takenIn, 3],
    [accident.discovery, 1],
    [any(body.lips, body.throat), 1],
    ...TELLING,
  ],
};
