import { sources } from './sources.js';

export const earlyArrival = {
  id: 'early-arrival',
  title: 'An early arrival',
  icon: 'spa',
  fromMonths: -5,
  toMonths: 0,
  premium: false,
  summary: 'Weeks for growing, resting and getting to know your hands.',
  intro:
    'Your baby is doing, out here, the growing that would have happened in the womb. Nothing else is expected of them yet, which is why the rest of this journey counts from the due date. These weeks may be nothing like the start that you pictured. You are still the one person whose voice, smell and touch they are learning by heart.',
  sections: {
    movement:
      'Without the walls of the womb to push against, arms and legs tend to sprawl, tremble and startle. Most early babies are calmest curled up, with knees bent and hands near the face. Turn and lift slowly, keeping the limbs tucked in. On a neonatal unit, staff may use nests or other positions under monitoring; at home, sleep is on the back in a clear cot.',
    senses:
      'Touch, smell and hearing are ahead of sight, and all of them are easily flooded. A warm hand that rests without moving is often more comforting than stroking. Shade the eyes from bright light, and offer one thing at a time: your touch, or your voice, or your face.',
    language:
      'Your baby speaks with their body. A soft face, even breathing and loosely curled hands mean “this is fine”. Spread fingers, hiccups, yawns or turning away often mean “I need a pause”. Speak softly before you touch, so that your voice becomes the sign that something gentle is coming.',
    relationships:
      'Skin-to-skin time, once the team says that your baby is ready, is good for both of you and for either parent. Ask to take over small jobs such as nappies or mouth care. If love is tangled up with fear or numbness for now, that is common, and the staff will want to hear how you are too.',
  },
  tip: 'Choose one song and keep to it. It will come home with you as something that your baby already knows.',
  urgent:
    'At home, call an ambulance if your baby struggles or pauses in breathing, changes colour, has a fever, feels cold, or is floppy or hard to wake. Phone now if they become too sleepy or weak to feed.',
  mention: [
    'You are unsure which kinds of touch or holding your baby is ready for',
    'Feeding at home is harder than it was on the unit',
    'Worry, low mood or memories of the birth will not let you rest',
  ],
  guideIds: ['safe-sleep', 'expressing-storing', 'postnatal-mood'],
  sources: [sources.comfortHolding, sources.pretermCues],
};
