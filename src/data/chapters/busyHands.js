import { sources } from './sources.js';

export const busyHands = {
  id: 'busy-hands',
  title: 'Two hands meet',
  icon: 'back-hand',
  fromMonths: 3,
  toMonths: 4,
  premium: false,
  summary: 'A steady head, clasped fingers and the beginnings of a laugh.',
  intro:
    'The newborn has gone, and in their place is a rounder, sturdier person who would like to see what is going on. With the head under control, your baby can attend to the next project: getting those two hands to go where they are told.',
  sections: {
    movement:
      'By four months most babies hold their head steady when carried, and prop themselves on their forearms when lying on their front. On their back, they bring their hands together and swipe at things above them. A first roll often happens by accident and without notice, so the floor is now the best place for changing and play.',
    senses:
      'Your baby can spot you across the room and follow you all the way to the door. They are beginning to link one sense with another, turning to see a voice or opening their mouth at the sight of breast or bottle. Fist-chewing and dribbling are how they explore, and do not by themselves mean teeth or a need for solid food.',
    language:
      'Coos stretch into tunes that swoop up and down, with bubbles and squeals mixed in. A breathy chuckle may escape and surprise you both. You will probably find that you can now tell the bored grumble from the tired one, which means that the two of you have a shared language already.',
    relationships:
      'Until now you have started the games. This month your baby starts them, with a smile or a shout aimed squarely at you, and may complain when you stop. Small rituals begin to matter: the same song at each nappy change, the same words at bedtime. Knowing what comes next is a deep pleasure.',
  },
  tip: 'Hold your hand still above your baby’s chest and let them do the reaching. The misses are the practice.',
  mention: [
    'The head is still very wobbly at four months',
    'Hands stay tightly closed, or never come to the mouth',
    'No cooing, or no turning towards your voice',
    'One eye often seems to turn in or out',
  ],
  guideIds: ['movement-milestones', 'settling-bedtime', 'play-screens'],
  sources: [sources.checklists, sources.firstHalfYear, sources.earlyTalk],
};
