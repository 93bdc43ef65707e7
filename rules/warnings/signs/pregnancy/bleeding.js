// Any vaginal bleeding, and waters that break or leak.
import { any, near, state, together, unless, within, words } from '../../concepts.js';
import { much, repeated, sudden, unending } from '../../words/degree.js';
import { longAgo } from '../../words/everyday.js';
import { blood, faint, red } from '../../words/states.js';

const underwear = words({
  en: `pants, knickers, underwear, pad, pads, liner, liners, pantyliner, wipe, wiped, wiping,
    tissue, toilet/loo paper/roll, discharge, down my leg/legs/thighs, between my legs,
    down there/below, vagina*, sheets, bed, leggings, trousers, pyjamas, sheet, mattress, undies,
    panties, jeans, nightie, shorts, towel, paper, chair, seat, stain*, smear*, streak*, patch,
    jelly, mucus, stuff, pyjama, pjs, bottoms, tights`,
  de: `slip, unterhose, unterwäsche, höschen, *binde, *binden, *einlage, *einlagen, vorlage*,
    *wischen, abputzen, klopapier, toilettenpapier, ausfluss,
    beine/bein/beinen runter/entlang/herunter, zwischen den beinen, scheide, untenrum, unten,
    *laken, bett, *hose, matratze, schlüpfer, nachthemd, handtuch, papier, *fleck, *flecken,
    schleim, alles war`,
});

const otherBleeding = words({
  en: `gum, gums, nose, nosebleed*, teeth, brush*, floss*, piles, haemorrhoid*, hemorrhoid*, finger,
    shaving, steak, after .. birth, postpartum, nipple*, the bleeding afterwards, pack,
    hospital bag, medium rare`,
  de: `zahnfleisch*, nase, zähneputzen, hämorr*, finger, steak, nach der geburt, wochenbett,
    brustwarze*, kliniktasche, nasenbluten, ganz durch, durchgebraten, fleisch`,
});

const bleeding = unless(
  unless(
    any(
      blood,
      state({
        en: `spotting, miscarrying, having a miscarriage, losing the/my baby, like a period,
          period .. started, period has come/arrived`,
        de: 'wie .. periode/regel, meine tage/periode/regel bekommen, verliere .. baby/kind',
      }),
      within(
        5,
        underwear,
        any(red, state({ en: 'pink*, brown*', de: 'rosa*, braun*, bräunlich*, rötlich*' })),
      ),
      near(red, words({ en: 'toilet, loo, bowl', de: 'toilette, klo, *schüssel' })),
    ),
    otherBleeding,
    5,
  ),
  longAgo,
);

const waters = words({
  en: 'waters, my/her water, amniotic, membranes',
  de: 'fruchtblase, fruchtwasser*, blase',
});

const breaking = state({
  en: 'broke, broken, gone, went, burst, popped, leak*, ruptured, going, trickl*, green*, brown*',
  de: `*geplatzt, gesprungen, gerissen, verlier*, verloren, läuft, tröpfel*, abgegangen,
    geht .. ab, grün*, *abgang`,
});

const ruptureNamed = state({ de: 'blasensprung, blasenriss' });

export const leaking = state({
  en: `gush*, trickl*, leak*, drip*, dribbl*, soak*, wet, damp, drenched, puddle,
    running/ran/pouring down/out, a pop, losing, seeping, oozing, spurt*, splash*, sodden, sopping,
    more/it/something runs/comes out of me, more runs out, runs down`,
  de: `schwall*, tröpfel*, tropft, läuft, lief, *gelaufen, rinnt, sicker*, *nass, nasse*, feucht,
    durchnässt, durchgeweicht, pfütze, plopp, verliere, laufe aus, abgegangen, abgeht, suppt,
    tröpfchenweise, schubweise, pitschnass, kommt was/etwas warmes/nasses`,
});

const gush = words({
  en: 'puddle, a pop, gush, gushed, big gush',
  de: 'pfütze, plopp, knack, schwall, klatschnass, patschnass',
});

const fluid = words({
  en: 'fluid, liquid, water, watery, something warm/wet/clear, clear',
  de: 'flüssigkeit, wasser, wässrig*, klar, klare*, warmes, warm, dünnflüssig*, flüssig*, farblos*',
});

const otherLeaks = words({
  en: 'breast*, boob*, nipple*, colostrum, nose, sneez*, cough*, laugh*, sweat*, bottle, tap, pool',
  de: `brust*, brüste*, vormilch, kolostrum, nase, nies*, hust*, lache*, *schwitz*,
    in den beinen/füßen`,
});

const notUrine = words({
  en: `not/isnt/wasnt/doesnt/dont .. wee/pee/urine, cant .. hold/stop/control, wee/pee/urine or,
    wet myself`,
  de: 'kein/nicht .. urin/pipi, nicht .. *halten/stoppen, urin/pipi oder',
});

export const signs = [
  {
    sign: 'heavyBleeding',
    help: 'ambulance',
    when: [near(bleeding, much), together(bleeding, faint)],
  },
  { sign: 'bleeding', help: 'urgent', when: [bleeding] },
  {
    sign: 'watersBroken',
    help: 'urgent',
    when: [
      within(4, waters, breaking),
      ruptureNamed,
      unless(near(leaking, any(gush, fluid, underwear, unending, repeated, sudden)), otherLeaks),
      together(leaking, notUrine),
    ],
  },
];
