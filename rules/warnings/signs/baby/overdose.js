// Too much of a medicine, or the wrong one.
import {
  any,
  close,
  followedBy,
  measure,
  near,
  orLess,
  orMore,
  state,
  together,
  twice,
  within,
  without,
  words,
} from '../../concepts.js';
import { medicine } from '../../words/substances.js';

const overdoseNamed = state({ en: 'overdos*, double dosed', de: 'überdosi*' });

const tooMuch = state({
  en: `too much/many/soon/early/often/strong, double, doubled, triple, twice, instead of, wrong,
    by mistake/accident, accidental*, mixed/muddled up, misread, mistook, adult, adults,
    both gave/given/dosed, already .. given/gave/had, extra, times the, six/6 plus,
    more than .. should/meant/allowed/recommended/max*, whole/half .. bottle/pack/packet/box/strip,
    handful, brothers, sisters, older kids, gave/given .. again, 5/6/7/8/five/six/seven doses,
    second dose, as well, didnt know/realise, ml not #, should have been, meant to be,
    supposed to be, dropper, decimal, every hour/2, ten times, of my, grandmas, grandads, nans,
    husbands, tablespoon*, thought it said/was, that much, read .. as, misheard, miscalculat*,
    way more, more than i, not #, stronger, full syringe, too big a,
    toddlers/childs/childrens dose/one/strength, back to back, an hour apart,
    one of his/her/their own, we all/each gave`,
  de: `zu viel/viele/früh/oft/hoch/hohe, zuviel, doppelt*, *fache, *fachen, zweimal, statt, anstatt,
    falsch*, versehen*, ausversehen, verwechselt, vertan, vertauscht, verlesen, erwachsene*, beide,
    schon .. gegeben, ganze/halbe flasche/packung/schachtel, handvoll, vom/der großen,
    nochmal/noch gegeben, wusste nicht, auch .. gegeben, sollten .. sein, pipette, stündlich, komma,
    von meinem/meinen/meiner, omas, opas, esslöffel, schon 4/5/6/7/8/vier/fünf/sechs, verrechnet,
    mehr als .. erlaubt/verordnet/gedacht, stärkere*, ganze spritze, für große/schulkinder,
    hintereinander, zwei/drei *zäpfchen, innerhalb, von ihren/seinen`,
});

export const given = words({
  en: `gave, given, giving, took, taken, had, got, dosed, used, swallowed, syringe, dosing,
    it said`,
  de: `gegeben, gab, bekommen, gekriegt, genommen, eingenommen, verabreicht, *dosiert, geschluckt,
    erwischt`,
});

const missedDose = words({
  en: 'forgot/missed .. vitamin/dose/drops, vitamin d .. twice',
  de: 'vergessen zu geben',
});

const wrongDose = words({
  en: 'too much/many, wrong, double',
  de: 'zu viel/viele, zuviel, falsche*, doppelte*, verwechselt',
});

const took = words({
  en: 'took, taken, swallowed, taking',
  de: 'genommen, geschluckt, eingenommen',
});

const feverSyrup = words({
  en: 'calpol, paracetamol, ibuprofen, nurofen, tylenol, piriton',
  de: 'fiebersaft, ibusaft, nurofen*, paracetamol*, ibuprofen*',
});

const millilitres = words({ en: 'ml, mls', de: 'ml' });

const instructions = words({
  en: 'label/box/bottle/leaflet/doctor/gp/pharmacist says/said, prescribed',
  de: 'etikett, packung, beipackzettel, zettel, verordnet, verschrieben',
});

const smallAmount = followedBy(orLess(10, 'number'), millilitres, 0);
const notAsMeant = words({
  en: 'instead of, thought .. was/said, should have been, meant to be',
  de: 'statt, anstatt, dachte .. wären/sind',
});
const severalDoses = words({
  en: '3/4/5/three/four/five doses/lots/suppositories in/within',
  de: '3/4/5/drei/vier/fünf *zäpfchen/dosen/gaben in/innerhalb',
});

const gaveHerOwn = words({ en: 'gave/given him/her my', de: 'ihm/ihr mein/meine/meinen' });

export const signs = [
  {
    sign: 'overdose',
    help: 'poison',
    anyone: true,
    when: [
      overdoseNamed,
      without(together(within(9, medicine, tooMuch), given), missedDose),
      close(medicine, wrongDose),
      near(
        within(
          1,
          measure('number', (count) => count >= 6 && count <= 100),
          medicine,
        ),
        took,
      ),
      close(feverSyrup, followedBy(orMore(10, 'number'), millilitres, 0)),
      // Two amounts, of which one was meant and the other given.
      together(twice(millilitres), instructions, given, medicine),
      together(close(smallAmount, notAsMeant), any(given, medicine)),
      followedBy(severalDoses, orLess(8, 'hours'), 1),
      followedBy(gaveHerOwn, medicine, 1),
    ],
  },
];
