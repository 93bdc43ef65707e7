import {
  any,
  close,
  followedBy,
  measure,
  near,
  ofChild,
  only,
  state,
  together,
  unless,
  within,
  without,
  words,
} from '../../concepts.js';
import { judgeTemperature } from '../../temperature.js';
import * as body from '../../words/body.js';
import { not, worsening } from '../../words/degree.js';
import { belongings, longAgo } from '../../words/everyday.js';
import {
  bodyTemperature,
  fever,
  feverMeasured,
  feverNamed,
  normalTemperature,
} from '../../words/fever.js';
import { childIsBorn, underSixMonths, underThreeMonths } from '../../words/stages.js';
import {
  foul,
  hot,
  red,
  seemsWell,
  shivering,
  sleepy,
  swollen,
  vomit,
} from '../../words/states.js';

const judgedAs = (sign, help) =>
  ofChild(
    bodyTemperature((temperatureC, { ageDays }) => {
      const verdict = judgeTemperature({ temperatureC, ageDays });
      return verdict?.sign === sign && verdict.help === help;
    }),
  );

const feels = words({
  en: 'feels, felt, feeling, to touch, to the touch, hes, shes, he/she/baby is, forehead',
  de: 'fühlt, anfühlt, er/sie/baby ist, ist er/sie, stirn',
});
const askingAboutClothes = words({
  en: `if/whether .. hot/cold, too hot/cold, tog, weather, heatwave, outside, a/his/her/this cold,
    of cold`,
  de: 'ob .. heiß/kalt, zu heiß/kalt, tog, wetter, draußen',
});

const high = state({
  en: 'high, very/really hot, burning up, raging, soaring, climbing',
  de: 'hoch, hohes, hohem, hohe, glüht, steigt',
});
const notComingDown = words({
  en: 'wont/not/isnt/doesnt/cant/hasnt .. down/budge/break/budging/dropping',
  de: 'geht/sinkt .. nicht, nicht .. runter/senken',
});
const pointInTime = words({ en: 'old, ago, jabs, after, vaccin*', de: 'alt, vor, nach' });
const fiveDays = any(
  unless(
    measure('days', (days) => days >= 5 && days <= 21),
    pointInTime,
    1,
  ),
  words({
    en: `day 5/6/7/8/five/six/seven, 5/6/7 th day, for/over/nearly/almost a week, all week,
      whole week, a week now, since last week/weekend,
      since monday/tuesday/wednesday/thursday/friday/saturday/sunday,
      since last monday/tuesday/wednesday/thursday/friday/saturday/sunday`,
    de: `tag 5/6/7/8/fünf/sechs/sieben, seit letzter woche, ganze woche, seit tagen, seit letztem,
      seit montag/dienstag/mittwoch/donnerstag/freitag/samstag/sonntag`,
  }),
);

const cold = state({
  en: 'cold, freezing, icy, like ice, frozen, chilled',
  de: 'kalt, kalte, kalter, kalten, eiskalt*, kühl, ausgekühlt',
});
const trunk = any(body.chest, body.belly, body.skin, body.neck, words({ de: 'brust' }));

export const rash = state({
  en: `rash, rashes, spot, spots, dot, dots, marks, blotch*, speck*, pinprick*, pin prick*,
    patches, freckle*, bruises, glass/tumbler test`,
  de: `*ausschlag, fleck, *flecken, fleckchen, *punkte, *pünktchen, punkten, stippchen, sprenkel,
    glastest, glasprobe`,
});
const pressing = words({
  en: 'press*, push*, glass, tumbler, stretch the, jar, clear cup/plastic, finger on, thumb on',
  de: '*drück*, druck, glas, *glas, glastest, daumen drauf, finger drauf',
});
const fading = words({
  en: `fade*, fading, didnt/doesnt/dont go, blanch*, disappear*, vanish*,
    go/going/goes away/white/pale, change*, lighten`,
  de: '*blass*, verschwind*, weg, wegdrück*, weggeh*, heller',
});
const staying = words({
  en: 'stay*, still see/there/visible/show*/red, remain*, show* through, fail*',
  de: 'bleib*, blieb*, sichtbar, trotzdem, noch da, noch zu sehen, immer noch',
});
const bloodColoured = state({
  en: `purple, purplish, dark/deep/blood red, like .. bruis*, bruise like, pinprick*, pin prick*,
    blood spots, like .. biro/pen/ink, wine, maroon, black, bruisy,
    dark patches/spots/blotches/dots, burgundy, claret, crimson, flea bites, blood blisters,
    reddish purple, violet`,
  de: `lila*, violett*, dunkelrot*, blutrot*, blaurot*, weinrot*, purpur*, stecknadel*,
    nadelstich*, wie .. blutergüsse/bluterguss/flohstiche, wie .. blaue flecken,
    dunkle flecken/punkte, bordeaux*, flohstich*, rotbraun*, bläulich*`,
});
const lifelongMarks = words({
  en: 'birthmark*, stretch marks, since birth, born with, mongolian, stain*',
  de: 'muttermal, storchenbiss, seit .. geburt, dehnungsstreifen, mongolenfleck',
});

