// A soft spot that bulges or sinks, a stiff neck, and dislike of light with a fever.
import {
  any,
  close,
  except,
  near,
  ofChild,
  state,
  together,
  without,
  words,
} from '../../concepts.js';
import * as body from '../../words/body.js';
import { everydayQuestion } from '../../words/calm.js';
import { fever } from '../../words/fever.js';
import { stiff } from './fits.js';

const crown = words({
  en: `fontanel*, soft spot/bit/part/patch, softspot, top of .. head, dip/dent/hollow in/on .. head,
    gap in .. skull, gap/hole/diamond .. skull/head, soft area/place/triangle/diamond,
    squishy bit/part/spot, where .. skull/bones .. closed/joined/meet, crown of .. head`,
  de: `*fontanelle*, weiche/weichen stelle, oben am/auf .. kopf, delle/kuhle am/im/auf .. kopf,
    lücke am/im .. schädel/kopf, weiche*/offene* lücke/punkt/teil/fleck, schädellücke, knochenlücke,
    schädeldecke, offene stelle am/auf .. kopf, lücke oben`,
});

const onTheScalp = words({
  en: 'hair/cap/flakes/scales/tuft on/at .. top',
  de: 'kopf .. schuppen/milchschorf/kopfgneis/haare',
});
export const softSpot = except(crown, onTheScalp);

const bulging = state({
  en: `bulg*, swollen, swelling, raised, tense, tight, dome*, puff*, protrud*,
    stick*/pok*/push*/pop*/stand* .. out/up, hard, egg, hill, lump, bump, balloon*, bigger,
    push*/stick*/swell* outward/outwards, firm`,
  de: `*gewölbt*, wölbt, *wölbung, gespannt*, prall*, *geschwollen,
    steht/tritt .. vor/hervor/raus/heraus/hoch, *beult, hart, hügel, ballon, beule`,
});

const sunken = state({
  en: `sunk*, sink*, caved, dipped, dips, dipping, dip, dent*, hollow, depressed, concave,
    gone in, indent*`,
  de: 'eingefallen*, eingesunken*, *delle, eingedellt, kuhle, mulde, vertieft, nach innen',
});

const meningitisNamed = state({
  en: `cant/wont .. bend/move/turn .. neck, think*/could/might/is .. meningitis/sepsis, photophobi*,
    has/got/like .. meningitis/sepsis, chin to/on .. chest`,
  de: `nackensteif*, genickstarre, lichtscheu, kopf .. nicht .. beugen,
    verdacht auf meningitis/sepsis, hirnhautentzündung, blutvergiftung,
    hat/ist .. meningitis/sepsis, kinn .. nicht .. brust`,
});

const light = words({ en: 'light, lights', de: 'licht, helligkeit' });

const shunning = state({
  en: `hurts, cant stand/bear, hates, scream*, cries, away from, flinch*, sensitive, hiding,
    bother*, yelp*`,
  de: 'weh, *trägt, schreit, weint, empfindlich, stört, weg',
});

const lightSensitive = words({ de: 'lichtempfindlich' });

const soreNeck = state({
  en: 'stiff, rigid, yelp*, lift his/her legs/head, neck',
  de: 'steif, nacken',
});

const herOwnNeck = words({ en: 'my neck, i have/get a stiff', de: 'mein nacken' });

export const signs = [
  { sign: 'bulgingSoftSpot', help: 'ambulance', when: [near(softSpot, bulging)] },
  { sign: 'sunkenSoftSpot', help: 'urgent', when: [near(softSpot, sunken)] },
  {
    sign: 'stiffNeck',
    help: 'ambulance',
    when: [
      except(ofChild(close(body.neck, stiff)), herOwnNeck),
      together(close(body.neck, stiff), fever),
      meningitisNamed,
      together(fever, any(near(light, shunning), near(body.neck, shunning), lightSensitive)),
      without(together(near(light, shunning), soreNeck), everydayQuestion),
    ],
  },
];
