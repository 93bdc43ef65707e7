// A cry that is weak, shrill or goes on for hours.
import {
  any,
  close,
  near,
  ofChild,
  only,
  orMore,
  state,
  within,
  without,
  words,
} from '../../concepts.js';
import { unending, unusual } from '../../words/degree.js';
import { play } from '../../words/everyday.js';
import { childIsBorn } from '../../words/stages.js';
import { seemsWell } from '../../words/states.js';

const cry = words({
  en: 'cry, cries, crying, cried, scream*, shriek*, wail*, moan*, whimper*, screech*, howl*, yowl*',
  de: `schrei, schreit, schreien, geschrien, geschrei, weint, weinen, geweint, *brüll*, *wimmer*,
    kreischt, jammert, quiekt, heult, schreie, kreischen`,
});

const oddPitch = state({
  en: `high pitch*, highpitched, shrill, piercing, weak*, feeble, faint, thin, like a cat/kitten,
    cat like, barely, never heard, not his/her normal/usual, unlike, nothing like,
    really/very/so high, mew*, siren, hardly any sound, no sound comes, silent`,
  de: `schrill*, ganz/so/sehr/extrem/ungewöhnlich hoch, hohe*, spitz*, gellend*, schwach*,
    kraftlos*, nur noch, wimmert nur, wie eine katze, noch nie, sirene, kaum ein ton, tonlos*`,
});

const differentCries = words({ en: 'different cries' });

const inconsolable = state({
  en: `inconsolabl*, cant/wont be consoled/comforted, nothing .. calms/settles/soothes/consoles,
    in agony`,
  de: 'untröstlich, unstillbar*, nicht/nichts .. beruhigen/trösten/beruhigt, am spieß',
});

const forHours = any(
  orMore(2, 'hours'),
  words({ en: 'for hours, all day/night', de: 'stundenlang, seit stunden' }),
);

const atAStretch = words({ en: 'straight, solid', de: 'am stück, durch, ohne pause' });

const habit = words({
  en: 'every/each/most evening*/night*, evenings, colic*, witching, car seat, car, bedtime',
  de: 'jeden abend, abends, *kolik*, schreistunde*, autositz, auto',
});

export const signs = [
  {
    sign: 'abnormalCry',
    help: 'ambulance',
    when: [
      only(
        childIsBorn,
        without(ofChild(within(4, cry, oddPitch)), seemsWell, play),
        without(ofChild(close(cry, unusual)), seemsWell, play, differentCries),
        without(
          ofChild(near(any(cry, inconsolable), forHours, any(unending, inconsolable, atAStretch))),
          habit,
        ),
      ),
    ],
  },
];