const navel = words({
  en: 'cord, stump, belly/tummy button, bellybutton, navel, umbilic*',
  de: '*nabel, nabelstumpf, nabelrest, nabelschnurrest',
});
const pus = state({ en: 'pus, infected, oozing, gunk*', de: 'eiter*, eitrig*, vereitert' });

const faded = state({
  en: 'fade, fades, faded, disappear*, vanish*, blanch*, goes/go/went white/away/pale',
  de: 'verblass*, verschwind*, wegdrück*, geht/gehen weg',
});

const veryWarm = state({ en: 'so/really/very warm', de: 'ganz/sehr/so warm' });
const temperatureWord = words({ en: 'temp, temps, temperature, temperatures', de: 'temperatur' });
const otherTemperatures = words({
  en: 'room, bath, outside, nursery, fridge, milk, take, check*',
  de: '*zimmer, draußen, kühlschrank, *milch, messen',
});
const overheated = state({
  en: 'hot car, left .. in the car/sun, heatstroke, sunstroke, overheated',
  de: 'heißen auto, im auto vergessen/gelassen, prallen sonne, hitzschlag, sonnenstich, überhitzt',
});
const hypothermiaNamed = state({
  en: `hypotherm*, cant/wont/not/isnt .. warm/warming .. up, cant get him/her warm,
    temp/temperature is/seems/reads .. low, low temp/temperature and, says/reads lo`,
  de: 'unterkühl*, untertemperatur, wird/kriege/bekomme/krieg .. nicht .. warm',
});
const nonFadingNamed = state({
  en: `non blanch*/fading, nonblanch*, petechia*, purpura, purpuric, bleeding/blood under .. skin,
    fail* .. glass test`,
  de: 'petechie*, *einblutung*, nicht wegdrückbar*, blut* unter der haut',
});
const fades = words({ en: 'fade, fading, blanch*' });
const pressedOn = words({
  en: 'press*, glass test, tumbler, under a glass',
  de: 'draufdrück*, glastest, mit .. glas, drücke',
});
const didGlassTest = words({
  en: 'did/done/tried the glass/tumbler',
  de: 'glastest/glasprobe gemacht',
});
export const infectionSigns = [
  {
    sign: 'youngBabyFever',
    help: 'ambulance',
    when: [
      judgedAs('youngBabyFever', 'ambulance'),
      only(
        underThreeMonths,
        without(unless(ofChild(feverNamed), longAgo), normalTemperature),
        without(
          unless(ofChild(close(any(hot, veryWarm), feels)), askingAboutClothes, 3),
          normalTemperature,
        ),
      ),
    ],
  },
  {
    sign: 'fever',
    help: 'urgent',
    when: [
      judgedAs('fever', 'urgent'),
      only(
        underSixMonths,
        without(ofChild(close(feverNamed, high)), feverMeasured, normalTemperature),
      ),
      without(near(fever, notComingDown), seemsWell),
      near(any(fever, without(temperatureWord, otherTemperatures)), fiveDays),
      ofChild(together(fever, shivering)),
      together(overheated, any(sleepy, vomit, red, fever)),
    ],
  },
  {
    sign: 'lowTemperature',
    help: 'ambulance',
    when: [
      judgedAs('lowTemperature', 'ambulance'),
      hypothermiaNamed,
      only(
        childIsBorn,
        without(
          unless(
            ofChild(close(cold, any(trunk, feels))),
            any(askingAboutClothes, body.handsOrFeet, belongings),
            2,
          ),
          normalTemperature,
          seemsWell,
        ),
      ),
    ],
  },
  { sign: 'lowTemperature', help: 'urgent', when: [judgedAs('lowTemperature', 'urgent')] },
  {
    sign: 'nonFadingRash',
    help: 'ambulance',
    when: [
      nonFadingNamed,
      together(close(fading, not), pressing),
      followedBy(not, fades, 1),
      together(within(10, staying, pressing), rash),
      unless(
        within(4, rash, bloodColoured),
        any(lifelongMarks, belongings, body.stool, body.nappy),
        4,
      ),
      together(near(rash, worsening), fever),
      without(near(pressedOn, rash), faded, seemsWell),
      without(didGlassTest, faded, seemsWell),
    ],
  },
  {
    sign: 'infectedNavel',
    help: 'urgent',
    when: [
      together(near(navel, any(pus, foul)), any(red, swollen, hot)),
      near(navel, red, any(worsening, swollen, hot)),
    ],
  },
];
