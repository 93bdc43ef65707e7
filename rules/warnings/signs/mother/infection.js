// Fever, shivering, foul discharge and an infected wound.
import {
  any,
  atLeast,
  close,
  near,
  ofMother,
  state,
  together,
  unless,
  words,
} from '../../concepts.js';
import * as body from '../../words/body.js';
import { severe, worsening } from '../../words/degree.js';
import { longAgo } from '../../words/everyday.js';
import { fever } from '../../words/fever.js';
import { blood, faint, foul, hot, pain, red, shivering, swollen } from '../../words/states.js';
import { lochia, pad, racingHeart } from './bleeding.js';

const wound = words({
  en: 'scar, wound, incision, stitches, tear, episiotomy',
  de: '*narbe, *wunde, *naht, dammriss, dammschnitt',
});

const veryIll = state({
  en: `feel*/felt .. awful/dreadful/terrible/ill/unwell/fluey/death/dying/horrendous, flu like,
    like .. flu, hit by a`,
  de: `fühle/fühl .. elend/krank/furchtbar/sterbenskrank, hundeelend, gliederschmerzen,
    wie .. grippe, grippig`,
});

const festering = state({
  en: `pus, ooz*, weeping, leaking, infected, gaping, opened, opening, open, burst, split,
    come/coming/came apart/undone, smell, smells, green, gunk*`,
  de: 'eiter*, eitrig*, nässt, suppt, klafft, aufgegangen, aufgeplatzt, offen, entzündet, riecht',
});

export const signs = [
  {
    sign: 'sepsis',
    help: 'ambulance',
    helpInPregnancy: 'urgent',
    when: [
      together(
        ofMother(fever, shivering),
        atLeast(
          2,
          fever,
          shivering,
          near(any(lochia, blood, wound), foul),
          near(body.belly, pain),
          veryIll,
          racingHeart,
          faint,
        ),
      ),
    ],
  },
  {
    sign: 'infection',
    help: 'urgent',
    when: [
      unless(ofMother(fever, shivering), longAgo),
      near(any(lochia, ofMother(blood), wound, pad), foul),
      near(wound, festering),
      near(wound, any(red, swollen, pain), any(hot, worsening, severe)),
      ofMother(near(close(body.belly, pain), any(severe, worsening))),
      together(veryIll, any(red, pain, hot)),
    ],
  },
];
