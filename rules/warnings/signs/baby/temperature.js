// A fever judged by age and by how long it lasts, and a child who is too cold.
import {
  any,
  close,
  measure,
  near,
  ofChild,
  only,
  state,
  together,
  unless,
  without,
  words,
} from '../../concepts.js';
import { judgeTemperature } from '../../temperature.js';
import * as body from '../../words/body.js';
import { belongings, longAgo } from '../../words/everyday.js';
import {
  bodyTemperature,
  fever,
  feverMeasured,
  feverNamed,
  normalTemperature,
} from '../../words/fever.js';
import { childIsBorn, underSixMonths, underThreeMonths } from '../../words/stages.js';
import { hot, red, seemsWell, shivering, sleepy, vomit } from '../../words/states.js';

const judgedAs = (sign, help) =>
  ofChild(
    bodyTemperature((temperatureC, { ageDays }) => {
      const verdict = judgeTemperature({ temperatureC, ageDays });
      return verdict?.sign === sign && verdict.help === help;
    }),
  );

const veryWarm = state({ en: 'so/really/very warm', de: 'ganz/sehr/so warm' });

const feels = words({
  en: `feels, felt, feeling, to touch, to the touch, hes, shes, he/she/baby is, forehead,
    baby hot/cold`,
  de: 'fühlt, anfühlt, er/sie/baby ist, ist er/sie, stirn, baby heiß/kalt',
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

const temperatureWord = words({ en: 'temp, temps, temperature, temperatures', de: 'temperatur' });

const otherTemperatures = words({
  en: 'room, bath, outside, nursery, fridge, milk, take, check*',
  de: '*zimmer, draußen, kühlschrank, *milch, messen',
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
      since last monday/tuesday/wednesday/thursday/friday/saturday/sunday,
      started last week/weekend/monday/tuesday/wednesday/thursday/friday/saturday/sunday`,
    de: `tag 5/6/7/8/fünf/sechs/sieben, seit letzter woche, ganze woche, seit tagen, seit letztem,
      seit montag/dienstag/mittwoch/donnerstag/freitag/samstag/sonntag`,
  }),
);

const overheated = state({
  en: `hot car, left .. in the car/sun, heatstroke, sunstroke, overheated,
    forgot/locked .. in the car`,
  de: `heißen auto, im auto vergessen/gelassen, prallen sonne, hitzschlag, sonnenstich, überhitzt,
    im auto eingeschlossen/eingesperrt`,
});

const hypothermiaNamed = state({
  en: `hypotherm*, cant/wont/not/isnt .. warm/warming .. up, cant get him/her warm,
    temp/temperature is/seems/reads .. low, low temp/temperature and, says/reads lo`,
  de: 'unterkühl*, untertemperatur, wird/kriege/bekomme/krieg .. nicht .. warm',
});

const cold = state({
  en: 'cold, freezing, icy, like ice, frozen, chilled',
  de: 'kalt, kalte, kalter, kalten, eiskalt*, kühl, ausgekühlt',
});

const trunk = any(body.chest, body.belly, body.skin, body.neck, words({ de: 'brust' }));

const leftInCar = state({
  en: `left/forgot/locked him/her/baby/himself/herself in the/a .. car,
    left/forgot/locked the/my baby in .. car`,
  de: 'ihn/sie/baby/kind .. im .. auto vergessen/eingeschlossen/eingesperrt',
});

export const signs = [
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
      leftInCar,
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
];
