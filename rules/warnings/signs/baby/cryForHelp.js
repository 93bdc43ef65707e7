// Someone who asks for an ambulance, is reviving a child, or can type no more than a word.
import { alone, any, near, only, state, unless, without, words } from '../../concepts.js';
import { longAgo } from '../../words/everyday.js';
import { inQuestion } from '../../words/stages.js';

const needsAmbulance = state({
  en: `i/we need an/the ambulance, need/get/send an ambulance, waiting for .. ambulance,
    ambulance .. coming/way, called/rang 999/112/911, no heartbeat/pulse, heart .. stopped,
    baby/he/she/son/daughter is dead/dying, think hes/shes dead/dying,
    cant find my child/son/daughter/toddler, my child/son/daughter/toddler/baby has gone missing,
    my child/son/daughter/toddler went missing`,
  de: `brauche/brauchen .. krankenwagen/notarzt/rettung*,
    warte/warten auf .. krankenwagen/notarzt/rettung*, krankenwagen/notarzt .. gerufen/unterwegs,
    kein/keinen herzschlag/puls, herz .. schlägt nicht, herzstillstand,
    baby/er/sie/sohn/tochter stirbt, baby/er/sie/sohn/tochter ist tot,
    finde mein/meine/meinen kind/sohn/tochter nicht`,
});

const notNow = words({
  en: 'when do/would/should/to, dying for/to/of, dead tired/cute/set/keen/easy/happy, scan',
  de: 'wann, ultraschall',
});

const alarm = words({
  en: `emergency, ambulance, sos, 999, 112, help my baby, please help, help me please, cpr,
    resuscitat*, sepsis, meningitis, child/son/daughter/toddler is missing`,
  de: `notfall, notarzt, notruf, krankenwagen, rettung*, 112, hilfe mein baby/kind,
    bitte helfen/helft, sepsis, meningitis`,
});

const reviving = words({
  en: 'cpr, resuscitat*, compressions',
  de: 'herzdruckmassage, herzmassage',
});

const rightAway = words({ en: 'now, quick, quickly, hurry, please', de: 'jetzt, schnell, sofort' });

const asATopic = words({
  en: `class, classes, course, learn*, jab*, vaccin*, contracepti*, section, caesarean, kit, bag,
    ml, signs`,
  de: '*kurs, lernen, *impf*, ml, anzeichen',
});

export const signs = [
  {
    sign: 'cryForHelp',
    help: 'ambulance',
    anyone: true,
    when: [
      // In a diary, these words may tell of a loss.
      only(inQuestion, unless(needsAmbulance, any(notNow, longAgo), 3)),
      without(any(alone(alarm), near(reviving, rightAway)), asATopic),
    ],
  },
];
