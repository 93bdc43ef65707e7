// Labour before 37 weeks, contractions that are close or long, and a birth under way.
import {
  any,
  followedBy,
  near,
  only,
  orLess,
  orMore,
  state,
  unless,
  within,
  without,
  words,
} from '../../concepts.js';
import * as body from '../../words/body.js';
import { unending, worsening } from '../../words/degree.js';
import { beforeTerm } from '../../words/stages.js';
import { pain, seemsWell } from '../../words/states.js';

const cord = words({
  en: 'cord, rope, loop, a foot/hand',
  de: 'nabelschnur, schnur, schlauch*, schlinge',
});

const comingOut = state({
  en: `hanging, coming/came/sticking/poking/come out, between my legs, in/from/of my vagina,
    prolaps*, can see/feel the`,
  de: 'hängt, guckt, schaut, ragt, kommt .. raus, aus/in der scheide, zwischen den beinen',
});

const pushingOrCrowning = state({
  en: `need/urge/have/want/got to push, im pushing, body is pushing, something between my legs,
    started pushing, crowning, see/feel the/his/her/babys head, baby/babys/head is coming,
    babys/baby coming now, something .. hanging/sticking out, giving birth now,
    something is coming out, head is out/there, baby is out, just gave birth at/in/on,
    cant stop pushing, need to poo .. contraction*`,
  de: `pressdrang, presswehen, muss .. pressen, köpfchen/kopf .. sehen/kommt/fühlen/sichtbar,
    baby/kind kommt jetzt, sehe/fühle .. kopf/köpfchen, nabelschnurvorfall,
    hängt .. aus der scheide, das baby kommt, kopf ist .. da/draußen, es drückt .. raus`,
});

export const contractions = any(
  state({
    en: `contraction*, contracting, tightening*, surges, cramp*, pains, period pain/ache*,
      period type/like, braxton, waves, tightens, theyre # min*`,
    de: `wehe, wehen, übungswehen, kontraktion*, krämpfe, *bauchkrämpfe, unterleibskrämpfe, ziehen,
      zieht, regelschmerz*, periodenschmerz*, wellen*, wehenapp, wehentimer, wehenzähler,
      wehentracker`,
  }),
  within(
    5,
    body.belly,
    state({
      en: 'hard, tight*, squeez*, ball* up, clench*, tens*',
      de: 'hart, harter, harten, fest, verhärtet',
    }),
  ),
);

const regular = state({
  en: `every #/few/five/ten/two/three/four/six/seven/eight/fifteen/couple/quarter, regular*,
    min/mins/minutes apart, closer, stronger, rhythm*, pattern, com* and go/goes/going, an/per hour,
    in waves, timing them, time them, breathe through, on and off, times .. hour, last/past hour,
    in an hour, with backache, like clockwork`,
  de: `alle #/paar/fünf/zehn/zwei/drei/vier/sechs/sieben/acht/viertelstunde, regelmäßig*, abstand,
    abstände*, *takt, stärker, rhythm*, komm* und geh*, pro/der stunde, wellenartig*, wellenförmig*,
    in wellen, ständig hart, mal .. stunde, immer wieder hart, letzten stunde, mit rückenschmerzen,
    muss/musste .. veratmen, veratmen muss/müssen, veratme schon/seit`,
});

const legCramp = words({ en: 'leg, legs, calf, foot', de: 'wade*, bein, beine*' });

const labourNamed = state({
  en: `im/am/shes/be/gone in/into labour/labor, labour/labor .. started/starting,
    this is/be labour/labor, in early/preterm/premature labour/labor,
    having/getting .. contractions, painful tightening*/contractions, lost .. plug,
    plug .. came/come/gone, had a/my show, bloody show, pushing/bearing down,
    pressure .. pelvis/bottom/down/vagina, pelvic pressure, # min/mins/minutes apart,
    pressure like .. going to fall, # min/mins/minutes between`,
  de: `hab/habe .. wehen, vorzeitige/schmerzhafte wehen, frühwehen, schleimpfropf*,
    druck/drückt .. nach unten, geht .. los, # min/minuten abstand`,
});

const every = words({ en: 'every', de: 'alle' });

const apart = words({ en: 'apart', de: 'abstand' });

const lasting = words({
  en: 'lasting, lasted, lasts, gone/going on for',
  de: 'dauert, dauern, geht seit/schon',
});

const withoutBreak = words({
  en: 'no break/gap/rest, back to back, on top of each, 6/7/8/six/seven .. in 10/ten',
  de: 'ohne/keine pause*, 6/7/8/sechs/sieben .. in 10/zehn',
});

export const signs = [
  {
    sign: 'birthUnderWay',
    help: 'ambulance',
    when: [within(4, cord, comingOut), pushingOrCrowning],
  },
  {
    sign: 'earlyLabour',
    help: 'urgent',
    when: [
      only(
        beforeTerm,
        unless(within(10, any(contractions, pain), regular), legCramp, 2),
        near(contractions, any(unending, worsening)),
        without(labourNamed, seemsWell),
      ),
    ],
  },
  {
    sign: 'strongContractions',
    help: 'urgent',
    when: [
      near(contractions, followedBy(every, orLess(5, 'minutes'), 2)),
      near(contractions, followedBy(orLess(5, 'minutes'), apart, 0)),
      near(contractions, followedBy(lasting, orMore(2, 'minutes'), 3)),
      near(contractions, withoutBreak),
    ],
  },
];
