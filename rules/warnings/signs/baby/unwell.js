// A parent who feels that something is seriously wrong, and milder symptoms that come together.
import {
  any,
  atLeast,
  close,
  measure,
  near,
  ofChild,
  only,
  state,
  without,
  words,
} from '../../concepts.js';
import * as body from '../../words/body.js';
import { askingToLearn } from '../../words/calm.js';
import { worsening } from '../../words/degree.js';
import { fever } from '../../words/fever.js';
import { childIsBorn } from '../../words/stages.js';
import {
  diarrhoea,
  notFeeding,
  pale,
  seemsWell,
  shivering,
  sleepy,
  vomit,
} from '../../words/states.js';
import { rash } from './skin.js';

const seriouslyWrong = state({
  en: `something/somethings .. seriously/really/very/badly/terribly wrong,
    something is/feels/seems wrong/off, somethings wrong/off,
    something/somethings .. not/isnt right, seriously/really/very/so/desperately ill/unwell/poorly,
    never seen him/her .. this/so, hes/shes/is dying, going to die,
    gut/instinct* .. says/telling/screaming, horrible/awful/bad/terrible/sinking feeling about/that,
    never .. this/so ill/sick/poorly/unwell/bad, looks/seems .. awful/dreadful/terrible/deathly,
    sickest, know something/somethings .. wrong, losing him/her, going downhill, fading away,
    know hes/shes not right, never been this/so worried/scared/frightened, its something serious,
    think/feel its serious, instinct* .. wrong/serious, worst .. ever seen, never been like this,
    like a different baby/child today, frightened for him/her, scared .. lose him/her,
    scared hes/shes going, never seen .. so/this ill/sick/poorly/unwell/bad,
    getting worse .. fast/quickly/hour/minute, deteriorating, gravely/critically/dangerously ill,
    like/think im dying, impending doom, not the same baby/child, scared by how`,
  de: `stimmt .. was/etwas/irgendwas .. nicht, etwas/irgendwas/irgendetwas/was stimmt .. nicht,
    schwer/ernsthaft/richtig/sehr krank, schwerkrank, todkrank, noch nie so gesehen/erlebt,
    so .. noch nie gesehen/erlebt, er/sie stirbt, so kenne/kenn ich, bauchgefühl sagt,
    ganz/sehr schlechtes/ungutes gefühl, nicht wiederzuerkennen, so krank,
    schlimmes/schlechtes/ungutes/mieses gefühl, baut .. ab,
    geht .. immer/sehr/richtig schlechter/schlecht, sieht .. elend/furchtbar aus, mutterinstinkt,
    verfällt, gefühl sagt, was ernstes/schlimmes ist, noch nie solche/so angst/sorgen,
    ernsthaft/gar/überhaupt nicht in ordnung, etwas/irgendwas/was .. nicht in ordnung,
    er/sie gefällt mir gar/überhaupt nicht, sorgen wie noch nie, so schlecht ging es,
    angst um sein/ihr leben, angst dass er/sie stirbt,
    wird .. stündlich/zusehends/rapide schlechter/schwächer, sterbenskrank, lebensgefahr,
    als würde ich sterben, mache/mach mir .. ernsthaft* sorgen, stimmt ganz und gar nicht,
    stimmt .. mit ihm/ihr nicht, ganz und gar nicht in ordnung`,
});

const notThemselves = words({
  en: `not/isnt .. himself/herself/themselves, not/isnt .. usual/normal self,
    very/unusually/too/oddly/so quiet, no smiles, wont/not/isnt smile/smiling/play/playing,
    not interested in anything, whimper*, moaning`,
  de: `nicht er/sie selbst, ganz anders, wie ausgewechselt, *verändert,
    ganz/ungewöhnlich/auffällig still/ruhig, lächelt/spielt/lacht .. nicht, wimmer*, stöhnt`,
});

const coldHandsOrFeet = close(
  body.handsOrFeet,
  state({ en: 'cold, freezing, icy, ice', de: 'kalt*, eiskalt*' }),
);

const sweaty = state({
  en: 'sweaty, sweating, sweats',
  de: 'schwitzt, schweißgebadet, verschwitzt',
});

const racing = state({
  en: 'racing, pounding, so/very/really fast, too fast, hammering, going mad/crazy',
  de: 'rast, sehr/ganz/so schnell, zu schnell, hämmert, galoppiert',
});

const amiss = state({
  en: `wrong, not/isnt right/ok/okay/well/himself/herself, serious, seriously, ill, unwell,
    poorly, sick, in danger`,
  de: `nicht in ordnung, nicht stimmt, stimmt .. nicht, ernst, ernstes, ernsthaft, krank,
    nicht okay/ok, in gefahr, fehlt ihm/ihr`,
});

const gutFeeling = words({
  en: `gut, instinct*, intuition, i just know, i know somethings/something,
    im sure/certain/convinced, overreact*, cant shake, finger on, cant explain, bad feeling,
    dread, trust me, never been`,
  de: `bauchgefühl, instinkt, intuition, ich bin sicher, ich bin mir sicher,
    ich spüre/spür/weiß dass, übertreibe, gefühl, nicht erklären, hysterisch`,
});

const unusuallySleepy = state({
  en: 'unusually/abnormally/strangely sleepy/drowsy, sleepier than usual/normal',
  de: 'ungewöhnlich/auffällig schläfrig, schläfriger als sonst',
});

export const signs = [
  {
    sign: 'seemsSeriouslyIll',
    help: 'urgent',
    anyone: true,
    when: [
      seriouslyWrong,
      only(
        childIsBorn,
        without(
          atLeast(2, fever, pale, sleepy, notFeeding, vomit, diarrhoea, notThemselves, shivering),
          seemsWell,
        ),
        atLeast(
          3,
          fever,
          pale,
          sleepy,
          notFeeding,
          any(vomit, diarrhoea),
          notThemselves,
          rash,
          coldHandsOrFeet,
          sweaty,
          worsening,
        ),
        without(atLeast(2, fever, any(rash, coldHandsOrFeet, worsening)), seemsWell),
        close(body.heart, racing),
        near(
          body.heart,
          measure('number', (beats) => beats > 160 && beats < 350),
        ),
      ),
      without(near(amiss, gutFeeling), seemsWell, askingToLearn),
      only(childIsBorn, without(ofChild(unusuallySleepy), seemsWell)),
    ],
  },
];
