import { sources } from './sources.js';

export const firstSmiles = {
  id: 'first-smiles',
  title: 'The first smile',
  icon: 'sentiment-satisfied-alt',
  fromMonths: 1,
  toMonths: 2,
  premium: false,
  summary: 'The most crying and the best reward, often in the same week.',
  intro:
    'The second month asks a lot. The visitors have gone, the tiredness has added up, and crying usually reaches its peak at around six to eight weeks. Then one morning, in the middle of a nappy change, your baby looks straight at you and their whole face lights up.',
  sections: {
    movement:
      'The newborn curl is loosening. Legs stretch and pedal, and fists fall open now and then. On their tummy, your baby may raise their head for a few wobbly seconds before setting it down on the other cheek. Many short goes, always awake and watched, do more than one long one that ends in tears.',
    senses:
      'Your baby can now hold your gaze and follow your face a little way if you move slowly. Lamps, leaves against the sky and the edge of a shelf are all fascinating. Looking away is harder than looking, so a baby who seemed to be enjoying something can tip suddenly into having had too much.',
    language:
      'The first sounds that are not cries appear: sighs, little grunts, then a soft “ooh”. The high, slow, sing-song voice that you may feel silly using is just the one that holds a baby’s attention. Say something short and then leave a gap. An answer can take ten seconds to assemble.',
    relationships:
      'A smile in reply to yours is your baby’s first way of saying “stay”. They are also starting to calm at your voice before you have picked them up. There will be evenings when nothing works, and holding a crying baby still counts as comfort. If it becomes too much, put them safely in the cot and take a few minutes. Never shake a baby.',
  },
  tip: 'Lay your baby at alternate ends of the changing mat, so that they turn both ways to find you.',
  urgent:
    'A cry that is weak, shrill or does not stop is not the usual peak. Call an ambulance for that, or for a temperature of 38 °C or more under 3 months.',
  mention: [
    'No smile in reply to yours by the end of this month',
    'Your baby does not look at your face or follow it',
    'The head always rests to the same side',
    'The crying is wearing you down',
  ],
  guideIds: ['crying-colic', 'tummy-time-head-shape', 'postnatal-mood'],
  sources: [sources.firstHalfYear, sources.crying, sources.earlyTalk],
};
