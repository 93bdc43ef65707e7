// Signs that are no emergency in themselves, but that a doctor should hear of without delay.
import { close, ofChild, only, state, words } from '../../concepts.js';
import { underOneYear } from '../../words/stages.js';

const whitePupil = close(
  words({ en: 'pupil, pupils', de: 'pupille*' }),
  state({ en: 'white, cloudy', de: 'weiß*, trüb*' }),
);

const lostSkill = state({
  en: 'stopped using/saying .. words, stopped talking/walking, lost/losing .. words/skills',
  de: 'er/sie spricht/läuft .. nicht mehr, sprechen/laufen/wörter verlernt',
});

const barkingCough = state({ en: 'barking/barky cough', de: 'bellende* husten' });

const sunburn = state({ en: 'has/got/is/hes/shes .. sunburn*', de: 'hat .. sonnenbrand' });

export const signs = [
  {
    sign: 'notToWait',
    help: 'urgent',
    when: [ofChild(whitePupil, lostSkill, barkingCough, only(underOneYear, sunburn))],
  },
];
