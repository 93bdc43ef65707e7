// A fit, named or described as jerking, stiffening or eyes that roll.
import {
  any,
  close,
  except,
  measure,
  near,
  ofChild,
  state,
  together,
  unless,
  within,
  without,
  words,
} from '../../concepts.js';
import * as body from '../../words/body.js';
import { unending } from '../../words/degree.js';
import { belongings, longAgo, play } from '../../words/everyday.js';
import { fever } from '../../words/fever.js';
import { seemsWell } from '../../words/states.js';
import { absent, floppy } from './alertness.js';

const fit = state({
  en: `convuls*, epileptic, is/hes/shes/was/started/still/keeps fitting,
    had/having/has/have/was/like a/another fit, kind/sort of fit, febrile fit, infantile spasms,
    foam*/froth* at/from .. mouth, seiz*, siez*, sezur*, seezur*, ceizur*, he/she/baby fitted,
    been fitting, fitting again/now, blue/funny/absence spell/episode, febrile`,
  de: `*krampfanf*, fieberkr*, krampft, krampfte, gekrampft, epileptisch*, einen/ein/art anfall,
    affektkrampf, schaum vor/vorm/am/aus, bns, blitz nick, krampfen nicht, am krampfen, epilep*,
    absence`,
});

const otherFits = words({
  en: `fit of, fitting in/into/the/his/her, fit when/if/every/whenever/over/about,
    fit because/cos, seize the/up, seized up/the, seizes up, seizes`,
  de: 'anfall von, bauch/wade/bein krampft, anfall wenn/weil/sobald',
});

const jerking = state({
  en: `jerk*, twitch*, spasm*, shaking, shakes, shook, jolt*, judder*, trembl*, shudder*, flicker*,
    crunch*, jack knif*, jackknif*, head drops/nods, fold* forward, thrash*, body was going,
    ticking, pedal*, lip smack*, pulsing, pulling to one side, electrocuted, vibrating, quiver*,
    spasming, bucking, flailing, head keeps dropping/nodding`,
  de: `zuck, zuckt, zucken, zuckte, zuckten, gezuckt, *zuckung*, zitter*, gezittert, ruckartig*,
    krampfen, klappt .. zusammen/vorne, klappmesser, wie unter strom, vibriert, gezappelt wie,
    geruckt, ruckelt, im gleichtakt`,
});

const rhythmic = state({
  en: `rhythm*, in clusters/runs/batches, clusters of, in a row, uncontrollabl*, one side,
    whole body, all over, violently, in beats, in time, in sync, repetitive*,
    in little runs/bursts/clusters`,
  de: `rhythm*, im takt, in serie*, hintereinander, unkontrolliert*, einseitig,
    ganzen/ganzer/ganze körper, gleichtakt, gleichmäßig*`,
});

export const stiff = state({
  en: 'stiff, stiffen*, rigid, like a board/plank, locked, clenched, tensed',
  de: `steif, steife, steifen, steifer, stocksteif, versteift, starr, verkrampft*, wie ein brett,
    überstreckt`,
});

const inSeries = words({ en: 'in a row, clusters', de: 'in serie*' });

const eyesAstray = within(
  4,
  body.eyes,
  state({
    en: `roll*, fixed, stuck to/on, flicker*, deviat*, to one/the side, went back, darting,
      staring, to the ceiling, sideways, upwards, back in his/her head, only the whites`,
    de: `verdreh*, rollen, rollt, gerollt, weggedreht, weggerollt, starr*, nach oben/hinten,
      zur seite`,
  }),
);

const drifting = words({
  en: `fall*/drift*/drop*/nod* asleep/off, in his/her sleep, dream*, milk drunk, startle*,
    put him/her down, wakes himself/herself`,
  de: 'einschlafen, einschläft, im schlaf, träum*, moro*, ablegen, weckt sich, erschreck*',
});

const goes = words({
  en: 'went, gone, suddenly, keeps going',
  de: 'wurde, geworden, plötzlich, wird immer wieder',
});

export const signs = [
  {
    sign: 'fit',
    help: 'ambulance',
    anyone: true,
    when: [
      unless(except(fit, otherFits), longAgo),
      unless(
        within(10, jerking, any(rhythmic, stiff, absent, unending, measure('minutes'))),
        any(play, belongings),
        3,
      ),
      together(jerking, inSeries),
      together(eyesAstray, any(jerking, stiff, absent, fever, floppy)),
      without(eyesAstray, drifting, seemsWell),
      without(
        ofChild(close(jerking, any(body.limbs, body.face, body.skin))),
        drifting,
        seemsWell,
        play,
        belongings,
      ),
      together(jerking, fever),
      unless(close(stiff, goes), any(play, belongings)),
      near(stiff, absent),
    ],
  },
];
