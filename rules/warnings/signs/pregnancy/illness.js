// Belly pain, strong itching, and a fall or a blow to the belly.
import {
  any,
  close,
  near,
  ofMother,
  only,
  state,
  together,
  unless,
  within,
  without,
  words,
} from '../../concepts.js';
import * as body from '../../words/body.js';
import { everydayQuestion } from '../../words/calm.js';
import { mild, severe, sudden, unending, worsening } from '../../words/degree.js';
import { belongings, longAgo } from '../../words/everyday.js';
import { beforeWeek } from '../../words/stages.js';
import { faint, pain, vomit } from '../../words/states.js';
import { crash, fall } from '../baby/falls.js';

const bellyPain = near(body.belly, pain);

const usualTwinges = words({
  en: 'ligament*, stretch*, when i, twinge*, heartburn',
  de: 'mutterbänder*, beim, sodbrennen',
});

const rigid = state({
  en: `rock hard/solid, hard as, like a rock/board/stone, rigid, stays/staying/stayed hard/tight,
    wont/not/doesnt/isnt relax*/soften*`,
  de: 'bretthart*, steinhart*, hart wie, bleibt hart, nicht .. weich',
});

const oneSide = words({
  en: `one side/sided, left/right side/sided/hand/ovary, lower/low/bottom left/right,
    on the/my left/right`,
  de: `einseitig*, links, rechts,
    einer/linken/rechten/linke/rechte seite/unterbauch/unterleib/leiste`,
});

const shoulder = words({ en: 'shoulder', de: 'schulter*' });

const complicationNamed = state({
  en: 'ectopic, abruption',
  de: 'eileiterschwangerschaft, plazentaablösung',
});

const usualAches = words({
  en: 'back, pelvi*, hips, tooth',
  de: 'rücken*, becken*, symphyse*, hüfte*, ischias*',
});

const itching = state({
  en: `itch*, scratch*, clawing, driving me mad/crazy/insane, ants, crawling, claw, nettles,
    prickl*`,
  de: '*juck*, *kratz*, ameisen, kribbel*, brennnessel*',
});

const atNightOrAllOver = words({
  en: `at night, all night, cant sleep, awake, all over, everywhere, no/without .. rash, raw,
    nothing to see`,
  de: `nachts, ganze nacht, nicht schlafen, überall, ganzen körper, kein/ohne/keinen ausschlag,
    blutig, wund, nichts zu sehen`,
});

const cholestasisNamed = state({ en: 'cholestasis', de: '*cholestase' });

const palmsOrSoles = words({
  en: 'palms, soles, hands and feet',
  de: 'handfläche*, handinnen*, *sohlen, hände und füße',
});

const rubbedRaw = words({ en: 'rip, tear, raw, rub*', de: 'reibe, wund' });

const slipped = state({
  en: `slipped, tripped, went flying, came off my, missed .. step/steps/stairs, belly flop*,
    lost my footing/balance`,
  de: `ausgerutscht, gestolpert, hingeflogen, weggerutscht, hats .. hingelegt,
    stufe verfehlt/übersehen, gleichgewicht verloren`,
});

const blow = state({
  en: `hit, blow, knock*, banged, bashed, slammed, whacked, jumped on/onto, rammed, elbowed,
    headbutt*, smacked, walked into, jumped, kneed, landed on, dived on,
    horse/cow/pony/dog/toddler/someone kicked, football, steering wheel, handlebar*, dug,
    belt yanked/locked, emergency stop`,
  de: `schlag, stoß, *gestoßen, *gesprungen, *geprallt, gerammt, abbekommen, getroffen, gehüpft,
    gegen/in den bauch getreten/geschlagen/geboxt, lenkrad, lenker, anlauf, vollbremsung`,
});

const harmfulMedicine = state({ en: 'isotretinoin, roaccutane, accutane', de: 'isotretinoin' });

const catchingIllness = words({
  en: 'chickenpox, chicken pox, measles, rubella',
  de: 'windpocken, masern, röteln',
});

const contact = state({
  en: `contact, exposed, been near/around/with, caught,
    has/got/have chickenpox/chicken/measles/rubella`,
  de: 'kontakt, angesteckt, hat/habe/hab windpocken/masern/röteln',
});

export const signs = [
  {
    sign: 'severeBellyPain',
    help: 'ambulance',
    when: [near(bellyPain, severe, any(sudden, unending)), together(bellyPain, faint)],
  },
  {
    sign: 'bellyPain',
    help: 'urgent',
    when: [
      near(bellyPain, any(severe, unending, sudden, worsening)),
      together(bellyPain, vomit),
      without(close(body.belly, pain), mild, usualTwinges),
      near(body.belly, rigid),
      only(
        beforeWeek(16),
        without(near(pain, oneSide), mild),
        near(pain, shoulder),
        together(pain, faint),
        close(pain, severe),
      ),
      unless(complicationNamed, longAgo),
      without(close(pain, severe), everydayQuestion, body.limbs, usualAches),
    ],
  },
  {
    sign: 'itching',
    help: 'urgent',
    when: [
      within(10, itching, any(body.handsOrFeet, severe, unending)),
      without(within(10, itching, atNightOrAllOver), mild),
      unless(cholestasisNamed, longAgo),
      near(palmsOrSoles, any(severe, rubbedRaw)),
    ],
  },
  {
    sign: 'exposure',
    help: 'urgent',
    when: [unless(any(harmfulMedicine, close(catchingIllness, contact)), longAgo)],
  },
  {
    sign: 'fallOrBlow',
    help: 'urgent',
    when: [
      unless(ofMother(fall, slipped), belongings, 2),
      near(any(fall, slipped), body.belly),
      within(5, blow, body.belly),
      unless(crash, longAgo),
    ],
  },
];
