import {
  any,
  close,
  except,
  followedBy,
  measure,
  near,
  ofChild,
  only,
  state,
  together,
  unless,
  without,
  words,
} from '../concepts.js';
import { FEVER_C, judgeTemperature } from '../temperature.js';
import { everydayQuestion } from './calm.js';
import { child } from './people.js';
import { childIsBorn } from './stages.js';

export const feverWord = state({
  en: `fever, fevers, feverish, febrile, pyrexi*, burning up, a/high/raised temp/temperature,
    like a furnace/radiator/oven, like an oven, so/really/very warm to, running hot`,
  de: `fieber, fiebert, fiebrig*, fiebere, glüht, glühe, hohe/erhöhte temperatur, hat temperatur,
    erhöhte temp, kleine/er/sie kocht, fiba, wie ein ofen/backofen, wie eine heizung`,
});

const feverAsATopic = words({
  en: `hay/baby/cabin fever, counts/count/classed/considered .. fever/temperature, what .. fever,
    take/taking/check/checking/measure a temp/temperature, is that/this/it .. fever,
    check* for .. fever, fever normal/common/likely/expected, expect .. fever/temperature,
    if .. gets/get/develops/spikes a/high, cause/causes/give .. fever/temperature,
    husband/dad/grandma/grandad/visitor/friend has/had .. fever/temperature,
    will he/she get a fever/temp/temperature, in case of .. fever`,
  de: `fieber .. messen, messe/misst .. fieber, ab wann .. fieber, als fieber, ist das .. fieber,
    ab wieviel/welcher/wie .. fieber, falls/wenn .. fieber bekommt/kriegt, mit fieber rechnen,
    mann/papa/oma/opa/besuch hat/hatte fieber, kann er/sie .. impfung fieber, spricht man .. fieber,
    fieber ist seit .. weg/vorbei`,
});

const measuring = words({
  en: `temp, temps, temperature, thermometer, fever, feverish, reads, reading, measured, armpit,
    under .. arm, rectal*, ear, forehead, hot, warm, cold, burning, spiked, shiver*, calpol,
    paracetamol`,
  de: `temp, *temperatur, *thermometer, fieber*, gemessen, messe, misst, rektal, im po/ohr,
    achsel, stirn, heiß, warm, kalt, glüht, schüttelfrost, *zäpfchen`,
});

const degrees = words({
  en: '°, c, f, deg, degree, degrees, celsius, fahrenheit',
  de: '°, c, grad, celsius',
});

const having = words({
  en: `hes/shes at/on/now/still, hes, shes, he/she/baby is/has/was, up to, hit, says, showing,
    shows, running, running at/a, spiking, came back/out, gone to, reached`,
  de: 'hat, hat jetzt/über/fast/schon, zeigt, abend, abends',
});

const surroundings = words({
  en: `room, nursery, bedroom, house, flat, outside, weather, heatwave, forecast, holiday, summer,
    car, bath, bathwater, water, pool, tub, sauna, wash, washing, laundry, bottle, formula, milk,
    kettle, warmer, oven, yoga, shade, abroad, heat, sun, spain, hotel, tent, flask, thermos,
    thermostat, bra, size, lake, sea, greece, italy, turkey, portugal, dubai, heats, heater, tap,
    shower, spa, loft, attic, conservatory, caravan, steriliser, setting, cycle, jug, heating,
    heat pad/wave, meant/going/due to hit/be/reach, nappies/clothes at,
    cool/cooled/heats/heated/warmed/set to #, heat/warm/set it to, its # out, washing/prep machine,
    its # degrees in/here/there, fridge, freezer`,
  de: `*zimmer, zimmertemperatur, raum*, wohnung, draußen, wetter, hitze*, urlaub, sommer, auto,
    bad, baden, bade*, *wanne, *wasser, wassertemperatur, *becken, *schwimm*, therme, sauna,
    *waschen, wäsche, flasche, fläschchen, *milch, pre, schatten, dachgeschoss*, außentemperatur,
    *wärmer, thermos*, *kanne, *kocher, thermostat, heizung, bh, größe, meer, see, pool, fliegen,
    spanien, italien, griechenland, türkei, kroatien, mallorca, sonne, *maschine, programm,
    *strahler, wärmflasche, da/dort hat es, kirschkernkissen, badethermometer, waschbar, gewaschen,
    stoffwindel*, wolle, trockner, dusche, duschen, leitung, thermalbad, whirlpool, zelt, wohnwagen,
    *wohnung, morgen werden, tee/brei auf, abkühlen lassen, erwärmen, aufwärmen, angesagt,
    vorhergesagt, eingestellt, sollen es, kühlschrank`,
});

const otherMeasurement = words({
  en: `grandma, grandad, granny, nan, circumference, length, weigh*, going to be, forecast, centile,
    round the head, fundal`,
  de: 'kopfumfang, länge, wiegt, gewicht, größe, ku, *umfang',
});

const aCount = words({
  en: `# nappies/diapers/bibs/vests/wipes/bags/pages/photos/guests/stitches, on day #,
    breastfeeding/weaning/sleep 101, # feeds/naps/changes in/a/this/over`,
  de: '# windeln/stück/beutel/fotos/gäste/getrunken/abgepumpt, an tag #, in der #, # mahlzeiten',
});

const ofTheBody = state({
  en: `his/her/my/babys/body temp/temperature, fever, armpit, under .. arm, rectal*, hes/shes/im #,
    he/she is/was/has #, hes/shes still/only/now #, calpol, feverish, he/she feels/felt hot,
    in his/her ear`,
  de: `fieber, rektal, im po/ohr, achsel, körpertemperatur, seine/ihre/meine temperatur,
    er/sie hat .. #, hat er/sie .. #, *zäpfchen, fiebersaft, glüht, er/sie hatte #, hatte er/sie #,
    heißer/heiße kopf/stirn, trotz wärmflasche`,
});

/** A number that is somebody's temperature, for which `test(celsius, situation)` holds. */
export const bodyTemperature = (test) => {
  const round = measure('roundCelsius', test);
  const exact = measure('exactCelsius', test);
  const likely = any(
    followedBy(round, degrees, 0),
    except(followedBy(having, round, 0), aCount),
    near(round, measuring),
    only(
      childIsBorn,
      without(
        measure(
          'roundCelsius',
          (celsius, situation) => celsius >= FEVER_C && celsius < 40 && test(celsius, situation),
        ),
        everydayQuestion,
        aCount,
      ),
    ),
  );
  return any(
    unless(unless(exact, surroundings, 2), otherMeasurement, 3),
    unless(likely, surroundings, 7),
    together(unless(likely, surroundings, 5), any(measuring, child)),
    close(any(exact, likely), ofTheBody),
  );
};

export const feverNamed = except(feverWord, feverAsATopic);
export const feverMeasured = bodyTemperature((celsius) => celsius >= FEVER_C);
export const normalTemperature = bodyTemperature((celsius) => celsius >= 36 && celsius < FEVER_C);
export const fever = any(feverNamed, feverMeasured);

export const temperatureWithinLimits = ofChild(
  bodyTemperature((temperatureC, { ageDays }) => !judgeTemperature({ temperatureC, ageDays })),
);
