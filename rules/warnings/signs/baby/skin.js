// A rash that stays under pressure, and an infected navel.
import {
  any,
  close,
  followedBy,
  near,
  state,
  together,
  unless,
  within,
  without,
  words,
} from '../../concepts.js';
import * as body from '../../words/body.js';
import { not, worsening } from '../../words/degree.js';
import { belongings } from '../../words/everyday.js';
import { fever } from '../../words/fever.js';
import { foul, hot, red, seemsWell, swollen } from '../../words/states.js';

const nonFadingNamed = state({
  en: `non blanch*/fading, nonblanch*, petechia*, purpura, purpuric, bleeding/blood under .. skin,
    fail* .. glass test`,
  de: `petechie*, *einblutung*, nicht wegdrückbar*, blut* unter der haut, blutpunkte,
    blutpünktchen`,
});

const fading = words({
  en: `fade*, fading, didnt/doesnt/dont go, blanch*, disappear*, vanish*,
    go/going/goes away/white/pale, change*, lighten, dissapear*, dissappear*, disapear*, budge,
    shift, press away`,
  de: '*blass*, verschwind*, weg, wegdrück*, weggeh*, heller',
});

const pressing = words({
  en: `press*, push*, glass, tumbler, stretch the, jar, clear cup/plastic, finger on, thumb on,
    stretch*`,
  de: '*drück*, druck, glas, *glas, glastest, daumen drauf, finger drauf, spanne, spannen, straffe',
});

const fades = words({ en: 'fade, fading, blanch*' });

const staying = words({
  en: `stay*, still see/there/visible/show*/red, remain*, show* through, fail*,
    these/his/hers dont/arent/wont`,
  de: 'bleib*, blieb*, sichtbar, trotzdem, noch da, noch zu sehen, immer noch, bei ihm/ihr nicht',
});

export const rash = state({
  en: `rash, rashes, spot, spots, dot, dots, marks, blotch*, speck*, pinprick*, pin prick*,
    patches, freckle*, bruises, glass/tumbler test`,
  de: `*ausschlag, fleck, *flecken, fleckchen, *punkte, *pünktchen, punkten, stippchen, sprenkel,
    glastest, glasprobe`,
});

const bloodColoured = state({
  en: `purple, purplish, dark/deep/blood red, like .. bruis*, bruise like, pinprick*, pin prick*,
    blood spots, like .. biro/pen/ink, wine, maroon, black, bruisy,
    dark patches/spots/blotches/dots, burgundy, claret, crimson, flea bites, blood blisters,
    reddish purple, violet`,
  de: `lila*, violett*, dunkelrot*, blutrot*, blaurot*, weinrot*, purpur*, stecknadel*,
    nadelstich*, wie .. blutergüsse/bluterguss/flohstiche, wie .. blaue flecken,
    dunkle flecken/punkte, bordeaux*, flohstich*, rotbraun*, bläulich*, dunkle sprenkel/pünktchen`,
});

const lifelongMarks = words({
  en: 'birthmark*, stretch marks, since birth, born with, mongolian, stain*',
  de: 'muttermal, storchenbiss, seit .. geburt, dehnungsstreifen, mongolenfleck',
});

const pressedOn = words({
  en: 'press*, glass test, tumbler, under a glass',
  de: 'draufdrück*, glastest, mit .. glas, drücke',
});

const faded = state({
  en: 'fade, fades, faded, disappear*, vanish*, blanch*, goes/go/went white/away/pale',
  de: 'verblass*, verschwind*, wegdrück*, geht/gehen weg',
});

const didGlassTest = words({
  en: 'did/done/tried the glass/tumbler',
  de: 'glastest/glasprobe gemacht',
});

const navel = words({
  en: 'cord, stump, belly/tummy button, bellybutton, navel, umbilic*',
  de: '*nabel, nabelstumpf, nabelrest, nabelschnurrest',
});

const pus = state({ en: 'pus, infected, oozing, gunk*', de: 'eiter*, eitrig*, vereitert' });

export const signs = [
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
