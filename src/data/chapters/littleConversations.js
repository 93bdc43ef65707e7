import { sources } from './sources.js';

export const littleConversations = {
  id: 'little-conversations',
  title: 'Little conversations',
  icon: 'forum',
  fromMonths: 2,
  toMonths: 3,
  premium: false,
  summary: 'You say something, they coo, and it is your turn again.',
  intro:
    'Somebody has arrived behind those eyes. Your baby is awake for longer, looks for company and has started to answer back. Crying usually lessens from week to week now, and the days may begin to show the faint outline of a rhythm.',
  sections: {
    movement:
      'Held against your shoulder, your baby keeps their head up for a look around, with the odd sudden bob. On the floor they kick hard, above all when excited. Hands are open for much of the time, and will close round a light toy if you put it there, though letting go is still a matter of luck.',
    senses:
      'The great find of this month is a hand. It drifts into view, gets stared at and sooner or later lands in the mouth. Eyes can now follow something from one side across to the other, and bold colours are becoming interesting. A sound may stop all the wriggling while your baby works out where it came from.',
    language:
      'Cooing is made of long, open vowels, and it comes most when someone is face to face and listening. Copy the sound back exactly and you will often get another. Months before any words, your baby is learning the shape of a conversation: my turn, your turn, and we both look at each other.',
    relationships:
      'Smiles are handed out freely, to you, the neighbour and the ceiling light. Play comes in bursts: your baby engages, gets excited, looks away and comes back. The looking away is a rest and not a rejection. Waiting for their return, without chasing their gaze, tells them that they have a say.',
  },
  tip: 'Sit with your knees up and your baby resting along your thighs. It is the perfect distance for a chat.',
  mention: [
    'Your baby makes no sounds other than crying',
    'The head does not lift at all in tummy time',
    'Your baby does not watch you as you move about',
  ],
  guideIds: ['talking', 'baby-vaccinations', 'naps-wake-windows'],
  sources: [sources.firstHalfYear, sources.earlyTalk, sources.checklists],
};
